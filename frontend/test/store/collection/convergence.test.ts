import fc from 'fast-check';
import {
  addToWishlist,
  removeFromWishlist,
  setStockAlert,
} from '@/store/collection/wishlistThunks';
import { eraseBackup, setUpBackupBackend } from '@/test/support/collection/backupBackend';
import { getPhotoIds } from '@/test/support/collection/collectionFactory';

const ITEM_IDS = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];
const START_TIME = Date.parse('2026-05-01T09:00:00Z');
const PROPERTY_OPTIONS = { seed: 20260501, numRuns: 25 };
const TEST_TIMEOUT_MS = 300_000;

const createDevice = setUpBackupBackend();

function saveItem(device, id, { notes = '', photos = [] }) {
  return device.getItem(id)
    ? device.editItem(id, { notes, addedPhotos: photos })
    : device.addItem({ id, notes, photos });
}

/** `keptPhotoIds` tracks the photos that a user has added and no user has removed. */
const OPERATIONS = {
  editNotes: (device, { id, label }) => saveItem(device, id, { notes: label }),
  async addPhoto(device, { id, label, keptPhotoIds }) {
    await saveItem(device, id, { photos: [label] });
    keptPhotoIds.add(getPhotoIds(label)[0]);
  },
  async removePhoto(device, { id, keptPhotoIds }) {
    const [removedId, ...photoIds] = device.getItem(id)?.photoIds ?? [];
    if (removedId) await device.editItem(id, { photoIds });
    keptPhotoIds.delete(removedId);
  },
  deleteItem: (device, { id }) => device.getItem(id) && device.deleteItem(id),
  addWishlistItem: (device) => device.store.dispatch(addToWishlist('amethyst')),
  enableStockAlert: (device) => device.store.dispatch(setStockAlert('amethyst', true)),
  removeWishlistItem: (device) => device.store.dispatch(removeFromWishlist('amethyst')),
  runBackup: async (device) => expect(await device.runBackup()).toBeNull(),
  runRestore: (device) => device.runRestore(),
  restartApp: (device) => device.restart(),
};

/** The clock jumps within a few milliseconds, so it often ties or runs backwards. */
function createStepsArbitrary(operationNames) {
  const stepArbitrary = fc.record({
    operationName: fc.constantFrom(...operationNames),
    deviceIndex: fc.nat(1),
    id: fc.constantFrom(...ITEM_IDS),
    clockOffsetMs: fc.nat(8),
  });
  return fc.array(stepArbitrary, { minLength: 25, maxLength: 50 });
}

/** Runs `steps` on two devices, then backs up and restores both. */
async function runSteps(steps) {
  const devices = [await createDevice(), await createDevice()];
  const keptPhotoIds = new Set();
  await eraseBackup(devices[0]);
  for (const [index, { operationName, deviceIndex, id, clockOffsetMs }] of steps.entries()) {
    jest.setSystemTime(START_TIME + clockOffsetMs);
    await OPERATIONS[operationName](devices[deviceIndex], {
      id,
      label: `step ${index}`,
      keptPhotoIds,
    });
  }
  for (const device of devices) await device.runBackup();
  for (const device of devices) await device.runRestore();
  return { devices, keptPhotoIds };
}

beforeAll(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  }),
);
afterAll(() => jest.useRealTimers());

it(
  'converges two devices after any order of edits, deletes, backups and restores',
  async () => {
    const property = fc.asyncProperty(
      createStepsArbitrary(Object.keys(OPERATIONS)),
      async (steps) => {
        const { devices } = await runSteps(steps);

        expect(devices[0].getContent()).toEqual({
          ...devices[1].getContent(),
          undownloadedPhotoIds: [],
        });
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);

it(
  'keeps exactly the photos that no user removed',
  async () => {
    const operationNames = Object.keys(OPERATIONS).filter((name) => name !== 'deleteItem');
    const property = fc.asyncProperty(createStepsArbitrary(operationNames), async (steps) => {
      const { devices, keptPhotoIds } = await runSteps(steps);

      for (const device of devices) {
        await device.restart();
        expect(new Set(device.getStoredPhotoIds())).toEqual(keptPhotoIds);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);
