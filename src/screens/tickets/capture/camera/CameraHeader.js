import { StyleSheet, View } from 'react-native';

import { IconButton, ThemedText } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { SIZES, SPACING } from '../../../../theme';
import { getDraftTitle } from '../captureText';
import { MAX_FONT_SCALE } from './FrameGuide';

/** Without `onToggleTorch`, the torch button is absent. */
export function CameraHeader({ draft, isTorchOn, onToggleTorch, onClose }) {
  return (
    <View style={styles.header}>
      <IconButton
        variant="overlay"
        icon="close"
        label={translate('common.close')}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <ThemedText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          role="heading"
          variant="subtitle"
          color="onOverlay"
          style={styles.centered}
        >
          {getDraftTitle(draft)}
        </ThemedText>
        <ThemedText
          variant={draft.load ? 'mono' : 'caption'}
          color="onOverlay"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.centered}
        >
          {draft.load?.loadNumber ?? translate('capture.unscheduled')}
        </ThemedText>
      </View>
      <View style={styles.torch}>
        {onToggleTorch && (
          <IconButton
            variant={isTorchOn ? 'overlayAccent' : 'overlay'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={translate(
              isTorchOn ? 'capture.camera.turnTorchOff' : 'capture.camera.turnTorchOn',
            )}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the header above the mask of FrameGuide.
  header: { zIndex: 1, flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  titles: { flex: 1, justifyContent: 'center' },
  centered: { textAlign: 'center' },
  torch: { width: SIZES.touchTarget },
});
