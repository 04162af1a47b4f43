import type { FeatureServices } from '@/services/registration/shop';

export function createServices(): Partial<FeatureServices> {
  return {};
}
