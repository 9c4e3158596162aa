import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TicketPhoto } from '../../../../components/tickets/TicketPhoto';
import { Button, IconButton, PressableArea, ThemedText } from '../../../../components/ui';
import { useAnnouncement, useIsLargeText, useToastClearance } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { RADII, SIZES, SPACING, useColors } from '../../../../theme';
import { getPhotoCountText } from '../captureText';

export const SIDEBAR_WIDTH = 240;
const SHUTTER_SIZE = 82;
const THUMBNAIL_SIZE = 52;
const ICON_AND_LABEL_MIN_WIDTH = 375;

/** A button beside the shutter. Where icon and label do not both fit, it shows one of them. */
function SideButton({ icon, isIconTrailing, isVertical, ...buttonProps }) {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const style = !isVertical && styles.sideButton;

  if (isLargeText && !isVertical) {
    return <IconButton icon={icon} style={style} {...buttonProps} />;
  }
  const iconProps = isIconTrailing ? { trailingIcon: icon } : { icon };
  return (
    <Button {...(width >= ICON_AND_LABEL_MIN_WIDTH && iconProps)} style={style} {...buttonProps} />
  );
}

function ShutterButton({ isEnabled, isProcessing, onPress }) {
  const colors = useColors();
  return (
    <PressableArea
      aria-label={translate('capture.camera.shutter')}
      aria-busy={isProcessing}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.shutter, { borderColor: colors.onOverlay }]}
    >
      <View style={[styles.shutterDisc, { backgroundColor: colors.onOverlay }]}>
        {isProcessing && <ActivityIndicator aria-hidden color={colors.overlayBackground} />}
      </View>
    </PressableArea>
  );
}

function LatestPhoto({ ticketId, photoKeys }) {
  const countText = getPhotoCountText(photoKeys.length);
  useAnnouncement(countText);
  return (
    <View style={styles.latestPhoto}>
      <TicketPhoto
        isLocal
        ticketId={ticketId}
        photoKey={photoKeys[photoKeys.length - 1]}
        size="thumbnail"
        style={styles.thumbnail}
      />
      <ThemedText variant="caption" color="onOverlay">
        {countText}
      </ThemedText>
    </View>
  );
}

/** `isVertical` makes a column for the side of a landscape screen. */
export function CameraControls({
  draft,
  isVertical,
  isProcessing,
  isShutterEnabled,
  isLibraryEnabled,
  onShutter,
  onLibrary,
  onDigitalTicket,
  onNext,
}) {
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  const hasPhoto = draft.photoKeys.length > 0;
  const barStyle = [styles.bar, { paddingBottom: insets.bottom + SPACING.lg }];

  return (
    <View
      onLayout={isVertical ? undefined : handleLayout}
      style={isVertical ? styles.sidebar : barStyle}
    >
      <View style={isVertical ? styles.statusColumn : styles.statusRow}>
        {hasPhoto && <LatestPhoto ticketId={draft.ticketId} photoKeys={draft.photoKeys} />}
        {onDigitalTicket && (
          <Button
            isCompact
            variant="overlayText"
            icon="create-outline"
            label={translate('capture.digital.label')}
            onPress={onDigitalTicket}
            style={!isVertical && styles.digitalButton}
          />
        )}
      </View>
      <View style={isVertical ? styles.buttonColumn : styles.buttonRow}>
        <SideButton
          isVertical={isVertical}
          variant="overlay"
          icon="images-outline"
          label={translate('capture.camera.library')}
          disabled={!isLibraryEnabled}
          onPress={onLibrary}
        />
        <ShutterButton
          isEnabled={isShutterEnabled}
          isProcessing={isProcessing}
          onPress={onShutter}
        />
        <SideButton
          isVertical={isVertical}
          isIconTrailing
          variant={hasPhoto ? 'overlayAccent' : 'overlay'}
          icon="arrow-forward"
          label={translate('capture.next')}
          onPress={onNext}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingTop: 20,
    paddingHorizontal: 20,
  },
  sidebar: {
    width: SIDEBAR_WIDTH,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingRight: SPACING.xl,
  },
  statusRow: { minHeight: THUMBNAIL_SIZE, flexDirection: 'row', alignItems: 'center' },
  statusColumn: { position: 'absolute', top: 0, left: 0, right: SPACING.xl, alignItems: 'center' },
  latestPhoto: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.input },
  digitalButton: { flexShrink: 1, marginLeft: 'auto', paddingRight: 0 },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  buttonColumn: { gap: SPACING.xxl },
  sideButton: { flex: 1, minHeight: SIZES.control },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: 5,
    borderWidth: 4,
    borderRadius: RADII.full,
  },
  shutterDisc: { flex: 1, justifyContent: 'center', borderRadius: RADII.full },
});
