import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

export class PhotoWriteError extends Error {
  constructor(cause) {
    super('Writing the resized JPEG to the cache directory failed.', { cause });
    this.name = 'PhotoWriteError';
  }
}

async function saveJpeg(image) {
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } catch (error) {
    throw new PhotoWriteError(error);
  }
}

/**
 * Writes `source`, a file URI or a native image reference, as an upright JPEG in the cache
 * directory, and resolves to its URI. A picture is scaled down, never up.
 */
export async function resizePhoto(source) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    // The rendered size has the EXIF rotation applied; a size that the source reports may not.
    image = await context.renderAsync();
    const longestEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longestEdge] > MAX_EDGE_PIXELS) {
      const fullSizeImage = image;
      image = await context.resize({ [longestEdge]: MAX_EDGE_PIXELS }).renderAsync();
      fullSizeImage.release();
    }
    return await saveJpeg(image);
  } finally {
    // A decoded 12-megapixel picture holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
