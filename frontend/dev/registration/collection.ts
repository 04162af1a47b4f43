import type { FeatureServices } from '@/services/registration/collection';
import { browserPhotoStore } from '../browserPhotoStore';

export function createServices(): Partial<FeatureServices> {
  return { photoStore: browserPhotoStore };
}
