import { cpSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { backupPhotos } from '../../src/models/backupPhoto.model.ts';
import { readBackupPhoto } from '../../src/services/backup/backupPhoto.service.ts';
import { storeBackupPhoto } from '../../src/services/backup/backupPhotoUpload.service.ts';
import { deleteCustomerData } from '../../src/services/account/customerData.service.ts';
import { deleteDueFiles } from '../../src/services/media/fileDeletion.service.ts';
import { storePublicImage } from '../../src/services/media/publicImage.service.ts';
import { createSnapshot } from '../../src/services/snapshot.service.ts';
import { createBackupClient, runBeforeNextCall } from '../backup/support/backupServer.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import {
  createDiskContext,
  createSignedInCustomer,
  LONG_TEST_OPTIONS,
  runEntryPoint,
  startServerProcess,
} from '../support/serverProcess.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { startTestServer } from '../support/testServer.ts';

// Each deletion can cost the snapshot one of its 10 attempts.
const DELETION_COUNT = 8;

function runSnapshotCommand(dataDirectory, ...args) {
  return runEntryPoint('src/cli/snapshot.ts', { DATA_DIRECTORY: dataDirectory }, args);
}

async function createCustomerWithPhoto(context) {
  const customer = createSignedInCustomer(context);
  return { ...customer, photoId: await storeBackupPhoto(context, customer.id, await buildJpeg()) };
}

async function eraseBackup(context, customer) {
  deleteCustomerData(context, customer.id);
  await deleteDueFiles(context);
}

/** Runs the command while the server stores photos and orders, and erases `customers`' backups. */
async function runCommandUnderLoad(server, customers) {
  const { context } = server;
  const parentDirectory = createTemporaryDirectory();
  const remainingCustomers = [...customers];
  let isRunning = true;
  const command = runSnapshotCommand(context.environment.DATA_DIRECTORY, parentDirectory);
  void command.then(() => (isRunning = false));
  while (isRunning) {
    const client = createBackupClient(server);
    await client.createPhoto();
    createOrder(context, client.customer, createProduct(context));
    const hasCopyStarted = readdirSync(parentDirectory).length > 0;
    if (hasCopyStarted && remainingCustomers.length > 0) {
      await eraseBackup(context, remainingCustomers.pop());
    }
  }
  return command;
}

async function assertPhotoFilesMatchRows(dataDirectory) {
  const { database, mediaStorage } = createDiskContext(dataDirectory);
  const rows = database.select().from(backupPhotos).all();
  const fileKeys = (await mediaStorage.listKeys()).filter((key) => key.startsWith('backups/'));
  expect(fileKeys.sort()).toEqual(rows.map((row) => row.storageKey).sort());
}

describe('npm run snapshot', LONG_TEST_OPTIONS, () => {
  it('copies a busy server, whose orders and photos a restore reads back', async () => {
    const context = createDiskContext();
    const [customer, ...erasedCustomers] = await Promise.all(
      Array.from({ length: 1 + DELETION_COUNT }, () => createCustomerWithPhoto(context)),
    );
    const order = createOrder(context, customer, createProduct(context));
    const imageId = await storePublicImage(context, await buildJpeg());

    const result = await runCommandUnderLoad(await startTestServer(context), erasedCustomers);

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    const restoredDirectory = createTemporaryDirectory();
    cpSync(result.stdout.trim(), restoredDirectory, { recursive: true });
    const restoredServer = await startServerProcess(restoredDirectory);
    const client = restoredServer.createCustomerClient(customer);
    expect((await client.get('/orders')).body.items).toMatchObject([{ id: order.id }]);
    expect((await client.get(`/backup/photos/${customer.photoId}`)).body).toEqual(
      await readBackupPhoto(context, customer.id, customer.photoId),
    );
    await supertest(restoredServer.origin).get(`/media/${imageId}.webp`).expect(200);
    await assertPhotoFilesMatchRows(restoredDirectory);
  });

  it('keeps the snapshot but exits with code 1 when the source has lost a photo', async () => {
    const context = createDiskContext();
    await createCustomerWithPhoto(context);
    const [storageKey] = await context.mediaStorage.listKeys();
    await context.mediaStorage.deleteFile(storageKey);

    const result = await runSnapshotCommand(context.environment.DATA_DIRECTORY);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(storageKey) });
    expect(readdirSync(result.stdout.trim())).toEqual(['fernstone.sqlite']);
  });

  it('refuses a DATA_DIRECTORY that has no database', async () => {
    const result = await runSnapshotCommand(createTemporaryDirectory());

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no database') });
  });
});

describe('createSnapshot', () => {
  async function createSource() {
    const context = createDiskContext();
    const customer = await createCustomerWithPhoto(context);
    const outputDirectory = path.join(createTemporaryDirectory(), 'snapshot');
    return { context, customer, outputDirectory };
  }

  it('has a file for each photo row when photos change during the copy', async () => {
    const { context, customer, outputDirectory } = await createSource();
    runBeforeNextCall(context.mediaStorage, 'readFile', async () => {
      await eraseBackup(context, customer);
      await createCustomerWithPhoto(context);
    });

    expect(await createSnapshot(context, outputDirectory)).toEqual({ missingKeys: [] });

    await assertPhotoFilesMatchRows(outputDirectory);
  });

  it('drops a copied photo whose row is erased before the next attempt', async () => {
    const { context, customer, outputDirectory } = await createSource();
    const otherCustomer = await createCustomerWithPhoto(context);
    runBeforeNextCall(context.mediaStorage, 'listKeys', async () => {
      await eraseBackup(context, customer);
      deleteCustomerData(context, otherCustomer.id);
    });

    await createSnapshot(context, outputDirectory);

    expect(await createDiskContext(outputDirectory).mediaStorage.listKeys()).toEqual([]);
  });

  it('leaves no directory when it fails', async () => {
    const { context, outputDirectory } = await createSource();
    runBeforeNextCall(context.mediaStorage, 'readFile', () => Promise.reject(new Error('EIO')));

    await expect(createSnapshot(context, outputDirectory)).rejects.toThrow('EIO');

    expect(readdirSync(path.dirname(outputDirectory))).toEqual([]);
  });

  it('is readable only by its owner', async () => {
    const { context, outputDirectory } = await createSource();

    await createSnapshot(context, outputDirectory);

    expect(statSync(outputDirectory).mode & 0o777).toBe(0o700);
  });
});
