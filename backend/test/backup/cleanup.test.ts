import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { buildJpeg } from '../support/imageFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { buildItem, buildRecordedItem, deleteItem, editItem } from './support/backupFactory.ts';
import { runBeforeNextCall, runCleanup, startBackupServer } from './support/backupServer.ts';

async function startServerWithItem() {
  const { client, context } = await startBackupServer();
  const photoId = await client.createPhoto();
  const item = buildRecordedItem({ photoIds: [photoId] });
  await client.sendChanges({ items: [item] }).expect(200);
  return { client, context, item, photoId };
}

function startServerWithoutLogging() {
  return startBackupServer(createTestContext({ logger: pino({ level: 'silent' }) }));
}

describe('retention', () => {
  it('keeps a photo that an item lists', async () => {
    const { client, context, photoId } = await startServerWithItem();

    await runCleanup(context, { afterDays: 365 });

    await client.downloadPhoto(photoId).expect(200);
  });

  it('deletes an upload that no item lists after seven days', async () => {
    const { client, context } = await startBackupServer();
    await client.createPhoto();

    await runCleanup(context, { afterDays: 8 });

    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it.each([
    ['it is removed from its item', (item) => editItem(item, 1, { photoIds: [] })],
    ['its item is deleted', (item) => deleteItem(item, 1)],
  ])('deletes a photo seven days after %s', async (_description, changeItem) => {
    const { client, context, item } = await startServerWithItem();
    await runCleanup(context, { afterDays: 30 });
    await client.sendChanges({ items: [changeItem(item)] });

    await runCleanup(context, { afterDays: 6 });
    expect(context.mediaStorage.filesByKey.size).toBe(1);

    await runCleanup(context, { afterDays: 2 });
    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it('keeps a deleted item’s photo that another item lists', async () => {
    const { client, context, item, photoId } = await startServerWithItem();
    await client
      .sendChanges({ items: [buildItem({ photoIds: [photoId] }), deleteItem(item, 1)] })
      .expect(200);

    await runCleanup(context, { afterDays: 8 });

    await client.downloadPhoto(photoId).expect(200);
  });

  it.each([
    ['is told that it is stored', (client, photoId) => client.findMissingPhotoIds([photoId])],
    ['uploads it again', (client) => client.createPhoto()],
  ])('restarts a photo’s retention when a device %s', async (_description, sendRequest) => {
    const { client, context } = await startBackupServer();
    const photoId = await client.createPhoto();
    await runCleanup(context, { afterDays: 6 });
    await sendRequest(client, photoId);

    await runCleanup(context, { afterDays: 6 });

    await client.downloadPhoto(photoId).expect(200);
  });
});

describe('concurrency', () => {
  it('keeps a photo that is uploaded again while its old file is being deleted', async () => {
    const { client, context } = await startBackupServer();
    const photoId = await client.createPhoto();
    runBeforeNextCall(context.mediaStorage, 'deleteFile', () => client.createPhoto());

    await runCleanup(context, { afterDays: 8 });

    await client.downloadPhoto(photoId).expect(200);
  });

  it('refuses an item whose photo is being deleted', async () => {
    const { client, context } = await startBackupServer();
    const item = buildItem({ photoIds: [await client.createPhoto()] });
    let response;
    runBeforeNextCall(context.mediaStorage, 'deleteFile', async () => {
      response = await client.sendChanges({ items: [item] });
    });

    await runCleanup(context, { afterDays: 8 });

    expect(response.body.code).toBe('PHOTO_MISSING');
  });

  it('keeps a photo whose upload overlaps a clean-up', async () => {
    const { client, context } = await startBackupServer();
    runBeforeNextCall(context.mediaStorage, 'writeFile', () => runCleanup(context));
    const photoId = await client.createPhoto();

    await runCleanup(context, { afterDays: 1 });

    await client.downloadPhoto(photoId).expect(200);
  });

  it('keeps one copy of a photo that two requests upload at once', async () => {
    const { client, context } = await startBackupServer();
    runBeforeNextCall(context.mediaStorage, 'writeFile', () => client.createPhoto());
    const photoId = await client.createPhoto();

    await runCleanup(context, { afterDays: 1 });

    await client.downloadPhoto(photoId).expect(200);
    expect(context.mediaStorage.filesByKey.size).toBe(1);
  });
});

describe('storage faults', () => {
  it('fails an upload whose write outlasts its queued deletion, and leaves no file', async () => {
    const { client, context } = await startServerWithoutLogging();
    runBeforeNextCall(context.mediaStorage, 'writeFile', () =>
      runCleanup(context, { afterDays: 1 }),
    );

    await client.uploadPhoto(await buildJpeg()).expect(500);

    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it('stores a photo on retry after its write fails', async () => {
    const { client, context } = await startServerWithoutLogging();
    runBeforeNextCall(context.mediaStorage, 'writeFile', () => Promise.reject(new Error('ENOSPC')));
    await client.uploadPhoto(await buildJpeg()).expect(500);

    const response = await client.uploadPhoto(await buildJpeg());

    await client.downloadPhoto(response.body.id).expect(200);
  });

  it('retries a file deletion that failed', async () => {
    const { client, context } = await startServerWithoutLogging();
    await client.createPhoto();
    runBeforeNextCall(context.mediaStorage, 'deleteFile', () => Promise.reject(new Error('EIO')));
    await runCleanup(context, { afterDays: 8 });

    await runCleanup(context);

    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });
});
