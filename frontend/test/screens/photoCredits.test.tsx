import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';

const crystals = [
  buildCrystal({ name: 'Agate', photos: [buildCrystalPhoto({ author: 'Ada' })] }),
  buildCrystal({ name: 'Beryl', photos: [buildCrystalPhoto({ author: 'Grace' })] }),
];

function renderCredits(photos) {
  return renderWithCatalogue([buildCrystal({ photos })], { location: '/photo-credits' });
}

it('lists the authors of every crystal’s photos', async () => {
  await renderWithCatalogue(crystals, { location: '/photo-credits' });

  expect(await screen.findByText('Ada')).toBeOnTheScreen();
  expect(await screen.findByText('Grace')).toBeOnTheScreen();
});

it('lists only the photos of the requested crystal', async () => {
  await renderWithCatalogue(crystals, { location: '/photo-credits?crystalId=beryl' });
  await screen.findByText('Grace');

  expect(screen.queryByText('Ada')).not.toBeOnTheScreen();
});

it('states that the titled photo was modified', async () => {
  await renderCredits([buildCrystalPhoto({ title: 'Amethyst geode' })]);

  expect(await screen.findByText('“Amethyst geode”, cropped or resized')).toBeOnTheScreen();
});

it.each([
  ['Source of Geode', 'https://example.com/geode'],
  ['CC BY 4.0 licence', 'https://creativecommons.org/licenses/by/4.0/'],
])('opens the link "%s" in the browser', async (name, expectedUrl) => {
  const { services } = await renderCredits([
    buildCrystalPhoto({
      title: 'Geode',
      licence: 'CC BY 4.0',
      sourceUrl: 'https://example.com/geode',
    }),
  ]);

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(services.linkOpener.openWebPage).toHaveBeenCalledWith(expectedUrl);
});

it('shows a toast when the browser cannot open', async () => {
  const { services } = await renderCredits([buildCrystalPhoto({ licence: 'CC0' })]);
  services.linkOpener.openWebPage.mockRejectedValue(new Error('No matching browser activity'));

  fireEvent.press(await screen.findByRole('link', { name: 'CC0 licence' }));

  expect(await screen.findByText('We couldn’t open that page.')).toBeOnTheScreen();
});

it('has no links for a public domain photo without a source', async () => {
  await renderCredits([buildCrystalPhoto({ licence: 'Public domain', sourceUrl: null })]);
  await screen.findByText('Public domain');

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('renders only the rows near the viewport', async () => {
  await renderCredits(Array.from({ length: 500 }, () => buildCrystalPhoto({ author: 'Ada' })));

  const rows = await screen.findAllByText('Ada');

  expect(rows.length).toBeLessThan(30);
});

it('shows an empty state when there are no photos', async () => {
  await renderCredits([]);

  expect(await screen.findByText('No photographs yet')).toBeOnTheScreen();
});
