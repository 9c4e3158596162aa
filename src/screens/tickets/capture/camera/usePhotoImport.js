import { launchImageLibraryAsync } from 'expo-image-picker';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { playErrorHaptic } from '../../../../components/ui';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { useServices } from '../../../../hooks';
import { reportError } from '../../../../services/reportError';
import { addDraftPhoto } from '../../../../store/drafts/commands';
import { PhotoWriteError, resizePhoto } from './resizePhoto';

/**
 * Adds photos to the draft from the camera or the library, one import at a time. `errorCode` is
 * 'capture_failed', 'library_failed', 'photo_unreadable', or an errorCode of addDraftPhoto.
 */
export function usePhotoImport({ ticketId, photoKeys }) {
  const dispatch = useDispatch();
  const { photoFiles } = useServices().adapters;
  const activeImportRef = useRef(null);
  const [isImporting, setIsImporting] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const deleteTemporaryFile = (uri) => photoFiles.deleteTemporaryFile(uri).catch(reportError);

  // addPhoto, addCameraPhoto and addLibraryPhotos resolve to an error code, or to nothing.

  async function addPhoto(source, decodeErrorCode) {
    let sourceUri;
    try {
      sourceUri = await resizePhoto(source);
    } catch (error) {
      reportError(error);
      return error instanceof PhotoWriteError ? 'storage_failed' : decodeErrorCode;
    }
    const result = await dispatch(addDraftPhoto({ ticketId, sourceUri }));
    if (result.errorCode) await deleteTemporaryFile(sourceUri);
    return result.errorCode;
  }

  async function addCameraPhoto(takePicture) {
    const picture = await takePicture();
    const photoErrorCode = await addPhoto(picture, 'capture_failed');
    // expo-camera returns a plain object where it has no native image to hold.
    picture.release?.();
    return photoErrorCode;
  }

  async function addLibraryPhotos() {
    const selectionLimit = MAX_PHOTO_COUNT - photoKeys.length;
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });

    let firstErrorCode;
    // Sequential, so that only one decoded picture is in memory at a time.
    for (const [index, { uri }] of (assets ?? []).entries()) {
      const photoErrorCode =
        index < selectionLimit ? await addPhoto(uri, 'photo_unreadable') : 'photo_limit_reached';
      firstErrorCode ??= photoErrorCode;
      await deleteTemporaryFile(uri);
    }
    return firstErrorCode;
  }

  async function runImport(addPhotos, rejectionErrorCode) {
    setErrorCode(null);
    setIsImporting(true);
    const importErrorCode = await addPhotos().catch((error) => {
      reportError(error);
      return rejectionErrorCode;
    });
    activeImportRef.current = null;
    setIsImporting(false);
    if (importErrorCode) {
      setErrorCode(importErrorCode);
      playErrorHaptic();
    }
    return !importErrorCode;
  }

  function startImport(addPhotos, rejectionErrorCode) {
    activeImportRef.current ??= runImport(addPhotos, rejectionErrorCode);
  }

  return {
    isImporting,
    errorCode,
    importFromCamera: (takePicture) =>
      startImport(() => addCameraPhoto(takePicture), 'capture_failed'),
    importFromLibrary: () => startImport(addLibraryPhotos, 'library_failed'),
    /** Resolves once no import is running: to false if the running one failed. */
    waitForImport: async () => activeImportRef.current ?? true,
  };
}
