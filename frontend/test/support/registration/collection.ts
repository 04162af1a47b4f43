import { InMemoryPhotoStore } from '../InMemoryPhotoStore';

export function createServices() {
  return {
    photoStore: new InMemoryPhotoStore(),
    photoPicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => []),
      choosePhotos: jest.fn(async () => []),
      getPendingPhotoUris: jest.fn(async () => []),
    },
  };
}
