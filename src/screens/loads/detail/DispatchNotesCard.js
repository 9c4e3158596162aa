import { StyleSheet, View } from 'react-native';

import { Card, GroupHeading, IconButton, ThemedText } from '../../../components/ui';
import { getPhoneUrl } from '../../../domain/phoneUrl';
import { translate } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { useExternalLink } from './useExternalLink';

export function DispatchNotesCard({ load }) {
  const { dispatchNote, contactNote, contactPhone } = load;
  const openDialer = useExternalLink('loads.detail.noPhoneApp');
  const contactText = joinDetails(contactNote, contactPhone);
  const phoneUrl = contactPhone ? getPhoneUrl(contactPhone) : null;
  if (!dispatchNote && !contactText) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <GroupHeading title={translate('loads.detail.fromDispatch')} />
        {Boolean(dispatchNote) && <ThemedText selectable>{dispatchNote}</ThemedText>}
        {Boolean(contactText) && (
          <ThemedText selectable variant="caption" color="onSurfaceVariant">
            {contactText}
          </ThemedText>
        )}
      </View>
      {phoneUrl && (
        <IconButton
          variant="tonal"
          icon="call"
          label={translate('loads.detail.call', { phone: contactPhone })}
          onPress={() => openDialer(phoneUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
