import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { buildPhotoId, buildTimestamp } from './support/backupFactory.ts';
import { runCleanup } from './support/backupServer.ts';
import { FakeDevice } from './support/FakeDevice.ts';

const photoContent = await buildJpeg();

const OPERATIONS = {
  editNotes: ({ changeItem, notes }) => changeItem(() => ({ notes })),
  addPhoto: ({ changeItem, device, photoId, addedPhotoIds }) =>
    changeItem(({ photoIds }) => {
      device.filesByPhotoId.set(photoId, photoContent);
      addedPhotoIds.push(photoId);
      return { photoIds: [...photoIds, photoId] };
    }),
  removePhoto: ({ changeItem, removedPhotoIds }) =>
    changeItem(({ photoIds: [removedPhotoId, ...photoIds] }) => {
      removedPhotoIds.push(removedPhotoId);
      return { photoIds };
    }),
  reorderPhotos: ({ changeItem }) =>
    changeItem(({ photoIds }) => ({ photoIds: photoIds.toReversed() })),
  deleteItem: ({ changeItem }) => changeItem(({ updatedAt }) => ({ deletedAt: updatedAt })),
  runBackup: ({ device }) => device.runBackup(),
  runBackupWithoutResponse: ({ device }) => device.sendItems(),
  runRestore: ({ device }) => device.runRestore(),
  runCleanup: ({ device }) => runCleanup(device.context, { afterDays: 8 }),
};

/** Applies `steps` to two devices, synchronises them, and restores the result to a third. */
async function runSteps(context, steps) {
  const customerId = createCustomer(context).id;
  const devices = Array.from({ length: 3 }, () => new FakeDevice(context, customerId));
  const state = { devices, addedPhotoIds: [], removedPhotoIds: [] };
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const changeItem = (getChanges) => device.changeItem(step.itemId, step.clockTime, getChanges);
    await OPERATIONS[step.operationName]({ ...state, ...step, device, changeItem });
  }
  for (const device of devices) await device.runBackup();
  await runCleanup(context, { afterDays: 8 });
  for (const device of devices) await device.runRestore();
  return state;
}

async function assertAfterRandomSteps(operationNames, assertState) {
  const context = createTestContext();
  const step = fc.record({
    operationName: fc.constantFrom(...operationNames),
    deviceIndex: fc.nat(1),
    itemId: fc.constantFrom('item-1', 'item-2'),
    clockTime: fc.nat(5).map(buildTimestamp),
    photoId: fc.nat(5).map(buildPhotoId),
    notes: fc.string(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) =>
      assertState(await runSteps(context, steps)),
    ),
    { seed: 1, numRuns: 100 },
  );
}

it('converges after any order of changes, backups, restores and clean-ups', async () => {
  await assertAfterRandomSteps(Object.keys(OPERATIONS), ({ devices: [first, second, third] }) => {
    expect(second.itemsById).toEqual(first.itemsById);
    expect(third.itemsById).toEqual(first.itemsById);
  });
});

it('restores every photo that no user removed', async () => {
  const operationNames = Object.keys(OPERATIONS).filter((name) => name !== 'deleteItem');

  await assertAfterRandomSteps(operationNames, ({ devices, addedPhotoIds, removedPhotoIds }) => {
    const expectedPhotoIds = addedPhotoIds.filter((id) => !removedPhotoIds.includes(id));
    expect([...devices[2].filesByPhotoId.keys()]).toEqual(expect.arrayContaining(expectedPhotoIds));
  });
});
