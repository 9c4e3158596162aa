import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { PhotoViewer } from '../../../../components/tickets/PhotoViewer';
import { ConfirmationSheet, FieldError, NoticeBanner } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { removeDraftPhoto } from '../../../../store/drafts/commands';
import { showToast } from '../../../../store/toast/slice';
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
  const dispatch = useDispatch();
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

  async function removePhoto() {
    setPhotoKeyToRemove(null);
    const { errorCode } = await dispatch(
      removeDraftPhoto({ ticketId, photoKey: photoKeyToRemove }),
    );
    if (errorCode) dispatch(showToast({ errorCode, tone: 'error' }));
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
