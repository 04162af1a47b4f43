import { useState } from 'react';
import { importPhoto } from '@/store/collection/photoThunks';
import { MAX_PHOTO_COUNT } from '@/utils/collection/itemForm';
import { describeStorageError } from '@/utils/storageError';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

type PhotoSource = 'camera' | 'library';

const LAUNCH_ERROR_MESSAGES: Record<PhotoSource, string> = {
  camera: 'We couldn’t open the camera. Try choosing a photo instead.',
  library: 'We couldn’t get those photos from your library. Please try again.',
};

interface PhotoPickerOptions {
  photoCount: number;
  /** Awaited before the picker opens, because Android may then destroy the app. */
  onBeforeOpen: () => Promise<void>;
  onPhotoAdded: (photoId: string) => void;
}

export interface PhotoPickerControls {
  addPhotos: (source: PhotoSource) => Promise<void>;
  /** True from opening the picker until its last photo is stored. */
  isAdding: boolean;
  isPermissionDenied: boolean;
  errorMessage: string | null;
}

export function usePhotoPicker({
  photoCount,
  onBeforeOpen,
  onPhotoAdded,
}: PhotoPickerOptions): PhotoPickerControls {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;

  async function pickPhotoUris(source: PhotoSource): Promise<string[]> {
    await onBeforeOpen();
    if (source === 'library') return photoPicker.choosePhotos(remainingCount);
    const isGranted = await photoPicker.requestCameraPermission();
    setIsPermissionDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : [];
  }

  async function importPhotos(uris: string[]): Promise<void> {
    // The document picker that older Android versions fall back to ignores the selection limit.
    if (uris.length > remainingCount) {
      setErrorMessage(`A piece holds ${MAX_PHOTO_COUNT} photos, so we left the rest out.`);
    }
    for (const uri of uris.slice(0, remainingCount)) {
      try {
        onPhotoAdded(await dispatch(importPhoto(uri)));
      } catch (error) {
        setErrorMessage(
          `We couldn’t add a photo. ${describeStorageError(error, 'It may be damaged, so try another.')}`,
        );
      }
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    setIsAdding(true);
    setIsPermissionDenied(false);
    setErrorMessage(null);
    try {
      await importPhotos(await pickPhotoUris(source));
    } catch (error) {
      setErrorMessage(describeStorageError(error, LAUNCH_ERROR_MESSAGES[source]));
    }
    setIsAdding(false);
  }

  return { addPhotos, isAdding, isPermissionDenied, errorMessage };
}
