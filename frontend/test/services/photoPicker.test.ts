import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { expoPhotoPicker } from '@/services/photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] };

it.each([true, false])('reports a camera permission with granted = %s', async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await expoPhotoPicker.requestCameraPermission()).toBe(granted);
});

it('treats a refused storage permission as a refusal only before Android 10', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(28);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.requestCameraPermission()).toBe(Platform.OS !== 'android');
});

it('limits a library selection to the given count', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await expoPhotoPicker.choosePhotos(4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

it('returns no photo when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});

it.each([
  ['a photo', PICKED_RESULT, ['file:///cache/photo.heic']],
  ['an error', { code: 'ERR_FAILED', message: 'Failed to pick media' }, []],
  ['nothing', null, []],
])('reads a pending result that holds %s', async (_content, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoPicker.getPendingPhotoUris()).toEqual(expectedUris);
});
