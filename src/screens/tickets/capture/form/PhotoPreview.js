import { StyleSheet, View } from 'react-native';

import { TicketPhoto } from '../../../../components/tickets/TicketPhoto';
import { Card, Icon, PressableArea, ThemedText } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { RADII, SPACING, useColors } from '../../../../theme';

/** The large photo beside the fields on a tablet. `photoKey` is undefined if there is none. */
export function PhotoPreview({ ticketId, photoKey, photoNumber, onPress }) {
  const colors = useColors();

  if (!photoKey) {
    return (
      <Card style={[styles.preview, styles.empty]}>
        <Icon name="receipt-outline" size={48} color="onSurfaceVariant" />
        <ThemedText color="onSurfaceVariant">{translate('capture.photos.none')}</ThemedText>
      </Card>
    );
  }
  return (
    <PressableArea
      aria-label={translate('capture.photos.enlarge', { number: photoNumber })}
      onPress={onPress}
      style={styles.preview}
    >
      <TicketPhoto
        isLocal
        ticketId={ticketId}
        photoKey={photoKey}
        contentFit="contain"
        style={styles.preview}
      />
      <View style={[styles.enlargeIcon, { backgroundColor: colors.overlayScrim }]}>
        <Icon name="expand" color="onOverlay" />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: RADII.card },
  empty: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  enlargeIcon: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.full,
  },
});
