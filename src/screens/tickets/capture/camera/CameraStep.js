import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { LightStatusBar, playImpactHaptic } from '../../../../components/ui';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { useTitleTopPadding } from '../../../../hooks';
import { updateDraftValues } from '../../../../store/drafts/commands';
import { selectIsDigitalAllowed } from '../../../../store/drafts/selectors';
import { SPACING, useColors } from '../../../../theme';
import { CameraControls, SIDEBAR_WIDTH } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { CameraUnavailable } from './CameraUnavailable';
import { FrameGuide } from './FrameGuide';
import { PhotoImportError } from './PhotoImportError';
import { useCamera } from './useCamera';
import { useCameraPermission } from './useCameraPermission';
import { useIsAppActive } from './useIsAppActive';
import { usePhotoImport } from './usePhotoImport';

export function CameraStep({ draft, onNext, onClose }) {
  const { ticketId, photoKeys } = draft;
  const dispatch = useDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleTopPadding = useTitleTopPadding();
  const { width, height } = useWindowDimensions();
  const isDigitalAllowed = useSelector((state) => selectIsDigitalAllowed(state, ticketId));
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const permission = useCameraPermission(isAppActive);
  // Only unmounting the view releases the camera on both platforms.
  const isCameraMounted = permission.status === 'granted' && isAppActive && isFocused;
  const camera = useCamera(isCameraMounted);
  const photoImport = usePhotoImport(draft);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isLandscape = width > height;
  const isFull = photoKeys.length >= MAX_PHOTO_COUNT;
  const canAddPhoto = !isFull && !photoImport.isImporting;
  const isCameraUsable =
    ['loading', 'granted'].includes(permission.status) && camera.status !== 'unavailable';

  function handleShutter() {
    playImpactHaptic();
    photoImport.importFromCamera(camera.takePicture);
  }

  // Leaving during a capture would unmount the camera and lose the picture.
  async function handleNext() {
    if (await photoImport.waitForImport()) onNext();
  }

  function handleDigitalTicket() {
    dispatch(updateDraftValues({ ticketId, values: { digital: true } }));
    handleNext();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.overlayBackground }]}>
      <LightStatusBar />
      {isCameraMounted && isCameraUsable && (
        <View aria-hidden style={[StyleSheet.absoluteFill, isLandscape && styles.besideSidebar]}>
          <CameraView
            key={camera.viewKey}
            {...camera.viewProps}
            enableTorch={isTorchOn}
            responsiveOrientationWhenOrientationLocked
            style={styles.fill}
          />
        </View>
      )}
      <View
        style={[
          styles.fill,
          isLandscape && styles.row,
          {
            paddingTop: titleTopPadding,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: isLandscape ? insets.bottom + SPACING.lg : 0,
          },
        ]}
      >
        <View style={styles.viewport}>
          <CameraHeader
            draft={draft}
            isTorchOn={isTorchOn}
            onToggleTorch={isCameraUsable ? () => setIsTorchOn(!isTorchOn) : undefined}
            onClose={onClose}
          />
          {isCameraUsable ? (
            <FrameGuide isProcessing={photoImport.isImporting} isFull={isFull} />
          ) : (
            <CameraUnavailable permission={permission} onRestart={camera.restartCamera} />
          )}
          <PhotoImportError errorCode={photoImport.errorCode} />
        </View>
        <CameraControls
          draft={draft}
          isVertical={isLandscape}
          isProcessing={photoImport.isImporting}
          isShutterEnabled={canAddPhoto && camera.status === 'ready'}
          isLibraryEnabled={canAddPhoto}
          onShutter={handleShutter}
          onLibrary={photoImport.importFromLibrary}
          onDigitalTicket={isDigitalAllowed ? handleDigitalTicket : undefined}
          onNext={handleNext}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // Centers the preview, and so the lens, in the frame guide.
  besideSidebar: { right: SIDEBAR_WIDTH },
  row: { flexDirection: 'row' },
  viewport: { flex: 1, gap: SPACING.md },
});
