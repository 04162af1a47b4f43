import { describe, expect, it } from 'vitest';
import { TEST_START_TIME } from '../support/testServer.ts';
import {
  buildItem,
  buildPhotoId,
  buildRecordedItem,
  buildTimestamp,
  buildWishlistItem,
  deleteItem,
  editItem,
} from './support/backupFactory.ts';
import { startBackupServer } from './support/backupServer.ts';

describe('PUT /backup/collection', () => {
  it('stores every field of an item that has no photoHistory', async () => {
    const { client } = await startBackupServer();
    const item = buildItem({
      customName: 'Gran’s geode',
      photoIds: [await client.createPhoto('red'), await client.createPhoto('blue')],
      notes: ' =SUM(A1)\n<b>“Sparkly”</b> 💜 ',
      acquiredOn: '2026-06-01',
      pricePaidMinor: 1250,
    });

    await client.sendChanges({ items: [item] }).expect(200);

    expect((await client.getBackup()).items).toMatchObject([item]);
  });

  it('keeps the backup when an empty device backs up', async () => {
    const { client } = await startBackupServer();
    await client.sendChanges({ items: [buildItem()], wishlist: [buildWishlistItem()] }).expect(200);
    const backup = await client.getBackup();

    await client.sendChanges({}).expect(200);

    expect(await client.getBackup()).toEqual(backup);
  });

  it('answers an outdated edit with the stored version', async () => {
    const { client } = await startBackupServer();
    const item = buildRecordedItem();
    const storedItem = editItem(item, 2, { notes: 'Newer' });
    await client.sendChanges({ items: [storedItem] });

    const response = await client.sendChanges({ items: [editItem(item, 1, { notes: 'Older' })] });

    expect(response.body.items).toEqual([storedItem]);
  });

  it('keeps a tombstone when another device sends the item again', async () => {
    const { client } = await startBackupServer();
    const item = buildRecordedItem();
    await client.sendChanges({ items: [deleteItem(item, 1)] });

    await client.sendChanges({ items: [item] }).expect(200);

    expect((await client.getBackup()).items).toEqual([deleteItem(item, 1)]);
  });

  it('compares timestamps by instant, whatever their offset', async () => {
    const { client } = await startBackupServer();
    const item = buildItem({ notes: 'Newer', updatedAt: '2027-01-08T13:00:00Z' });
    const olderItem = { ...item, notes: 'Older', updatedAt: '2027-01-08T14:30:00+02:00' };

    await client.sendChanges({ items: [item, olderItem] });

    expect((await client.getBackup()).items).toMatchObject([{ notes: 'Newer' }]);
  });

  it('keeps a photo that a newer version without photoHistory omits', async () => {
    const { client } = await startBackupServer();
    const item = buildItem({ photoIds: [await client.createPhoto()] });
    await client.sendChanges({ items: [item] });

    const edit = { ...item, photoIds: [], updatedAt: buildTimestamp(1) };
    const response = await client.sendChanges({ items: [edit] });

    expect(response.body.items[0].photoIds).toEqual(item.photoIds);
  });

  it('removes a photo that an edit of the restored version omits', async () => {
    const { client } = await startBackupServer();
    await client.sendChanges({ items: [buildItem({ photoIds: [await client.createPhoto()] })] });
    const [restoredItem] = (await client.getBackup()).items;

    const edit = { ...restoredItem, photoIds: [], updatedAt: buildTimestamp(1) };
    const response = await client.sendChanges({ items: [edit] });

    expect(response.body.items[0].photoIds).toEqual([]);
  });

  it('refuses a change of photos that does not advance updatedAt', async () => {
    const { client } = await startBackupServer();
    const item = { ...buildRecordedItem(), photoIds: [await client.createPhoto()] };

    const response = await client.sendChanges({ items: [item] }).expect(400);

    expect(response.body.message).toContain(item.id);
  });

  it('refuses the whole batch when an item lists a photo that is not stored', async () => {
    const { client } = await startBackupServer();
    const items = [buildItem(), buildItem({ photoIds: [buildPhotoId('absent')] })];

    const response = await client.sendChanges({ items }).expect(409);

    expect(response.body.code).toBe('PHOTO_MISSING');
    expect(await client.getSummary()).toEqual({
      backedUpAt: null,
      itemVersions: {},
      wishlistVersions: {},
    });
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['notes', 'x'.repeat(2001)],
    ['acquiredOn', '2027-02-30'],
    ['pricePaidMinor', -1],
    ['photoIds', ['../photo']],
    ['updatedAt', '9999-12-31T23:59:59-01:00'],
  ])('names an invalid %s', async (field, value) => {
    const { client } = await startBackupServer();

    const response = await client
      .sendChanges({ items: [buildItem({ [field]: value })] })
      .expect(400);

    expect(response.body.message).toContain(`body.items.0.${field}`);
  });
});

describe('GET /backup', () => {
  it('returns each item and the wishlist once across pages', async () => {
    const { client } = await startBackupServer();
    const items = Array.from({ length: 400 }, () => buildItem());
    const wishlist = [buildWishlistItem()];
    await client.sendChanges({ items, wishlist });

    const firstPage = await client.getBackup();
    const secondPage = await client.getBackup(firstPage.nextCursor);

    const restoredIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(restoredIds).toEqual(items.map(({ id }) => id).sort());
    expect([...firstPage.wishlist, ...secondPage.wishlist]).toEqual(wishlist);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('GET /backup/summary', () => {
  it('lists the version of each record, without tombstones', async () => {
    const { client } = await startBackupServer();
    const item = buildItem();
    await client.sendChanges({
      items: [item, buildItem({ deletedAt: TEST_START_TIME })],
      wishlist: [
        buildWishlistItem({ crystalId: 'larimar', updatedAt: TEST_START_TIME }),
        buildWishlistItem({ crystalId: 'jet', deletedAt: TEST_START_TIME }),
      ],
    });

    expect(await client.getSummary()).toEqual({
      backedUpAt: TEST_START_TIME,
      itemVersions: { [item.id]: item.updatedAt },
      wishlistVersions: { larimar: TEST_START_TIME },
    });
  });
});
