import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_PHOTO_DIMENSION = 2048;
const JPEG_QUALITY = 0.85;

/**
 * Re-encodes an image as an upright JPEG without metadata, at most 2,048 px on its longer side.
 * Resolves to the URI of a temporary file.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
      context.resize(
        width > height ? { width: MAX_PHOTO_DIMENSION } : { height: MAX_PHOTO_DIMENSION },
      );
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded camera photo takes 50 MB or more, which cannot wait for garbage collection.
    image?.release();
    context.release();
  }
}

/** Returns the SHA-256 digest of `content` in lower-case hexadecimal. */
export async function computePhotoId(content: Uint8Array<ArrayBuffer>): Promise<string> {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
