import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectWishedCrystalIds } from '@/store/collection/wishlistSlice';
import { addToWishlist } from '@/store/collection/wishlistThunks';
import { selectHasAppStarted } from '@/store/lifecycleSlice';
import {
  createLiveDevice,
  launchStore,
  listReminderTimes,
  runHeadlessSync,
} from '@/test/support/liveDevice';
import { buildLiveBasket, createTimestamp } from '@/test/support/liveFactories';
import { stopStore } from '@/test/support/stopStore';
import { createTestServices } from '@/test/support/testServices';
import { createTestStore } from '@/test/support/testStore';

let device;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const liveBaskets = [buildLiveBasket({ expiresAt: createTimestamp('21:00') })];
  device = await createLiveDevice({ isSignedIn: true, liveBaskets });
});

function failNextCall(methodName) {
  jest
    .spyOn(device.services.tokenStore, methodName)
    .mockRejectedValueOnce(new Error('keychain is unavailable'));
}

describe('when the session cannot be read', () => {
  it('starts the app signed out', async () => {
    failNextCall('readSession');

    const state = (await launchStore(device)).getState();

    expect(selectHasAppStarted(state)).toBe(true);
    expect(selectIsSignedIn(state)).toBe(false);
  });

  it('still loads the records on the device', async () => {
    await createTestStore(device.services).dispatch(addToWishlist('amethyst'));
    failNextCall('readSession');

    const store = await launchStore(device);

    expect(selectWishedCrystalIds(store.getState())).toEqual(['amethyst']);
  });

  it('keeps the reservation reminders in a headless run', async () => {
    await runHeadlessSync(device);
    failNextCall('readSession');

    await runHeadlessSync(device);

    expect(await listReminderTimes(device)).toEqual([createTimestamp('19:00')]);
  });
});

it('discards tokens from before a reinstall at the next launch if clearing them fails', async () => {
  const { tokenStore } = device.services;
  const services = await createTestServices(device.fakeApi, { tokenStore });
  failNextCall('clearSession');
  await stopStore(await launchStore({ services }));

  await launchStore({ services });

  expect(await tokenStore.readSession()).toBeNull();
});
