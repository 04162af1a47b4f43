import { renderApp } from '@/test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { CrystalDetail } from '@/components/guide/detail/CrystalDetail';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { selectRecordedActivity } from '@/store/games/activitySlice';
import { buildCrystal } from '@/test/support/crystalFactory';
import { FakeResponse, startFakeApiServer } from '@/test/support/fakeApiServer';
import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { createTestServices } from '@/test/support/testServices';

const location = '/crystal/amethyst';

function renderDetail(overrides) {
  return renderWithCatalogue([buildCrystal({ name: 'Amethyst', ...overrides })], { location });
}

describe('content', () => {
  it.each(['summary', 'formation', 'care', 'fakeChecks', 'folklore'])(
    'shows the %s text',
    async (field) => {
      await renderDetail({ [field]: 'A distinctive sentence.' });

      expect(await screen.findByText('A distinctive sentence.')).toBeOnTheScreen();
    },
  );

  it('shows the folklore disclaimer', async () => {
    await renderDetail();

    expect(await screen.findByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
  });

  it('lists every location', async () => {
    await renderDetail({ locations: ['Cornwall, England', 'Cumbria, England'] });

    expect(await screen.findAllByText(/, England$/)).toHaveLength(2);
  });

  it('says that a man-made material is made rather than found', async () => {
    await renderDetail({ materialType: 'man-made' });

    expect(await screen.findByRole('heading', { name: 'Where it’s made' })).toBeOnTheScreen();
  });

  it.each([
    [{ waterRating: 'avoid' }, 'Water: Keep dry'],
    [{ sunlightRating: 'brief' }, 'Sunlight: Limit'],
    [{ imitationRisk: 'high' }, 'Imitated: Often'],
  ])('shows a tile for the rating %j', async (rating, expectedName) => {
    await renderDetail(rating);

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('shows the warning of a hazard', async () => {
    await renderDetail({ hazards: [{ kind: 'lead', warning: 'Wash your hands afterwards.' }] });

    expect(await screen.findByText('Wash your hands afterwards.')).toBeOnTheScreen();
  });

  it('shows the hardness range on the Mohs scale', async () => {
    await renderDetail({ hardnessMin: 6.5, hardnessMax: 7 });

    expect(
      await screen.findByRole('img', { name: '6.5–7 out of 10 on the Mohs scale' }),
    ).toBeOnTheScreen();
  });

  it('labels the illustration of a crystal without photos', async () => {
    await renderDetail({ photos: [] });

    expect(await screen.findByText('Illustration')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton until the first catalogue arrives', async () => {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': () => new Promise(() => {}) });

    await renderApp(await createTestServices(fakeApi), { location });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('asks for a connection on an offline first launch', async () => {
    const fakeApi = await startFakeApiServer();
    fakeApi.isReachable = false;

    await renderApp(await createTestServices(fakeApi), { location });

    expect(await screen.findByText('Connect to get the guide')).toBeOnTheScreen();
  });

  it('shows the crystal after a failed download is retried', async () => {
    const fakeApi = await startFakeApiServer({ 'GET /crystals': new FakeResponse(500) });
    await renderApp(await createTestServices(fakeApi), { location });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    fakeApi.handlers['GET /crystals'] = { items: [buildCrystal({ name: 'Amethyst' })] };
    fireEvent.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Amethyst' })).toBeOnTheScreen();
  });

  it('says that an unknown id is not in the guide', async () => {
    await renderWithCatalogue([buildCrystal()], { location: '/crystal/kryptonite' });

    expect(await screen.findByText('We can’t find that crystal')).toBeOnTheScreen();
  });
});

it('goes back to the guide from a deep link', async () => {
  await renderDetail();
  await screen.findByRole('heading', { name: 'Amethyst' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Guide' })).toBeOnTheScreen();
});

it('records a view without the crystal id after opt-in', async () => {
  const { fakeApi } = await renderWithCatalogue([buildCrystal()], {
    location,
    settings: { analyticsOptIn: true },
  });

  await waitFor(() => {
    const events = fakeApi.getRequests('POST /events').map(({ body }) => body);
    expect(events).toContainEqual({ name: 'crystal_viewed' });
  });
});

it('shows a staff edit after a pull to refresh', async () => {
  const { fakeApi } = await renderDetail({ summary: 'The original summary.' });
  await screen.findByText('The original summary.');
  fakeApi.handlers['GET /crystals'] = {
    items: [buildCrystal({ name: 'Amethyst', summary: 'The edited summary.' })],
  };

  fireEvent(screen.UNSAFE_getByType(CrystalDetail).findByType(RefreshControl), 'refresh');

  expect(await screen.findByText('The edited summary.')).toBeOnTheScreen();
});

it('counts the view towards badges and the weekly challenge', async () => {
  const { store } = await renderDetail();

  await waitFor(() =>
    expect(selectRecordedActivity(store.getState()).crystalViews).toMatchObject([
      { crystalId: 'amethyst' },
    ]),
  );
});
