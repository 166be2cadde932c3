import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

async function saveJpeg(image: ImageRef): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

/**
 * Writes the image at `sourceUri` to the cache directory as a JPEG with a long edge of at most
 * `MAX_EDGE_PIXELS`, and returns its URI. Only pixels are copied, so EXIF and GPS data are dropped.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  try {
    const originalImage = await context.renderAsync();
    images.push(originalImage);
    const { width, height } = originalImage;
    if (Math.max(width, height) <= MAX_EDGE_PIXELS) return await saveJpeg(originalImage);

    const longEdge = width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
    const resizedImage = await context.resize(longEdge).renderAsync();
    images.push(resizedImage);
    return await saveJpeg(resizedImage);
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
    images.forEach((image) => image.release());
    context.release();
  }
}
