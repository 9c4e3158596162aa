import { Directory, File, Paths } from 'expo-file-system';

import { isCompleteJpeg } from './jpeg';

const DIRECTORY_NAME = 'ticket-photos';
const DOWNLOAD_TIMEOUT_MS = 60_000;

// Resolved at each use: iOS changes the path of the app's container on an update.
function getPhotoFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function createPhotoDirectory() {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function deleteFile(file) {
  if (file.exists) {
    file.delete();
  }
}

async function hasPhoto(fileName) {
  const file = getPhotoFile(fileName);
  return file.exists && file.size > 0;
}

/** Calls `writeFile(targetFile)`, and leaves either a complete JPEG or no file. */
async function writePhoto(fileName, writeFile) {
  createPhotoDirectory();
  const targetFile = getPhotoFile(fileName);
  try {
    await writeFile(targetFile);
    // On a full disk, Android's image manipulator writes a truncated JPEG and reports success.
    if (!isCompleteJpeg(await targetFile.bytes())) {
      throw new Error(`Photo file "${fileName}" is not a complete JPEG.`);
    }
  } catch (error) {
    deleteFile(targetFile);
    throw error;
  }
}

function savePhoto(sourceUri, fileName) {
  return writePhoto(fileName, (targetFile) =>
    new File(sourceUri).move(targetFile, { overwrite: true }),
  );
}

function copyPhoto(sourceFileName, targetFileName) {
  return writePhoto(targetFileName, (targetFile) =>
    getPhotoFile(sourceFileName).copy(targetFile, { overwrite: true }),
  );
}

async function downloadPhoto({ uri, headers }, fileName) {
  // Android streams into the destination, so a kill would leave a truncated photo there.
  const temporaryFile = new File(Paths.cache, fileName);
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await File.downloadFileAsync(uri, temporaryFile, {
      headers,
      idempotent: true,
      signal: abortController.signal,
    });
    await savePhoto(temporaryFile.uri, fileName);
  } finally {
    clearTimeout(timeoutId);
    deleteFile(temporaryFile);
  }
}

function getPhotoUri(fileName) {
  return getPhotoFile(fileName).uri;
}

async function getUploadPart(fileName, uploadName) {
  return { uri: getPhotoUri(fileName), name: uploadName, type: 'image/jpeg' };
}

async function deletePhoto(fileName) {
  deleteFile(getPhotoFile(fileName));
}

/** Deletes `uri` only if it is in the cache directory, so never a picture of the user's library. */
async function deleteTemporaryFile(uri) {
  if (uri.startsWith(Paths.cache.uri)) {
    deleteFile(new File(uri));
  }
}

async function listPhotos() {
  return createPhotoDirectory()
    .list()
    .map((file) => file.name);
}

/** Ticket photos in the document directory, which the OS does not purge. */
export const photoFiles = {
  savePhoto,
  copyPhoto,
  downloadPhoto,
  hasPhoto,
  getPhotoUri,
  getUploadPart,
  deletePhoto,
  deleteTemporaryFile,
  listPhotos,
};
