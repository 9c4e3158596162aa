import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { RADII, SPACING, TONES, useColors } from '../../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export const STATUS_APPEARANCES = {
  assigned: { tone: 'neutral', icon: 'ellipse-outline', labelKey: 'common.status.assigned' },
  loaded: { tone: 'info', icon: 'cube', labelKey: 'common.status.loaded' },
  delivered: { tone: 'success', icon: 'flag', labelKey: 'common.status.delivered' },
  cancelled: { tone: 'error', icon: 'ban', labelKey: 'common.status.cancelled' },
  reassigned: { tone: 'warning', icon: 'swap-horizontal', labelKey: 'common.status.reassigned' },
  queued: { tone: 'warning', icon: 'time', labelKey: 'common.status.queued' },
  uploading: { tone: 'info', icon: 'cloud-upload', labelKey: 'common.status.uploading' },
  submitted: { tone: 'info', icon: 'checkmark', labelKey: 'common.status.submitted' },
  approved: { tone: 'success', icon: 'checkmark-circle', labelKey: 'common.status.approved' },
  rejected: { tone: 'error', icon: 'close-circle', labelKey: 'common.status.rejected' },
  failed: { tone: 'error', icon: 'alert-circle', labelKey: 'common.status.failed' },
};

export function translateStatus(status) {
  return translate(STATUS_APPEARANCES[status].labelKey);
}

export function TonalLabel({ tone, icon, label, style }) {
  const colors = useColors();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.container, { backgroundColor: colors[container] }, style]}>
      <Icon isInline name={icon} size={16} color={content} />
      <ThemedText variant="captionStrong" color={content} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

/** Shows a load status or a ticket status as an icon and a word. */
export function StatusIndicator({ status }) {
  const { tone, icon } = STATUS_APPEARANCES[status];
  return <TonalLabel tone={tone} icon={icon} label={translateStatus(status)} />;
}

const styles = StyleSheet.create({
  container: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
