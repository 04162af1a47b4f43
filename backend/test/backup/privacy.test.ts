import { describe, expect, it } from 'vitest';
import { backupRoutes } from '../../src/routes/backup.routes.ts';
import { deleteCustomerBackup } from '../../src/services/backup/backup.service.ts';
import { buildItem, buildWishlistItem, deleteItem } from './support/backupFactory.ts';
import { createBackupClient, runCleanup, startBackupServer } from './support/backupServer.ts';

const EMPTY_BACKUP = { items: [], wishlist: [], nextCursor: null };

async function startServerWithBackup() {
  const server = await startBackupServer();
  const photoId = await server.client.createPhoto();
  const item = buildItem({ photoIds: [photoId] });
  await server.client.sendChanges({ items: [item], wishlist: [buildWishlistItem()] }).expect(200);
  return { ...server, otherClient: createBackupClient(server), item, photoId };
}

it.each(backupRoutes)('refuses a guest at $method $path', async ({ method, path }) => {
  const { guestClient } = await startBackupServer();

  await guestClient[method](path).expect(401);
});

describe('another customer', () => {
  it('does not receive the backup', async () => {
    const { otherClient } = await startServerWithBackup();

    expect(await otherClient.getBackup()).toEqual(EMPTY_BACKUP);
  });

  it('cannot download a photo', async () => {
    const { otherClient, photoId } = await startServerWithBackup();

    await otherClient.downloadPhoto(photoId).expect(404);
  });

  it('cannot learn that a photo is stored', async () => {
    const { otherClient, photoId } = await startServerWithBackup();

    expect(await otherClient.findMissingPhotoIds([photoId])).toEqual([photoId]);
  });

  it('cannot list a photo in an item of their own', async () => {
    const { otherClient, photoId } = await startServerWithBackup();

    await otherClient.sendChanges({ items: [buildItem({ photoIds: [photoId] })] }).expect(409);
  });

  it('cannot change an item by sending its id', async () => {
    const { client, otherClient, item } = await startServerWithBackup();

    await otherClient.sendChanges({ items: [deleteItem(item, 1)] }).expect(200);

    expect((await client.getBackup()).items).toMatchObject([item]);
  });
});

describe('deleteCustomerBackup', () => {
  it('erases the items, wishlist and photos', async () => {
    const { client, context, photoId } = await startServerWithBackup();

    deleteCustomerBackup(context, client.customer.id);

    expect(await client.getBackup()).toEqual(EMPTY_BACKUP);
    await client.downloadPhoto(photoId).expect(404);
  });

  it('has the files deleted by the next clean-up', async () => {
    const { client, context } = await startServerWithBackup();

    deleteCustomerBackup(context, client.customer.id);
    await runCleanup(context);

    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it('keeps the backup of a customer who has the same photo', async () => {
    const { client, context, otherClient, item, photoId } = await startServerWithBackup();
    await otherClient.createPhoto();

    deleteCustomerBackup(context, otherClient.customer.id);
    await runCleanup(context);

    expect((await client.getBackup()).items).toMatchObject([item]);
    await client.downloadPhoto(photoId).expect(200);
  });
});
