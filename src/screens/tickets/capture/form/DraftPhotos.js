import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PhotoViewer } from '../../../../components/tickets/PhotoViewer';
import { ConfirmationSheet, FieldError, NoticeBanner } from '../../../../components/ui';
import { useDispatchWithErrorToast } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { removeDraftPhoto } from '../../../../store/drafts/commands';
import { SPACING } from '../../../../theme';
import { getErrorText } from './fieldText';
import { PhotoPreview } from './PhotoPreview';
import { PhotoStrip } from './PhotoStrip';

function DownloadNotice({ status, hasPhoto }) {
  const noticeProps =
    status === 'loading'
      ? { icon: 'cloud-download-outline', message: translate('capture.photos.downloading') }
      : {
          tone: 'warning',
          icon: 'cloud-offline-outline',
          title: !hasPhoto && translate('capture.photos.addNew'),
          message: translate('capture.photos.downloadFailed'),
        };
  return <NoticeBanner isAlert isCompact {...noticeProps} />;
}

export const DraftPhotos = memo(function DraftPhotos({
  ticketId,
  photoKeys,
  downloadStatus,
  errorName,
  hasPreview,
  onAddPhoto,
}) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [enlargedIndex, setEnlargedIndex] = useState(null);
  const [photoKeyToRemove, setPhotoKeyToRemove] = useState(null);

  const previewIndex = Math.min(selectedIndex, photoKeys.length - 1);

  function enlargePhoto(index) {
    Keyboard.dismiss();
    setEnlargedIndex(index);
  }

  function askToRemovePhoto(photoKey) {
    Keyboard.dismiss();
    setPhotoKeyToRemove(photoKey);
  }

  function removePhoto() {
    setPhotoKeyToRemove(null);
    dispatchWithErrorToast(removeDraftPhoto({ ticketId, photoKey: photoKeyToRemove }));
  }

  return (
    <View style={[styles.photos, hasPreview && styles.fill]}>
      {hasPreview && (
        <PhotoPreview
          ticketId={ticketId}
          photoKey={photoKeys[previewIndex]}
          photoNumber={previewIndex + 1}
          onPress={() => enlargePhoto(previewIndex)}
        />
      )}
      <PhotoStrip
        ticketId={ticketId}
        photoKeys={photoKeys}
        selectedIndex={hasPreview ? previewIndex : undefined}
        isInvalid={Boolean(errorName)}
        onPressPhoto={hasPreview ? setSelectedIndex : enlargePhoto}
        onRemovePhoto={askToRemovePhoto}
        onAddPhoto={onAddPhoto}
      />
      {downloadStatus && <DownloadNotice status={downloadStatus} hasPhoto={photoKeys.length > 0} />}
      <FieldError message={getErrorText('photos', errorName)} />
      {enlargedIndex !== null && (
        <PhotoViewer
          isLocal
          ticketId={ticketId}
          photoKeys={photoKeys}
          initialIndex={enlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
      <ConfirmationSheet
        isOpen={photoKeyToRemove !== null}
        title={translate('capture.photos.removeTitle')}
        message={translate('capture.photos.removeMessage')}
        actions={[
          {
            label: translate('capture.photos.removeConfirm'),
            variant: 'danger',
            onPress: removePhoto,
          },
        ]}
        cancelLabel={translate('capture.photos.removeCancel')}
        onClose={() => setPhotoKeyToRemove(null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  photos: { gap: SPACING.md },
  fill: { flex: 1 },
});
