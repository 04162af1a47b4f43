import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCrystal } from '@/test/support/crystalFactory';

const DIFFERENCE = 'Fluorite forms cubes; amethyst has six-sided points.';
const COMPARISON_PATH = '/crystal/amethyst/compare/fluorite';
const fluorite = buildCrystal({ name: 'Fluorite', system: 'cubic' });
const amethyst = buildCrystal({
  name: 'Amethyst',
  system: 'trigonal',
  similarCrystals: [{ crystalId: 'fluorite', difference: DIFFERENCE }],
});

it('opens the comparison from a similar crystal on the detail screen', async () => {
  await renderWithCatalogue([amethyst, fluorite], { location: '/crystal/amethyst' });

  fireEvent.press(await screen.findByRole('button', { name: 'Compare side by side' }));

  expect(await screen.findByRole('heading', { name: 'Amethyst or Fluorite?' })).toBeOnTheScreen();
});

it('omits a similar crystal that the catalogue lacks', async () => {
  await renderWithCatalogue([amethyst], { location: '/crystal/amethyst' });
  await screen.findByRole('heading', { name: 'Amethyst' });

  expect(screen.queryByRole('heading', { name: 'Look-alikes' })).not.toBeOnTheScreen();
});

it('says how to tell the two crystals apart', async () => {
  await renderWithCatalogue([amethyst, fluorite], { location: COMPARISON_PATH });

  expect(await screen.findByText(DIFFERENCE)).toBeOnTheScreen();
});

it('shows the value of each crystal for a property that differs', async () => {
  await renderWithCatalogue([amethyst, fluorite], { location: COMPARISON_PATH });

  expect(
    await screen.findByLabelText('Crystal system. Amethyst: Trigonal. Fluorite: Cubic.'),
  ).toBeOnTheScreen();
});

it('opens the entry of the similar crystal', async () => {
  await renderWithCatalogue([amethyst, fluorite], { location: COMPARISON_PATH });

  fireEvent.press(await screen.findByRole('link', { name: 'Read about Fluorite' }));

  expect(await screen.findByRole('heading', { name: 'Fluorite' })).toBeOnTheScreen();
});

it('says that an unknown similar crystal is not in the guide', async () => {
  await renderWithCatalogue([amethyst], { location: COMPARISON_PATH });

  expect(await screen.findByText('We can’t find that crystal')).toBeOnTheScreen();
});
