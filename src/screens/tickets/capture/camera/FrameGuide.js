import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../../components/ui';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { useAnnouncement } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { SPACING, useColors } from '../../../../theme';

/** Larger text around the frame would leave it no height on a small phone. */
export const MAX_FONT_SCALE = 1.3;

const FRAME_RADIUS = 20;
const CORNER_SIZE = 44;
const CORNER_WIDTH = 5;
const CORNER_OFFSET = -2;
// The mask is the frame's outline, wide enough to reach every edge of a tablet.
const MASK_WIDTH = 800;

const CORNER_POSITIONS = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET },
];

function getStatusText({ isProcessing, isFull }) {
  if (isProcessing) return translate('capture.camera.processing');
  return isFull && translate('capture.camera.photoLimitReached', { maxCount: MAX_PHOTO_COUNT });
}

export function FrameGuide(status) {
  const colors = useColors();
  const statusText = getStatusText(status);
  useAnnouncement(statusText);

  return (
    <View style={styles.guide}>
      <ThemedText
        variant="bodyStrong"
        color="onOverlay"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.instruction}
      >
        {statusText || translate('capture.camera.guide')}
      </ThemedText>
      <View aria-hidden style={[styles.frame, { outlineColor: colors.overlayMask }]}>
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[
              styles.corner,
              position,
              { borderColor: colors.onOverlay, transform: [{ rotate: `${index * 90}deg` }] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    alignItems: 'center',
    gap: 20,
    paddingTop: SPACING.sm,
    paddingHorizontal: 30,
  },
  instruction: { zIndex: 1, textAlign: 'center' },
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: 600,
    borderRadius: FRAME_RADIUS,
    outlineStyle: 'solid',
    outlineWidth: MASK_WIDTH,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: FRAME_RADIUS - CORNER_OFFSET,
  },
});
