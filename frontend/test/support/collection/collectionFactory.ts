import { hash, randomUUID } from 'node:crypto';
import { createCollectionEntry } from '@/utils/collection/collectionEntries';
import { createItemVersion, EMPTY_ITEM_FIELDS } from '@/utils/collection/itemChanges';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A decoder ignores the trailing `label`, which gives each photo its own checksum. */
function createPhotoContent(label) {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(label)]);
}

/** Returns what a picker would for the photo named `label`. */
export function createPhotoUri(label) {
  return `data:image/png;base64,${createPhotoContent(label).toString('base64')}`;
}

export function getPhotoIds(...labels) {
  return labels.map((label) => hash('sha256', createPhotoContent(label)));
}

export function buildItemFields(overrides = {}) {
  return { ...EMPTY_ITEM_FIELDS, customName: 'Geode', ...overrides };
}

export function buildCollectionItem({ createdAt = '2026-05-01T09:00:00.000Z', ...fields } = {}) {
  return createItemVersion(randomUUID(), buildItemFields(fields), undefined, new Date(createdAt));
}

export function buildCollectionEntry({ crystal, ...fields } = {}) {
  const item = buildCollectionItem({ crystalId: crystal?.id ?? null, ...fields });
  return createCollectionEntry(item, new Map(crystal && [[crystal.id, crystal]]));
}
