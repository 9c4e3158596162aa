import { Buffer } from 'node:buffer';

import { toJpeg } from './ticketRoutes';

export function createKeyValueStorage(values) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
}

/** `files` maps a file name to its bytes. A saved photo's content is the URI that it came from. */
export function createPhotoFiles({ files, deletedTemporaryUris, httpTransport }) {
  function readFile(fileName) {
    if (!files.has(fileName)) {
      throw new Error(`File ${fileName} does not exist`);
    }
    return files.get(fileName);
  }

  return {
    savePhoto: async (sourceUri, fileName) => void files.set(fileName, toJpeg(sourceUri)),
    copyPhoto: async (sourceName, targetName) => void files.set(targetName, readFile(sourceName)),

    async downloadPhoto({ uri, headers }, fileName) {
      const url = new URL(uri).pathname;
      const { data } = await httpTransport({ method: 'get', url, headers, timeout: 60_000 });
      files.set(fileName, JSON.parse(data));
    },

    hasPhoto: async (fileName) => files.has(fileName),

    getUploadPart: async (fileName, uploadName) =>
      new File([Buffer.from(readFile(fileName), 'latin1')], uploadName, { type: 'image/jpeg' }),

    deletePhoto: async (fileName) => void files.delete(fileName),
    deleteTemporaryFile: async (uri) => void deletedTemporaryUris.push(uri),
    listPhotos: async () => [...files.keys()],
  };
}
