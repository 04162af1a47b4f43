import { hash } from 'node:crypto';
import sharp, { type ResizeOptions } from 'sharp';
import type { AppContext } from '../config/context.ts';
import { ApiError } from '../utils/ApiError.ts';

export const MEDIA_BASE_PATH = '/media';

const MAX_MEGAPIXELS = 50;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
// Effort 2 encodes about twice as fast as the default of 4, for files about 3% larger.
const WEBP_EFFORT = 2;
const STORAGE_KEY_PREFIX = 'public/';
const IMAGE_ID_LENGTH = 20;
const FILE_NAME_PATTERN = new RegExp(`^[0-9a-f]{${IMAGE_ID_LENGTH}}(-thumbnail|-card)?\\.webp$`);

type MediaContext = Pick<AppContext, 'mediaStorage'>;

interface ImageVariant {
  fileNameSuffix: string;
  resizeOptions: ResizeOptions;
  quality: number;
}

const FULL_SIZE: ImageVariant = {
  fileNameSuffix: '.webp',
  resizeOptions: { width: 1280, height: 1280, fit: 'inside', withoutEnlargement: true },
  quality: 80,
};

const THUMBNAIL: ImageVariant = {
  fileNameSuffix: '-thumbnail.webp',
  resizeOptions: { width: 256, height: 256, fit: 'cover' },
  quality: 72,
};

const PRODUCT_CARD: ImageVariant = {
  fileNameSuffix: '-card.webp',
  resizeOptions: { width: 560, height: 560, fit: 'cover', withoutEnlargement: true },
  quality: 76,
};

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

function encodeVariant(source: Buffer, { resizeOptions, quality }: ImageVariant): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode correctly but with warnings.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(resizeOptions)
    .webp({ quality, effort: WEBP_EFFORT })
    .toBuffer()
    .catch(rejectInvalidImage);
}

/**
 * Stores an upright, resized copy of `source` and a square thumbnail, both without metadata.
 * Resolves to the image id, a hash of the stored bytes. Throws an ApiError for unusable input.
 */
export async function storePublicImage(
  { mediaStorage }: MediaContext,
  source: Buffer,
): Promise<string> {
  await assertSupportedImage(source);
  const image = await encodeVariant(source, FULL_SIZE);
  const thumbnail = await encodeVariant(source, THUMBNAIL);
  const imageId = hash('sha256', Buffer.concat([image, thumbnail])).slice(0, IMAGE_ID_LENGTH);
  await Promise.all([
    mediaStorage.writeFile(STORAGE_KEY_PREFIX + imageId + FULL_SIZE.fileNameSuffix, image),
    mediaStorage.writeFile(STORAGE_KEY_PREFIX + imageId + THUMBNAIL.fileNameSuffix, thumbnail),
  ]);
  return imageId;
}

/** Like `storePublicImage`, and also stores the size that `getCardImageUrl` refers to. */
export async function storeProductImage(context: MediaContext, source: Buffer): Promise<string> {
  const imageId = await storePublicImage(context, source);
  const storageKey = STORAGE_KEY_PREFIX + imageId + PRODUCT_CARD.fileNameSuffix;
  await context.mediaStorage.writeFile(storageKey, await encodeVariant(source, PRODUCT_CARD));
  return imageId;
}

/** Resolves to null unless `fileName` is a stored public image, so private keys are unreachable. */
export async function readPublicImage(
  { mediaStorage }: MediaContext,
  fileName: string,
): Promise<Buffer | null> {
  if (!FILE_NAME_PATTERN.test(fileName)) return null;
  return mediaStorage.readFile(STORAGE_KEY_PREFIX + fileName);
}

function getVariantUrl(context: AppContext, imageId: string, variant: ImageVariant): string {
  return `${context.environment.PUBLIC_URL}${MEDIA_BASE_PATH}/${imageId}${variant.fileNameSuffix}`;
}

export function getImageUrl(context: AppContext, imageId: string): string {
  return getVariantUrl(context, imageId, FULL_SIZE);
}

export function getThumbnailUrl(context: AppContext, imageId: string): string {
  return getVariantUrl(context, imageId, THUMBNAIL);
}

export function getCardImageUrl(context: AppContext, imageId: string): string {
  return getVariantUrl(context, imageId, PRODUCT_CARD);
}
