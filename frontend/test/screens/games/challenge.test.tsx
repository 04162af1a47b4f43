import { renderGames } from '@/test/support/renderGames';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCrystal } from '@/test/support/crystalFactory';
import { setDeviceTime } from '@/test/support/deviceClock';
import {
  buildChallenge,
  buildStreakDraws,
  TEST_TODAY,
  TEST_WEEK,
} from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';
import { restartOffline } from '@/test/support/renderApp';
import { openShareCard } from '@/test/support/shareCard';

const LOCATION = '/games/challenge';
const DRAW_GOAL = { type: 'drawCards', targetCount: 3 };
const VIEW_GOAL = {
  type: 'viewCrystals',
  targetCount: 5,
  filter: { attribute: 'colours', value: 'green' },
};

function renderChallenge(goal, options) {
  const crystals = [
    buildCrystal({ name: 'Jade', colours: ['green'] }),
    buildCrystal({ name: 'Ruby', colours: ['red'] }),
  ];
  return renderGames(LOCATION, {
    handlers: {
      'GET /challenges/current': buildChallenge(goal),
      'GET /crystals': { items: crystals },
    },
    ...options,
  });
}

async function restartOfflineAt(isoTime) {
  const app = await renderChallenge(DRAW_GOAL);
  await screen.findByText('Going green');
  await screen.unmountAsync();
  setDeviceTime(isoTime);
  await restartOffline(app, LOCATION);
  await screen.findByText("You're offline");
}

it('suggests only the crystals that count', async () => {
  await renderChallenge(VIEW_GOAL);

  expect(await screen.findByRole('link', { name: 'Jade' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Ruby' })).not.toBeOnTheScreen();
});

it('counts a guide entry that is opened', async () => {
  await renderChallenge(VIEW_GOAL);

  fireEvent.press(await screen.findByRole('link', { name: 'Jade' }));
  await pressButton('Back');

  expect(await screen.findByText('1 of 5 read')).toBeOnTheScreen();
});

it('leads to the screen where progress is made', async () => {
  await renderChallenge(VIEW_GOAL);

  await pressButton('Browse the guide');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

it('offers a share card once the goal is met', async () => {
  await renderChallenge(DRAW_GOAL, { guestDraws: buildStreakDraws(TEST_TODAY, 3) });

  expect(await openShareCard()).toHaveTextContent(/Weekly challenge complete.*Going green/);
});

it('shows the cached challenge offline', async () => {
  await restartOfflineAt('2027-01-10T12:00:00Z');

  expect(screen.getByText('0 of 3 drawn')).toBeOnTheScreen();
});

it('says that a cached challenge has ended', async () => {
  await restartOfflineAt(TEST_WEEK.closesAt);

  expect(screen.getByText(/This challenge has ended/)).toBeOnTheScreen();
});

it('recovers from a failed download through Try again', async () => {
  const { fakeApi } = await renderGames(LOCATION);
  await screen.findByText('We couldn’t load the challenge');
  fakeApi.handlers['GET /challenges/current'] = buildChallenge(DRAW_GOAL);

  await pressButton('Try again');

  expect(await screen.findByText('Going green')).toBeOnTheScreen();
});
