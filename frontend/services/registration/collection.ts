export type FeatureServices = object;

export function createServices(): FeatureServices {
  return {};
}
