import { expect, it } from 'vitest';
import { buildTimestamp, buildWishlistItem } from './support/backupFactory.ts';
import { startBackupServer } from './support/backupServer.ts';

/** Backs up each version in turn and resolves to the stored wishlist. */
async function sendVersions(...versions) {
  const { client } = await startBackupServer();
  for (const version of versions) await client.sendChanges({ wishlist: [version] }).expect(200);
  return (await client.getBackup()).wishlist;
}

it('defaults updatedAt to createdAt, and deletedAt to null', async () => {
  const { updatedAt, deletedAt, ...item } = buildWishlistItem({ createdAt: buildTimestamp(-5) });

  expect(await sendVersions(item)).toEqual([
    { ...item, updatedAt: item.createdAt, deletedAt: null },
  ]);
});

it('keeps only the newer entry when two devices add the same crystal', async () => {
  const newerItem = buildWishlistItem({ notifyOnStock: true, updatedAt: buildTimestamp(1) });

  expect(await sendVersions(newerItem, buildWishlistItem())).toEqual([newerItem]);
});

it('keeps a tombstone when another device sends the older entry', async () => {
  const item = buildWishlistItem();
  const tombstone = { ...item, updatedAt: buildTimestamp(1), deletedAt: buildTimestamp(1) };

  expect(await sendVersions(tombstone, item)).toEqual([tombstone]);
});

it('replaces a tombstone when the crystal is added again', async () => {
  const tombstone = buildWishlistItem({ deletedAt: buildTimestamp(0) });
  const item = buildWishlistItem({ updatedAt: buildTimestamp(1) });

  expect(await sendVersions(tombstone, item)).toEqual([item]);
});
