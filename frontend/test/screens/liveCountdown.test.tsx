import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { appForegrounded } from '@/store/lifecycleSlice';
import { setDeviceTime } from '../support/deviceClock';
import { buildLiveSession, createTimestamp } from '../support/liveFactories';
import { restartOffline } from '../support/renderApp';
import { renderLiveApp } from '../support/renderLive';

// The device's clock reads 12:00, and by default the session starts at 19:00.

function expectCountdown(expectedText) {
  return waitFor(() => {
    const digitGroups = within(screen.getByRole('timer')).getAllByText(/^\d+$/);
    expect(digitGroups.map(({ props }) => props.children).join(':')).toBe(expectedText);
  });
}

it('shows the next session’s title and local start time', async () => {
  await renderLiveApp();

  expect(await screen.findByRole('heading', { name: 'Labradorite night' })).toBeOnTheScreen();
  expect(screen.getByText('Next live · today, 7 pm')).toBeOnTheScreen();
});

it('counts down in days, hours, minutes and seconds', async () => {
  await renderLiveApp({ sessions: [buildLiveSession({ startsAt: '2027-01-16T14:03:04Z' })] });

  await expectCountdown('1:02:03:04');
});

it('corrects for a device clock that is an hour slow', async () => {
  await renderLiveApp({ serverTime: createTimestamp('13:00') });

  await expectCountdown('0:06:00:00');
});

it('keeps the corrected countdown, with the banner, after an offline restart', async () => {
  const app = await renderLiveApp({ serverTime: createTimestamp('13:00') });
  await expectCountdown('0:06:00:00');

  await restartOffline(app, '/live');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await expectCountdown('0:06:00:00');
});

it('is right after hours in which no timer ran', async () => {
  await renderLiveApp();
  await expectCountdown('0:07:00:00');

  setDeviceTime(createTimestamp('17:30'));

  await expectCountdown('0:01:30:00');
});

it('does not render the rest of the card on a tick', async () => {
  await renderLiveApp();
  await screen.findByText(/No replays yet/);
  await screen.findByRole('button', { name: 'Join alerts' });
  setDeviceTime(createTimestamp('12:00:01'));
  await expectCountdown('0:06:59:59');
  const titleProps = screen.getByText('Labradorite night').props;

  setDeviceTime(createTimestamp('12:00:02'));
  await expectCountdown('0:06:59:58');

  expect(screen.getByText('Labradorite night').props).toBe(titleProps);
});

it('reads "On now" at zero', async () => {
  await renderLiveApp();
  await screen.findByRole('timer');

  setDeviceTime(createTimestamp('19:00'));

  expect(await screen.findByText('On now')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

describe('a session that is on', () => {
  const session = buildLiveSession({ startsAt: createTimestamp('11:00') });

  it('opens its stream from the Watch button', async () => {
    const { services } = await renderLiveApp({ sessions: [session] });

    fireEvent.press(await screen.findByRole('button', { name: 'Watch' }));

    expect(services.linkOpener.openExternalUrl).toHaveBeenCalledWith(session.watchUrl);
  });

  it('disables the Watch button until it has a link', async () => {
    await renderLiveApp({ sessions: [{ ...session, watchUrl: null }] });

    expect(await screen.findByRole('button', { name: 'Watch' })).toBeDisabled();
  });

  it('leaves the screen when the server ends it', async () => {
    const { serverState, store } = await renderLiveApp({ sessions: [session] });
    await screen.findByText('On now');

    serverState.sessions = [];
    act(() => store.dispatch(appForegrounded()));

    expect(await screen.findByText('No live sale scheduled yet')).toBeOnTheScreen();
  });

  it('gives way to the next cached session after six hours offline', async () => {
    const laterSession = buildLiveSession({ id: 'session-2', title: 'Agates' });
    const { fakeApi } = await renderLiveApp({ sessions: [session, laterSession] });
    await screen.findByText('Coming up');
    fakeApi.isReachable = false;

    setDeviceTime(createTimestamp('17:00'));

    await expectCountdown('0:02:00:00');
  });
});
