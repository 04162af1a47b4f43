import sharp, { type Sharp } from 'sharp';
import { ApiError } from './ApiError.ts';

const MAX_MEGAPIXELS = 50;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectInvalidImage(): never {
  throw new ApiError(
    400,
    'INVALID_IMAGE',
    'That file is not a photo we can read. Please use a JPEG, PNG or WebP.',
  );
}

/** Reads only the header of `source`, so an oversized image is refused before it is decoded. */
async function assertSupportedImage(source: Buffer): Promise<void> {
  if (source.length === 0) rejectInvalidImage();
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidImage);
  if (!SUPPORTED_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(413, 'IMAGE_TOO_LARGE', `Photos can be up to ${MAX_MEGAPIXELS} megapixels.`);
  }
}

/**
 * Decodes an untrusted image and encodes it upright, without metadata, as `configureOutput`
 * specifies. Throws an ApiError for unusable input.
 */
export async function convertImage(
  source: Buffer,
  configureOutput: (image: Sharp) => Sharp,
): Promise<Buffer> {
  await assertSupportedImage(source);
  // Some device cameras write JPEGs that decode correctly but with warnings.
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  return configureOutput(image).toBuffer().catch(rejectInvalidImage);
}
