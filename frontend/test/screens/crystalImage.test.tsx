import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { RadialGradient } from 'react-native-svg';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { buildCrystal, buildCrystalPhoto } from '../support/crystalFactory';

const photo = buildCrystalPhoto();
const photographedCrystal = buildCrystal({ photos: [photo] });

const queryPhoto = () => screen.queryByTestId('crystal-photo', { includeHiddenElements: true });
const queryIllustration = () =>
  screen.queryByTestId('crystal-illustration', { includeHiddenElements: true });
const failPhotoLoad = () =>
  fireEvent(queryPhoto(), 'error', { nativeEvent: { error: 'HTTP 404' } });

describe('CrystalImage', () => {
  it.each([
    ['thumbnail', photo.thumbnailUrl],
    ['full', photo.url],
  ])('loads the %s size of the first photo', (size, expectedUrl) => {
    render(<CrystalImage crystal={photographedCrystal} size={size} />);

    expect(queryPhoto()).toHaveProp('source', [{ uri: expectedUrl }]);
  });

  it('shows the illustration when there is no photo', () => {
    render(<CrystalImage crystal={buildCrystal()} size="thumbnail" />);

    expect(queryIllustration()).toBeOnTheScreen();
  });

  it('shows the illustration when the photo fails to load', () => {
    render(<CrystalImage crystal={photographedCrystal} size="thumbnail" />);

    failPhotoLoad();

    expect(queryIllustration()).toBeOnTheScreen();
  });

  it('shows the thumbnail when the full photo fails to load', () => {
    render(<CrystalImage crystal={photographedCrystal} size="full" />);

    failPhotoLoad();

    expect(queryPhoto()).toHaveProp('source', [{ uri: photo.thumbnailUrl }]);
  });

  it('loads the next photo when a row with a failed photo is recycled', () => {
    const nextPhoto = buildCrystalPhoto({ thumbnailUrl: 'http://localhost/media/citrine.webp' });
    render(<CrystalImage crystal={photographedCrystal} size="thumbnail" />);
    failPhotoLoad();

    screen.rerender(
      <CrystalImage
        crystal={buildCrystal({ name: 'Citrine', photos: [nextPhoto] })}
        size="thumbnail"
      />,
    );

    expect(queryPhoto()).toHaveProp('source', [{ uri: nextPhoto.thumbnailUrl }]);
  });

  it('is hidden from screen readers', () => {
    render(<CrystalImage crystal={photographedCrystal} size="thumbnail" />);

    expect(isHiddenFromAccessibility(queryPhoto())).toBe(true);
  });

  it('gives two illustrations of one crystal distinct gradient ids', () => {
    const image = <CrystalImage crystal={buildCrystal()} size="thumbnail" />;
    render(
      <>
        {image}
        {image}
      </>,
    );

    const gradientIds = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);

    expect(new Set(gradientIds).size).toBe(gradientIds.length);
  });
});
