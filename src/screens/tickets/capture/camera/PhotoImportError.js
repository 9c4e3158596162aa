import { StyleSheet } from 'react-native';

import { NoticeBanner } from '../../../../components/ui';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { translate } from '../../../../i18n';
import { translateErrorCode } from '../../../../i18n/errorText';
import { SPACING } from '../../../../theme';

const MESSAGE_KEYS = {
  capture_failed: 'capture.photoErrors.captureFailed',
  library_failed: 'capture.photoErrors.libraryFailed',
  photo_unreadable: 'capture.photoErrors.unreadable',
  photo_limit_reached: 'capture.photoErrors.limitReached',
  storage_failed: 'capture.photoErrors.storageFull',
};

export function PhotoImportError({ errorCode }) {
  if (!errorCode) return null;

  const messageKey = MESSAGE_KEYS[errorCode];
  const message = messageKey
    ? translate(messageKey, { maxCount: MAX_PHOTO_COUNT })
    : translateErrorCode(errorCode);
  return <NoticeBanner isAlert isCompact tone="error" message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { width: '88%', maxWidth: 600, alignSelf: 'center', marginTop: SPACING.xs },
});
