import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import { translate } from '../../../i18n';

const TITLE_KEYS = {
  new: 'capture.title',
  edit: 'capture.editTitle',
  correction: 'capture.correctionTitle',
};

export function getDraftTitle(draft) {
  return translate(TITLE_KEYS[draft.mode]);
}

export function getPhotoCountText(photoCount) {
  return translate('capture.photos.count', { photoCount, maxCount: MAX_PHOTO_COUNT });
}
