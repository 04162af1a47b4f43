import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeResponse } from '../support/fakeApiServer';
import { createLiveDevice } from '../support/liveDevice';
import { buildReplay } from '../support/liveFactories';
import { renderApp } from '../support/renderApp';
import { renderLiveApp } from '../support/renderLive';
import { buildPage } from '../support/shopFactories';

const PLAYER_LABEL = 'Replay of New year live';
const FAILURE_TITLE = 'This replay won’t play';

async function renderPlayer() {
  await renderLiveApp({ location: '/replays/replay-1', replays: [buildReplay()] });
  return screen.findByLabelText(PLAYER_LABEL);
}

it('plays a replay from the list in the web view', async () => {
  const replay = buildReplay();
  await renderLiveApp({ replays: [replay] });

  fireEvent.press(await screen.findByRole('button', { name: /^Play New year live/ }));

  expect(await screen.findByLabelText(PLAYER_LABEL)).toHaveProp('url', replay.replayUrl);
});

it('shows a loading state until the page loads', async () => {
  const player = await renderPlayer();
  const loadingState = screen.getByRole('progressbar', { name: 'Loading the replay' });

  fireEvent(player, 'load');

  expect(loadingState).not.toBeOnTheScreen();
});

it('loads the page again on retry', async () => {
  fireEvent(await renderPlayer(), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByLabelText(PLAYER_LABEL)).toBeOnTheScreen();
});

it('keeps the error when Android then reports the failed page as loaded', async () => {
  const { onError, onLoad } = (await renderPlayer()).props;

  act(() => {
    onError();
    onLoad();
  });

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

it('does not load a link that is not https', async () => {
  const replays = [buildReplay({ replayUrl: 'http://video.example/replays/1' })];

  await renderLiveApp({ location: '/replays/replay-1', replays });

  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(PLAYER_LABEL)).toBeNull();
});

it('finds a linked replay on a later page', async () => {
  const { services, fakeApi } = await createLiveDevice();
  fakeApi.handlers['GET /live/replays'] = ({ query }) =>
    query.cursor
      ? buildPage([buildReplay()])
      : buildPage([buildReplay({ id: 'newer', title: 'Agates' })], 'page-2');

  await renderApp(services, { location: '/replays/replay-1' });

  expect(await screen.findByLabelText(PLAYER_LABEL)).toBeOnTheScreen();
});

it('says when a linked replay does not exist', async () => {
  await renderLiveApp({ location: '/replays/unknown', replays: [buildReplay()] });

  expect(await screen.findByText('This replay isn’t available')).toBeOnTheScreen();
});

it('does not request older replays again by itself after a failure', async () => {
  const { services, fakeApi } = await createLiveDevice();
  const getOlderPage = jest.fn(
    () => new FakeResponse(500, { code: 'INTERNAL_ERROR', message: 'Something went wrong.' }),
  );
  fakeApi.handlers['GET /live/replays'] = ({ query }) =>
    query.cursor ? getOlderPage() : buildPage([buildReplay()], 'page-2');
  await renderApp(services, { location: '/live' });
  const replayRow = await screen.findByRole('button', { name: /^Play New year live/ });
  fireEvent(replayRow, 'endReached');
  const retryNotice = await screen.findByText('We couldn’t load older replays.');

  await act(async () => fireEvent(replayRow, 'endReached'));

  expect(retryNotice).toBeOnTheScreen();
  expect(getOlderPage).toHaveBeenCalledTimes(1);
});
