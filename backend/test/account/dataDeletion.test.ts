import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { devices } from '../../src/models/device.model.ts';
import { buildItem } from '../backup/support/backupFactory.ts';
import { createBackupClient, startBackupServer } from '../backup/support/backupServer.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer } from '../support/testServer.ts';
import { startSampleServer } from './support/sampleServer.ts';

describe('DELETE /me/data', () => {
  it.each(['/daily-draws', '/friends', '/me/notifications'])('empties %s', async (path) => {
    const { rowanClient } = await startSampleServer();
    expect((await rowanClient.get(path)).body.items).not.toHaveLength(0);

    await rowanClient.delete('/me/data');

    expect((await rowanClient.get(path)).body.items).toEqual([]);
  });

  it.each(['/me', '/me/points', '/orders', '/prizes', '/basket'])('keeps %s', async (path) => {
    const { rowanClient } = await startSampleServer();
    const bodyBefore = (await rowanClient.get(path).expect(200)).body;

    await rowanClient.delete('/me/data').expect(204);

    expect((await rowanClient.get(path)).body).toEqual(bodyBefore);
  });

  it('erases the backup of the caller only', async () => {
    const server = await startBackupServer();
    const otherClient = createBackupClient(server);
    await server.client.sendChanges({ items: [buildItem()] });
    await otherClient.sendChanges({ items: [buildItem()] });

    await server.client.createAgent().delete('/me/data');

    expect((await server.client.getBackup()).items).toHaveLength(0);
    expect((await otherClient.getBackup()).items).toHaveLength(1);
  });

  it('erases registered devices', async () => {
    const { context, createCustomerClient } = await startTestServer();
    const client = createCustomerClient(createCustomer(context));
    await client
      .put(`/devices/${randomUUID()}`)
      .send({ crystalIds: ['amethyst'] })
      .expect(204);

    await client.delete('/me/data');

    expect(context.database.select().from(devices).all()).toEqual([]);
  });

  it('erases the birth date', async () => {
    const { context, createCustomerClient } = await startTestServer();
    const client = createCustomerClient(createCustomer(context, { birthDate: '1990-05-17' }));

    await client.delete('/me/data');

    expect((await client.get('/me')).body.birthDate).toBeNull();
  });
});
