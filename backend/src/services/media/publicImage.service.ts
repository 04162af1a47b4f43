import { hash } from 'node:crypto';
import type { ResizeOptions } from 'sharp';
import type { AppContext } from '../../config/context.ts';
import { convertImage } from '../../utils/imageConversion.ts';

export const MEDIA_BASE_PATH = '/media';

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

function encodeVariant(source: Buffer, { resizeOptions, quality }: ImageVariant): Promise<Buffer> {
  return convertImage(source, (image) =>
    image.resize(resizeOptions).webp({ quality, effort: WEBP_EFFORT }),
  );
}

/**
 * Stores an upright, resized copy of `source` and a square thumbnail, both without metadata.
 * Resolves to the image id, a hash of the stored bytes. Throws an ApiError for unusable input.
 */
export async function storePublicImage(
  { mediaStorage }: MediaContext,
  source: Buffer,
): Promise<string> {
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

/** Omits the temporary file of a write in progress. */
export async function listPublicImageKeys({ mediaStorage }: MediaContext): Promise<string[]> {
  const keys = await mediaStorage.listKeys();
  return keys.filter((key) => FILE_NAME_PATTERN.test(key.replace(STORAGE_KEY_PREFIX, '')));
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
