import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { PixelRatio, Platform, useColorScheme } from 'react-native';
import { CrystalShareCard } from '@/components/games/share/CrystalShareCard';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { PHOTO_LOAD_TIMEOUT_MS } from '@/hooks/useShareCardPhotos';
import { registerCleanup } from '@/test/support/cleanup';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';
import { renderComponent } from '@/test/support/renderComponent';
import {
  CAPTURED_IMAGE_URI,
  displayShareCardImages,
  findShareCardPreview,
  getShareCard,
  mockNativeCapture,
  openShareCard,
  queryShareCardParts,
} from '@/test/support/shareCard';

const photo = buildCrystalPhoto({ author: 'Ada Lens', licence: 'CC BY 4.0' });
const amethyst = buildCrystal({ name: 'Amethyst', photos: [photo] });

const buildCrystalCard = (props) => (
  <CrystalShareCard crystal={amethyst} overline="Today’s card" caption="For calm." {...props} />
);
const buildResultCard = (props) => (
  <ResultShareCard overline="Quiz" figure="9 / 10" caption="Can you beat it?" {...props} />
);

async function openCard(card) {
  const services = await renderComponent(<ShareCardButton>{card}</ShareCardButton>);
  await openShareCard();
  return services;
}

function failPhotoLoad() {
  fireEvent(queryShareCardParts('photo')[0], 'error', { nativeEvent: { error: 'HTTP 404' } });
}

async function pressShare() {
  displayShareCardImages();
  await findShareCardPreview();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Share' }));
}

let nativeCapture;
beforeEach(() => {
  nativeCapture = mockNativeCapture();
});
afterEach(() => jest.useRealTimers());

describe('capture', () => {
  it('waits for the photo to be displayed', async () => {
    await openCard(buildCrystalCard());

    fireEvent(queryShareCardParts('logo')[0], 'display');
    expect(nativeCapture).not.toHaveBeenCalled();
    fireEvent(queryShareCardParts('photo')[0], 'display');

    await findShareCardPreview();
    expect(nativeCapture).toHaveBeenCalledTimes(1);
  });

  it('exempts the card from view flattening', async () => {
    await openCard(buildResultCard());

    expect(getShareCard()).toHaveProp('collapsable', false);
  });

  it.each([2, 2.625, 3])(
    'produces 1080 × 1350 pixels at a pixel ratio of %d',
    async (pixelRatio) => {
      const pixelRatioSpy = jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
      registerCleanup(() => pixelRatioSpy.mockRestore());
      await openCard(buildResultCard());
      expect(getShareCard()).toHaveStyle({ width: 1080 / pixelRatio, height: 1350 / pixelRatio });

      displayShareCardImages();
      await findShareCardPreview();

      const [, { width, height }] = nativeCapture.mock.lastCall;
      const pixelsPerUnit = Platform.OS === 'ios' ? pixelRatio : 1;
      expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([
        expect.closeTo(1080),
        expect.closeTo(1350),
      ]);
    },
  );

  it('can be retried after a failure', async () => {
    nativeCapture.mockRejectedValueOnce(new Error('ENOSPC'));
    await openCard(buildResultCard());
    displayShareCardImages();

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    displayShareCardImages();

    expect(await findShareCardPreview()).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('is disabled until the image exists', async () => {
    await openCard(buildResultCard());

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('passes the captured image to the share sheet', async () => {
    const { fileSharer } = await openCard(buildResultCard());

    await pressShare();

    expect(fileSharer.sharePngImage).toHaveBeenCalledWith(CAPTURED_IMAGE_URI);
  });

  it('reports a share sheet that fails to open', async () => {
    const { fileSharer } = await openCard(buildResultCard());
    fileSharer.sharePngImage.mockRejectedValue(new Error('No activity'));

    await pressShare();

    expect(await screen.findByText(/We couldn’t share your card/)).toBeOnTheScreen();
  });
});

describe('crystal card', () => {
  it('credits every photo', async () => {
    const citrinePhoto = buildCrystalPhoto({
      url: 'http://localhost/c.webp',
      author: 'Bo Shutter',
      licence: 'CC0',
    });
    const citrine = buildCrystal({ name: 'Citrine', photos: [citrinePhoto] });

    await openCard(buildCrystalCard({ sideCrystals: [citrine] }));

    expect(getShareCard()).toHaveTextContent(/Amethyst photo \(cropped\): Ada Lens · CC BY 4.0/);
    expect(getShareCard()).toHaveTextContent(/Citrine photo \(cropped\): Bo Shutter · CC0/);
  });

  it('uses the thumbnail when the full photo fails', async () => {
    await openCard(buildCrystalCard());

    failPhotoLoad();

    expect(queryShareCardParts('photo')[0]).toHaveProp('source', [{ uri: photo.thumbnailUrl }]);
  });

  it('replaces the photo and its credit with an illustration when both sizes fail', async () => {
    await openCard(buildCrystalCard());

    failPhotoLoad();
    failPhotoLoad();

    expect(queryShareCardParts('illustration')).toHaveLength(1);
    expect(getShareCard()).not.toHaveTextContent(/Ada Lens/);
  });

  it('uses the illustration when both sizes time out', async () => {
    await renderComponent(<ShareCardButton>{buildCrystalCard()}</ShareCardButton>);
    jest.useFakeTimers();
    await openShareCard();

    act(() => jest.advanceTimersByTime(PHOTO_LOAD_TIMEOUT_MS));
    act(() => jest.advanceTimersByTime(PHOTO_LOAD_TIMEOUT_MS));

    expect(queryShareCardParts('illustration')).toHaveLength(1);
  });
});

describe('appearance', () => {
  it.each([
    ['a crystal card', buildCrystalCard()],
    ['a result card with folklore', buildResultCard({ hasFolklore: true })],
  ])('prints the disclaimer on %s', async (_name, card) => {
    await openCard(card);

    expect(getShareCard()).toHaveTextContent(FOLKLORE_DISCLAIMER, { exact: false });
  });

  it('prints only the Fernstone name and its own text on a result card', async () => {
    await openCard(buildResultCard());

    expect(getShareCard()).toHaveTextContent(
      ['Fernstone', 'Quiz', '9 / 10', 'Can you beat it?'].join(''),
    );
  });

  it('ignores the system text size', async () => {
    await openCard(buildCrystalCard());

    const texts = within(getShareCard()).getAllByText(/./, { includeHiddenElements: true });

    for (const text of texts) expect(text).toHaveProp('allowFontScaling', false);
  });

  it('renders identically in both themes', async () => {
    const props = { crystal: buildCrystal({ photos: [] }) };
    await renderComponent(buildCrystalCard(props));
    const lightTree = JSON.stringify(screen.toJSON());

    jest.mocked(useColorScheme).mockReturnValue('dark');
    registerCleanup(() => jest.mocked(useColorScheme).mockReturnValue('light'));
    screen.rerender(buildCrystalCard(props));

    expect(JSON.stringify(screen.toJSON())).toBe(lightTree);
  });
});
