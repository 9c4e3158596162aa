import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { translate } from '../../i18n';
import { selectUploadProgress } from '../../store/queue/selectors';
import { SPACING } from '../../theme';
import { ProgressBar, ThemedText } from '../ui';

/** Subscribes to the progress itself, so that a progress event renders no other component. */
export function UploadProgress({ ticketId }) {
  const progress = useSelector((state) => selectUploadProgress(state, ticketId));
  return (
    <View style={styles.row}>
      <ProgressBar fraction={progress?.fraction ?? 0} style={styles.bar} />
      <ThemedText variant="caption" color="onSurfaceVariant">
        {progress?.photoNumber
          ? translate('tickets.photo.position', {
              number: progress.photoNumber,
              total: progress.photoCount,
            })
          : translate('tickets.uploadStarting')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
