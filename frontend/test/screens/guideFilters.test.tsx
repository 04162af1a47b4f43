import { renderGuide, typeQuery } from '@/test/support/renderGuide';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCrystal } from '@/test/support/crystalFactory';

const CRYSTALS = [
  buildCrystal({ name: 'Amethyst', colours: ['purple'], chakras: ['crown'] }),
  buildCrystal({ name: 'Fluorite', colours: ['purple'], chakras: ['heart'] }),
  buildCrystal({ name: 'Talc', colours: ['white'], hardnessMin: 1, hardnessMax: 1 }),
];

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function selectFilters(...labels) {
  pressButton('Filters');
  labels.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

async function applyFilters(...labels) {
  selectFilters(...labels);
  pressButton(/^Show/);
  await waitFor(() => expect(screen.queryAllByText('Star sign')).toHaveLength(0));
}

it('counts the results while the sheet is open', async () => {
  await renderGuide(CRYSTALS);

  selectFilters('Purple');

  expect(screen.getByRole('button', { name: 'Show 2 crystals' })).toBeOnTheScreen();
});

it('lists only the crystals that match every group', async () => {
  await renderGuide(CRYSTALS);

  await applyFilters('Purple', 'Crown');

  expect(screen.getByRole('link')).toHaveTextContent(/Amethyst/);
});

it('filters by hardness', async () => {
  await renderGuide(CRYSTALS);
  pressButton('Filters');

  pressButton('Softest: increase');

  expect(screen.getByRole('button', { name: 'Show 2 crystals' })).toBeOnTheScreen();
});

it('stops the hardness limits from crossing', async () => {
  await renderGuide(CRYSTALS);
  pressButton('Filters');
  const decreaseButton = screen.getByRole('button', { name: 'Hardest: decrease' });

  for (let pressCount = 0; pressCount < 9; pressCount++) fireEvent.press(decreaseButton);

  expect(screen.getByRole('button', { name: 'Softest: increase' })).toBeDisabled();
});

it('removes one filter through its chip', async () => {
  await renderGuide(CRYSTALS);
  await applyFilters('Purple', 'Crown');

  pressButton('Remove Crown filter');

  expect(screen.getByText('2 crystals')).toBeOnTheScreen();
});

it('keeps the query when it clears the filters that hid its matches', async () => {
  await renderGuide(CRYSTALS);
  await applyFilters('Purple');
  typeQuery('talc');

  pressButton('Clear filters');

  expect(screen.getByRole('link')).toHaveTextContent(/Talc/);
});

it('records that the guide was filtered, but not how', async () => {
  const { fakeApi } = await renderGuide(CRYSTALS, { settings: { analyticsOptIn: true } });

  await applyFilters('Purple', 'Crown');

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /events').map((request) => request.body)).toEqual([
      { name: 'app_opened' },
      { name: 'guide_filtered' },
    ]),
  );
});
