import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';

const ZOOM_HINT = 'Pinch or double-tap to zoom';
const firstPhoto = buildCrystalPhoto({ author: 'Ada', licence: 'CC BY 4.0' });
const secondPhoto = buildCrystalPhoto({
  url: 'http://localhost/media/second.webp',
  author: 'Grace',
  licence: 'CC0',
});

async function renderCarousel() {
  const crystal = buildCrystal({ name: 'Amethyst', photos: [firstPhoto, secondPhoto] });
  const { services } = await renderWithCatalogue([crystal], { location: '/crystal/amethyst' });
  const photoButton = await screen.findByRole('button', { name: 'Amethyst, photo 1 of 2' });
  return { services, photoButton };
}

function failPhotoLoad() {
  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'timeout' } });
}

function getPhotoUrl() {
  return screen.getByTestId('photo-image').props.source[0].uri;
}

function getStatusBarStyles() {
  return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
}

describe('carousel', () => {
  it('opens the photo credits from the credit on the photo', async () => {
    await renderCarousel();

    fireEvent.press(screen.getByRole('link', { name: 'Ada · CC BY 4.0' }));

    expect(await screen.findByRole('heading', { name: 'Photo credits' })).toBeOnTheScreen();
  });

  it('shows the thumbnail when the full photo fails to load', async () => {
    await renderCarousel();

    failPhotoLoad();

    expect(getPhotoUrl()).toBe(firstPhoto.thumbnailUrl);
  });

  it('shows a message when the thumbnail also fails to load', async () => {
    await renderCarousel();

    failPhotoLoad();
    failPhotoLoad();

    expect(screen.getByText('We couldn’t load this photo')).toBeOnTheScreen();
  });

  it('retries the full photo when the connection returns', async () => {
    const { services } = await renderCarousel();
    act(() => services.networkMonitor.setConnected(false));
    failPhotoLoad();

    act(() => services.networkMonitor.setConnected(true));

    await waitFor(() => expect(getPhotoUrl()).toBe(firstPhoto.url));
  });
});

describe('viewer', () => {
  it('opens when a photo is tapped', async () => {
    const { photoButton } = await renderCarousel();

    fireEvent.press(photoButton);

    expect(await screen.findByText(ZOOM_HINT)).toBeOnTheScreen();
  });

  it('closes on the system back button', async () => {
    const { photoButton } = await renderCarousel();
    fireEvent.press(photoButton);

    fireEvent(await screen.findByText(ZOOM_HINT), 'requestClose');

    await waitFor(() => expect(screen.queryByText(ZOOM_HINT)).not.toBeOnTheScreen());
  });

  it('opens again after it was closed on the same photo', async () => {
    const { photoButton } = await renderCarousel();
    fireEvent.press(photoButton);
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    fireEvent.press(photoButton);

    expect(await screen.findByText(ZOOM_HINT)).toBeOnTheScreen();
  });

  it('leaves the carousel on the photo that was last viewed', async () => {
    const { photoButton } = await renderCarousel();
    fireEvent.press(photoButton);
    fireEvent.press(await screen.findByRole('tab', { name: 'Photo 2' }));
    await screen.findByRole('tab', { name: 'Photo 2', selected: true });

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByRole('link', { name: 'Grace · CC0' })).toBeOnTheScreen();
  });
});

describe('status bar in the light theme', () => {
  it('has light text over the photo', async () => {
    await renderCarousel();

    expect(getStatusBarStyles()).toContain('light-content');
  });

  it('has dark text once the photo has scrolled away', async () => {
    const { photoButton } = await renderCarousel();

    fireEvent.scroll(photoButton, { nativeEvent: { contentOffset: { y: 1000 } } });

    await waitFor(() => expect(getStatusBarStyles()).toEqual(['dark-content']));
  });

  it('has dark text on the next screen', async () => {
    await renderCarousel();

    fireEvent.press(screen.getByRole('button', { name: 'Photo credits' }));
    await screen.findByRole('heading', { name: 'Photo credits' });

    expect(getStatusBarStyles()).toEqual(['dark-content']);
  });
});
