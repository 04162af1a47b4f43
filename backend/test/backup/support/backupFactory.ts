import { hash, randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { recordItemChange } from '../../../src/utils/backupMerge.ts';
import { TEST_START_TIME } from '../../support/testServer.ts';

/** Returns the timestamp that is `minuteOffset` minutes after the test clock's start. */
export function buildTimestamp(minuteOffset) {
  return addMinutes(TEST_START_TIME, minuteOffset).toISOString();
}

export function buildPhotoId(seed) {
  return hash('sha256', String(seed));
}

/** Returns an item without `photoHistory`. */
export function buildItem(overrides = {}) {
  return {
    id: randomUUID(),
    crystalId: 'amethyst',
    customName: '',
    photoIds: [],
    notes: '',
    acquiredOn: null,
    pricePaidMinor: null,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    deletedAt: null,
    ...overrides,
  };
}

export function buildRecordedItem(overrides = {}) {
  return recordItemChange(buildItem(overrides));
}

export function editItem(item, minuteOffset, changes = {}) {
  return recordItemChange({ ...item, ...changes, updatedAt: buildTimestamp(minuteOffset) });
}

export function deleteItem(item, minuteOffset) {
  return editItem(item, minuteOffset, { deletedAt: buildTimestamp(minuteOffset) });
}

export function buildWishlistItem(overrides = {}) {
  return {
    id: randomUUID(),
    crystalId: 'amethyst',
    notifyOnStock: false,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    deletedAt: null,
    ...overrides,
  };
}
