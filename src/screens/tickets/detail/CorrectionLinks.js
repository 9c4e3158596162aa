import { StyleSheet } from 'react-native';

import { Card, OptionRow } from '../../../components/ui';
import { translate } from '../../../i18n';

function TicketLink({ icon, titleKey, subtitleKey, onPress }) {
  return (
    <Card style={styles.card}>
      <OptionRow
        icon={icon}
        title={translate(titleKey)}
        subtitle={translate(subtitleKey)}
        onPress={onPress}
      />
    </Card>
  );
}

export function CorrectionLinks({ ticket, onShowTicket }) {
  const { correctedByTicketId, correctsTicketId } = ticket;
  return (
    <>
      {correctedByTicketId && (
        <TicketLink
          icon="copy-outline"
          titleKey="tickets.detail.viewCorrection"
          subtitleKey="tickets.detail.correctedBy"
          onPress={() => onShowTicket(correctedByTicketId)}
        />
      )}
      {correctsTicketId && (
        <TicketLink
          icon="receipt-outline"
          titleKey="tickets.detail.viewOriginal"
          subtitleKey="tickets.detail.correctionOf"
          onPress={() => onShowTicket(correctsTicketId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
