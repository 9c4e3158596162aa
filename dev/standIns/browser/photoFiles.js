import { isCompleteJpeg } from '../../../src/adapters/jpeg';

const CACHE_NAME = 'ticket-photos';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export function createPhotoFiles() {
  const cachePromise = caches.open(CACHE_NAME);
  const objectUrls = new Map();

  async function readPhoto(fileName) {
    const response = await (await cachePromise).match(fileName);
    if (!response) {
      throw new Error(`Photo file "${fileName}" does not exist.`);
    }
    return response.blob();
  }

  async function writePhoto(fileName, blob) {
    if (!isCompleteJpeg(new Uint8Array(await blob.arrayBuffer()))) {
      throw new Error(`Photo file "${fileName}" is not a complete JPEG.`);
    }
    await (await cachePromise).put(fileName, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  async function downloadPhoto({ uri, headers }, fileName) {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    const response = await fetch(uri, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}.`);
    }
    await writePhoto(fileName, await response.blob());
  }

  async function listPhotos() {
    const requests = await (await cachePromise).keys();
    const fileNames = requests.map((request) => request.url.split('/').pop());
    for (const fileName of fileNames.filter((name) => !objectUrls.has(name))) {
      objectUrls.set(fileName, URL.createObjectURL(await readPhoto(fileName)));
    }
    return fileNames;
  }

  return {
    savePhoto: (sourceUri, fileName) => downloadPhoto({ uri: sourceUri }, fileName),
    copyPhoto: async (sourceFileName, targetFileName) =>
      writePhoto(targetFileName, await readPhoto(sourceFileName)),
    downloadPhoto,
    hasPhoto: async (fileName) => Boolean(await (await cachePromise).match(fileName)),
    // Like the path of a missing file, the empty data URI fails when an image loads it.
    getPhotoUri: (fileName) => objectUrls.get(fileName) ?? 'data:,',
    getUploadPart: async (fileName, uploadName) =>
      new File([await readPhoto(fileName)], uploadName, { type: 'image/jpeg' }),
    async deletePhoto(fileName) {
      await (await cachePromise).delete(fileName);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    listPhotos,
  };
}
