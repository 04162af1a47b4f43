import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shopApi } from '@/api/shopApi';
import { addToWishlist } from '@/store/collection/wishlistThunks';
import { appForegrounded } from '@/store/lifecycleSlice';
import { listReminderTimes, REGISTRATION_ROUTE } from '../support/liveDevice';
import { buildLiveBasket, createTimestamp } from '../support/liveFactories';
import { renderLiveApp } from '../support/renderLive';

const BLOCKED_MESSAGE = 'Your phone is blocking notifications from Fernstone.';

function renderSettings(options) {
  return renderLiveApp({ location: '/notifications', ...options });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function expectReminder(device, isoTime) {
  return waitFor(async () => expect(await listReminderTimes(device)).toContain(isoTime));
}

describe('the permission', () => {
  it('is not requested by opening the settings', async () => {
    const { pushGateway } = await renderSettings({ isSignedIn: true, isPermissionGranted: false });

    await screen.findByRole('button', { name: 'Turn on' });

    expect(pushGateway.calls).toEqual([]);
  });

  it('is requested when Remind me is first turned on', async () => {
    const device = await renderLiveApp({ isPermissionGranted: false });

    await pressControl('switch', 'Remind me');

    await expectReminder(device, createTimestamp('18:30'));
    expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  });

  it('leaves the switch off and offers Settings when refused', async () => {
    const { pushGateway, services } = await renderSettings({ isPermissionGranted: false });
    pushGateway.isPromptAccepted = false;

    await pressControl('switch', 'Live sale reminders');
    await pressControl('button', 'Open Settings');

    await waitFor(() => expect(services.linkOpener.openSystemSettings).toHaveBeenCalled());
    expect(screen.getByRole('switch', { name: 'Live sale reminders' })).not.toBeChecked();
  });

  it('is shown as withdrawn on return to the app', async () => {
    const device = await renderSettings({ settings: { liveReminders: true } });
    await expectReminder(device, createTimestamp('18:30'));
    expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();

    device.pushGateway.isPermissionGranted = false;
    act(() => device.store.dispatch(appForegrounded()));

    expect(await screen.findByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });
});

it('has a lead time of 30 minutes by default', async () => {
  await renderSettings();

  expect(await screen.findByRole('radio', { name: '30 minutes' })).toBeChecked();
});

it('moves the reminder when the lead time changes', async () => {
  const device = await renderSettings({ settings: { liveReminders: true } });

  await pressControl('radio', '2 hours');

  await expectReminder(device, createTimestamp('17:00'));
});

it.each(['/notifications', '/games/moon'])(
  'turns the full moon reminder on from %s',
  async (location) => {
    const device = await renderLiveApp({ location, isPermissionGranted: false });

    await pressControl('switch', 'Full moon reminder');

    await expectReminder(device, '2027-01-22T18:00:00.000Z');
  },
);

it('turns on the stock alert of a wished crystal', async () => {
  const { store, fakeApi } = await renderSettings();
  await act(() => store.dispatch(addToWishlist('amethyst')));

  await pressControl('switch', 'Stock alert for Amethyst');

  await waitFor(() =>
    expect(fakeApi.getRequests(REGISTRATION_ROUTE)).toMatchObject([
      { body: { crystalIds: ['amethyst'] } },
    ]),
  );
});

describe('a reservation’s reminder', () => {
  const options = {
    isSignedIn: true,
    liveBaskets: [buildLiveBasket({ expiresAt: createTimestamp('21:00') })],
  };

  it('is offered on the Live tab when there is no permission', async () => {
    const device = await renderLiveApp({ ...options, isPermissionGranted: false });

    await pressControl('button', 'Turn on claim reminders');

    await expectReminder(device, createTimestamp('19:00'));
  });

  it('is cancelled when the reservation is bought on any screen', async () => {
    const device = await renderSettings(options);
    await expectReminder(device, createTimestamp('19:00'));

    device.serverState.liveBaskets = [];
    act(() => device.store.dispatch(shopApi.util.invalidateTags(['LiveBasket'])));

    await waitFor(async () => expect(await listReminderTimes(device)).toEqual([]));
  });
});
