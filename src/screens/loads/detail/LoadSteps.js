import { StyleSheet, View } from 'react-native';

import { ProgressBar, ThemedText, translateStatus } from '../../../components/ui';
import { LOAD_STEPS } from '../../../domain/loadProgress';
import { useIsLargeText } from '../../../hooks';
import { formatTime } from '../../../i18n/format';

export function LoadSteps({ load }) {
  const isLargeText = useIsLargeText();
  const currentIndex = LOAD_STEPS.indexOf(load.status);
  const timestamps = { loaded: load.loadedAt, delivered: load.deliveredAt };

  return (
    <View style={[styles.steps, !isLargeText && styles.row]}>
      {LOAD_STEPS.map((status, stepIndex) => {
        const isReached = stepIndex <= currentIndex;
        const textProps =
          stepIndex === currentIndex
            ? { variant: 'captionStrong' }
            : { variant: 'caption', color: 'onSurfaceVariant' };
        return (
          <View key={status} accessible style={[styles.step, !isLargeText && styles.column]}>
            <ProgressBar fraction={isReached ? 1 : 0} />
            <View style={styles.texts}>
              <ThemedText {...textProps}>{translateStatus(status)}</ThemedText>
              {isReached && Boolean(timestamps[status]) && (
                <ThemedText variant="caption" color="onSurfaceVariant">
                  {formatTime(timestamps[status])}
                </ThemedText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  row: { flexDirection: 'row' },
  step: { gap: 6 },
  column: { flex: 1 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
