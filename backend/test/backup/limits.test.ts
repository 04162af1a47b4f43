import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { backupPhotos } from '../../src/models/backupPhoto.model.ts';
import { createAccessToken } from '../../src/services/account/accessToken.service.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import {
  buildItem,
  buildPhotoId,
  buildRecordedItem,
  buildWishlistItem,
  deleteItem,
} from './support/backupFactory.ts';
import { runBeforeNextCall, startBackupServer } from './support/backupServer.ts';

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

/** Copies the only stored item until there are `rowCount`, which is faster than sending them. */
function copyStoredItem(context, rowCount) {
  context.database.run(sql`
    with recursive copies(number) as (
      select 2 union all select number + 1 from copies where number < ${rowCount}
    )
    insert into backup_items
    select customer_id, number, crystal_id, custom_name, notes, acquired_on, price_paid_minor,
      created_at, updated_at, deleted_at, photo_ids, photo_history
    from backup_items, copies`);
}

describe('one photo', () => {
  it.each([
    [10 * MEGABYTE, 200],
    [10 * MEGABYTE + 1, 413],
  ])('answers a photo of %i bytes with %i', async (byteCount, expectedStatus) => {
    const { client } = await startBackupServer();

    const response = await client.uploadPhoto(Buffer.concat([await buildJpeg()], byteCount));

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses an oversized upload before its body is sent', async () => {
    const { client, context, origin } = await startBackupServer();
    const request = createRequest(`${origin}/api/v1/backup/photos`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${createAccessToken(context, client.customer.id)}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': 11 * MEGABYTE,
      },
    });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('refuses a photo above 50 megapixels', async () => {
    const { client } = await startBackupServer();

    const response = await client.uploadPhoto(await buildJpeg({ width: 10_000, height: 5001 }));

    expect(response.body.message).toBe('Photos can be up to 50 megapixels.');
  });
});

describe('photo storage', () => {
  async function startServerWithStoredPhoto() {
    const { client, context } = await startBackupServer();
    await client.createPhoto('red');
    const fillQuota = () =>
      context.database
        .update(backupPhotos)
        .set({ byteCount: 5 * GIGABYTE })
        .run();
    return { client, context, fillQuota };
  }

  it('refuses a photo that would exceed 5 GB', async () => {
    const { client, fillQuota } = await startServerWithStoredPhoto();
    fillQuota();

    const response = await client.uploadPhoto(await buildJpeg()).expect(413);

    expect(response.body.message).toContain('up to 5 GB');
  });

  it('accepts a repeated upload when the quota is used up', async () => {
    const { client, fillQuota } = await startServerWithStoredPhoto();
    fillQuota();

    const response = await client.uploadPhoto(await buildJpeg({ background: 'red' }));

    expect(response.status).toBe(200);
  });

  it('refuses a photo when a concurrent upload uses up the quota', async () => {
    const { client, context, fillQuota } = await startServerWithStoredPhoto();
    runBeforeNextCall(context.mediaStorage, 'writeFile', fillQuota);

    const response = await client.uploadPhoto(await buildJpeg());

    expect(response.body.code).toBe('BACKUP_STORAGE_FULL');
  });
});

describe('items', () => {
  async function startServerWithRows(rowCount, item) {
    const { client, context } = await startBackupServer();
    await client.sendChanges({ items: [item] }).expect(200);
    copyStoredItem(context, rowCount);
    return client;
  }

  it('refuses item 10,001', async () => {
    const client = await startServerWithRows(10_000, buildItem());

    const response = await client.sendChanges({ items: [buildItem()] }).expect(413);

    expect(response.body.message).toBe('A backup holds up to 10,000 pieces.');
  });

  it('accepts a new item at the limit when the batch deletes another', async () => {
    const item = buildRecordedItem();
    const client = await startServerWithRows(10_000, item);

    const response = await client.sendChanges({ items: [buildItem(), deleteItem(item, 1)] });

    expect(response.status).toBe(200);
  });

  it('refuses row 50,001, counting tombstones', async () => {
    const client = await startServerWithRows(50_000, deleteItem(buildItem(), 1));

    const response = await client.sendChanges({ items: [buildItem()] }).expect(413);

    expect(response.body.message).toContain('50,000');
  });

  it('refuses a batch of more than 1,000 items', async () => {
    const { client } = await startBackupServer();
    const items = Array.from({ length: 1001 }, () => buildItem());

    const response = await client.sendChanges({ items }).expect(400);

    expect(response.body.message).toMatch(/body\.items.*1000/);
  });

  it('refuses a merge whose photo history would exceed 200 records', async () => {
    const { client } = await startBackupServer();
    const item = buildItem();
    const photoIds = Array.from({ length: 201 }, (_, index) => buildPhotoId(index));
    const items = [photoIds.slice(0, 200), photoIds.slice(200)].map((ids) =>
      deleteItem(buildRecordedItem({ ...item, photoIds: ids }), 1),
    );

    const response = await client.sendChanges({ items }).expect(413);

    expect(response.body.message).toContain('200 photos of one piece');
  });
});

it('refuses wishlist crystal 2,001', async () => {
  const { client } = await startBackupServer();
  const wishlist = Array.from({ length: 2000 }, (_, index) =>
    buildWishlistItem({ crystalId: `crystal-${index}` }),
  );
  await client.sendChanges({ wishlist }).expect(200);

  const response = await client.sendChanges({ wishlist: [buildWishlistItem()] }).expect(413);

  expect(response.body.message).toBe('A backup holds up to 2,000 wishlist crystals.');
});
