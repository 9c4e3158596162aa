import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks';
import { translate } from '../../i18n';
import { SIZES, SPACING, useColors } from '../../theme';
import { IconButton, ThemedText } from '../ui';
import { TicketPhoto } from './TicketPhoto';
import { usePhotoZoom } from './usePhotoZoom';
import { MAX_SCALE, MIN_SCALE } from './zoomGeometry';

const ZOOM_STEP_FACTOR = 2;

function ViewerButton({ labelKey, ...buttonProps }) {
  return <IconButton variant="overlay" label={translate(labelKey)} {...buttonProps} />;
}

/** A full-screen modal, mounted while open. Every gesture also has a button. */
export function PhotoViewer({ ticketId, photoKeys, isLocal, initialIndex = 0, onClose }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState({ width, height });
  const [imageSize, setImageSize] = useState(null);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const zoom = usePhotoZoom({ viewportSize, imageSize, onSwipe: (step) => changePhoto(step) });

  const photoCount = photoKeys.length;
  const position = translate('tickets.photo.position', {
    number: photoIndex + 1,
    total: photoCount,
  });
  useAnnouncement(position);

  function changePhoto(step) {
    if (photoKeys[photoIndex + step]) {
      zoom.resetZoom();
      setPhotoIndex(photoIndex + step);
    }
  }

  function handleViewportLayout({ nativeEvent: { layout } }) {
    zoom.resetZoom();
    setViewportSize({ width: layout.width, height: layout.height });
  }

  const frameStyle = {
    backgroundColor: colors.overlayBackground,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={translate('tickets.photo.viewer')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.fill, frameStyle]}>
        <View style={styles.bar}>
          <ViewerButton icon="close" labelKey="tickets.photo.close" onPress={onClose} />
          <ThemedText role="heading" variant="subtitle" color="onOverlay" style={styles.title}>
            {position}
          </ThemedText>
        </View>
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} onLayout={handleViewportLayout} style={styles.viewport}>
            <Animated.View testID="zoomed-photo" style={[styles.fill, zoom.animatedStyle]}>
              <TicketPhoto
                ticketId={ticketId}
                photoKey={photoKeys[photoIndex]}
                isLocal={isLocal}
                label={position}
                contentFit="contain"
                // A bitmap downscaled to the screen would blur the digits when zoomed.
                allowDownscaling={false}
                onLoad={({ source }) =>
                  setImageSize({ width: source.width, height: source.height })
                }
                style={[styles.fill, { backgroundColor: colors.transparent }]}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.bar, styles.controls]}>
          {photoCount > 1 && (
            <ViewerButton
              icon="chevron-back"
              labelKey="tickets.photo.previous"
              disabled={photoIndex === 0}
              onPress={() => changePhoto(-1)}
            />
          )}
          <View style={styles.zoomButtons}>
            <ViewerButton
              icon="remove"
              labelKey="tickets.photo.zoomOut"
              disabled={zoom.scale <= MIN_SCALE}
              onPress={() => zoom.multiplyScale(1 / ZOOM_STEP_FACTOR)}
            />
            <ViewerButton
              icon="add"
              labelKey="tickets.photo.zoomIn"
              disabled={zoom.scale >= MAX_SCALE}
              onPress={() => zoom.multiplyScale(ZOOM_STEP_FACTOR)}
            />
          </View>
          {photoCount > 1 && (
            <ViewerButton
              icon="chevron-forward"
              labelKey="tickets.photo.next"
              disabled={photoIndex === photoCount - 1}
              onPress={() => changePhoto(1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  controls: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
  zoomButtons: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
});
