import type { FeatureServices } from '@/services/registration/live';

export function createServices(): Partial<FeatureServices> {
  return {};
}
