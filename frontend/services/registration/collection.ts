import { expoPhotoPicker, type PhotoPicker } from '../photoPicker';
import { expoPhotoStore, type PhotoStore } from '../photoStore';

export interface FeatureServices {
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
}

export function createServices(): FeatureServices {
  return { photoPicker: expoPhotoPicker, photoStore: expoPhotoStore };
}
