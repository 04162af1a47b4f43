import { buildCollectionItem } from '@/test/support/collection/collectionFactory';
import { compareRecordsWithBackup, formatLastBackup } from '@/utils/collection/backupStatus';

const TIMESTAMP = '2026-05-01T09:00:00.000Z';

function compareItem(status, { isInBackup }) {
  const item = { ...buildCollectionItem({ createdAt: TIMESTAMP }), ...status };
  const summary = {
    itemVersions: isInBackup ? { [item.id]: TIMESTAMP } : {},
    wishlistVersions: {},
  };
  return compareRecordsWithBackup({ items: [item], wishlist: [] }, summary);
}

it('counts a backed-up item as unsaved once the backup lacks it', () => {
  expect(compareItem({ backedUpAt: TIMESTAMP }, { isInBackup: false }).unsavedCount).toBe(1);
});

it('counts a backed-up item as unsaved once the backup has an older version', () => {
  const status = { backedUpAt: TIMESTAMP, updatedAt: '2026-06-01T09:00:00.000Z' };

  expect(compareItem(status, { isInBackup: true }).unsavedCount).toBe(1);
});

it('counts nothing for an item whose version the backup has', () => {
  expect(compareItem({ backedUpAt: TIMESTAMP }, { isInBackup: true })).toMatchObject({
    unsavedCount: 0,
    restorableItemCount: 0,
    outdatedCount: 0,
  });
});

it('counts a deletion that the backup has not received as unsaved, not as restorable', () => {
  expect(compareItem({ deletedAt: TIMESTAMP }, { isInBackup: true })).toMatchObject({
    unsavedCount: 1,
    restorableItemCount: 0,
  });
});

it('does not count the deletion of an item that was never backed up', () => {
  expect(compareItem({ deletedAt: TIMESTAMP }, { isInBackup: false }).unsavedCount).toBe(0);
});

it('counts a deleted item that another device brought back as restorable', () => {
  const status = { deletedAt: TIMESTAMP, backedUpAt: TIMESTAMP };

  expect(compareItem(status, { isInBackup: true }).restorableItemCount).toBe(1);
});

it.each([
  ['2026-07-09T23:30:00Z', 'Last backup today at 12:30 am'],
  ['2026-07-09T12:00:00Z', 'Last backup yesterday'],
  ['2026-07-07T12:00:00Z', 'Last backup on Tuesday'],
  ['2026-07-03T12:00:00Z', 'Last backup on 3 July 2026'],
])('describes a backup at %s as %j on Friday 10 July', (backedUpAt, expectedText) => {
  expect(formatLastBackup(new Date(backedUpAt), new Date('2026-07-10T12:00:00Z'))).toBe(
    expectedText,
  );
});
