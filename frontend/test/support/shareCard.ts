import { fireEvent, screen, within } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

export const CAPTURED_IMAGE_URI = 'file:///cache/fernstone-card.png';

// The card is hidden from screen readers while it is being captured.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Resets react-native-view-shot's native capture function to succeed, and returns its mock. */
export function mockNativeCapture() {
  // The test renderer gives views no native tag.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  return NativeModules.RNViewShot.captureRef.mockReset().mockResolvedValue(CAPTURED_IMAGE_URI);
}

export const getShareCard = () => screen.getByTestId('share-card', INCLUDE_HIDDEN);
export const queryShareCardParts = (partName) =>
  within(getShareCard()).queryAllByTestId(`share-card-${partName}`, INCLUDE_HIDDEN);

/** Presses Share card and returns the card, which stays mounted until its images are displayed. */
export async function openShareCard() {
  fireEvent.press(await screen.findByRole('button', { name: 'Share card' }));
  return screen.findByTestId('share-card', INCLUDE_HIDDEN);
}

export function displayShareCardImages() {
  const images = [...queryShareCardParts('logo'), ...queryShareCardParts('photo')];
  for (const image of images) fireEvent(image, 'display');
}

export const findShareCardPreview = () => screen.findByLabelText('Preview of your card');
