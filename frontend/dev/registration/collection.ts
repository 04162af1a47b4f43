import type { FeatureServices } from '@/services/registration/collection';

export function createServices(): Partial<FeatureServices> {
  return {};
}
