import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;

/** Each URI is in a cache that the system purges. Cancelling resolves to an empty array. */
export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  /** Needs no permission: the system's picker shares only the photos that the user selects. */
  choosePhotos(maxCount: number): Promise<string[]>;
  /** Returns, once, the result of a picker during which Android destroyed the app. */
  getPendingPhotoUris(): Promise<string[]>;
}

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const expoPhotoPicker: PhotoPicker = {
  async requestCameraPermission() {
    if (!(await requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, launchCameraAsync also requires the storage permission.
    const needsStoragePermission =
      Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
    return !needsStoragePermission || (await requestMediaLibraryPermissionsAsync(true)).granted;
  },
  takePhoto: async () => getAssetUris(await launchCameraAsync({ mediaTypes: 'images' })),
  async choosePhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return getAssetUris(result);
  },
  async getPendingPhotoUris() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
};
