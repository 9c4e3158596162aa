import { StyleSheet, View } from 'react-native';

import { TicketPhoto } from '../../../../components/tickets/TicketPhoto';
import { Icon, PressableArea, ThemedText } from '../../../../components/ui';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { translate } from '../../../../i18n';
import { RADII, SIZES, SPACING, useColors } from '../../../../theme';
import { getPhotoCountText } from '../captureText';

const TILE_SIZE = 83;
// Moves the touch target off the center of the tile, where a tap enlarges the photo.
const REMOVE_BUTTON_OFFSET = -8;

function PhotoTile({ ticketId, photoKey, label, removeLabel, isSelected, onPress, onRemove }) {
  const colors = useColors();
  return (
    <View>
      <PressableArea aria-label={label} onPress={onPress}>
        <TicketPhoto
          isLocal
          ticketId={ticketId}
          photoKey={photoKey}
          size="thumbnail"
          style={styles.photo}
        />
        {isSelected && <View style={[styles.selectionRing, { borderColor: colors.focus }]} />}
      </PressableArea>
      <PressableArea aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={[styles.removeIcon, { backgroundColor: colors.overlayScrim }]}>
          <Icon name="close" size={16} color="onOverlay" />
        </View>
      </PressableArea>
    </View>
  );
}

function AddPhotoTile({ isInvalid, onPress }) {
  const colors = useColors();
  const tileColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: isInvalid ? colors.error : colors.focus,
  };
  return (
    <PressableArea
      aria-label={translate('capture.photos.addLabel')}
      onPress={onPress}
      style={[styles.addTile, tileColors]}
    >
      <Icon name="camera" size={24} color="primary" />
      <ThemedText variant="captionStrong" color="primary">
        {translate('capture.photos.add')}
      </ThemedText>
    </PressableArea>
  );
}

/** With a `selectedIndex`, a tile selects the photo of a preview; otherwise it enlarges it. */
export function PhotoStrip({
  ticketId,
  photoKeys,
  selectedIndex,
  isInvalid,
  onPressPhoto,
  onRemovePhoto,
  onAddPhoto,
}) {
  const labelKey = selectedIndex === undefined ? 'capture.photos.enlarge' : 'capture.photos.show';
  return (
    <View style={styles.strip}>
      {photoKeys.map((photoKey, index) => (
        <PhotoTile
          key={photoKey}
          ticketId={ticketId}
          photoKey={photoKey}
          label={translate(labelKey, { number: index + 1 })}
          removeLabel={translate('capture.photos.remove', { number: index + 1 })}
          isSelected={index === selectedIndex}
          onPress={() => onPressPhoto(index)}
          onRemove={() => onRemovePhoto(photoKey)}
        />
      ))}
      {photoKeys.length < MAX_PHOTO_COUNT && (
        <AddPhotoTile isInvalid={isInvalid} onPress={onAddPhoto} />
      )}
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.count}>
        {getPhotoCountText(photoKeys.length)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.input },
  selectionRing: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADII.input },
  removeButton: {
    position: 'absolute',
    top: REMOVE_BUTTON_OFFSET,
    right: REMOVE_BUTTON_OFFSET,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADII.full },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.input,
  },
  count: { marginLeft: 'auto' },
});
