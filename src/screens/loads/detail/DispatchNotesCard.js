import { StyleSheet, View } from 'react-native';

import { Card, GroupHeading, IconButton, Separator, ThemedText } from '../../../components/ui';
import { getPhoneUrl } from '../../../domain/phoneUrl';
import { translate } from '../../../i18n';
import { SPACING } from '../../../theme';
import { useExternalLink } from './useExternalLink';

function ContactRow({ contactNote, contactPhone }) {
  const openDialer = useExternalLink('loads.detail.noPhoneApp');
  const phoneUrl = contactPhone ? getPhoneUrl(contactPhone) : null;
  return (
    <View style={styles.contact}>
      <View style={styles.contactTexts}>
        {Boolean(contactNote) && <ThemedText selectable>{contactNote}</ThemedText>}
        {Boolean(contactPhone) && (
          <ThemedText selectable variant="caption" color="onSurfaceVariant">
            {contactPhone}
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
    </View>
  );
}

export function DispatchNotesCard({ load: { dispatchNote, contactNote, contactPhone } }) {
  const hasNote = Boolean(dispatchNote);
  const hasContact = Boolean(contactNote || contactPhone);
  if (!hasNote && !hasContact) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <GroupHeading title={translate('loads.detail.fromDispatch')} />
      {hasNote && <ThemedText selectable>{dispatchNote}</ThemedText>}
      {hasNote && hasContact && <Separator style={styles.separator} />}
      {hasContact && <ContactRow contactNote={contactNote} contactPhone={contactPhone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  separator: { marginVertical: SPACING.xs },
  contact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  contactTexts: { flex: 1 },
});
