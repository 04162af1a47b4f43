import type { CareRating, HazardKind, ImitationRisk } from '@/api/generated/endpoints';

export const WATER_LABELS: Record<CareRating, string> = {
  safe: 'Safe to rinse',
  brief: 'Don’t soak',
  avoid: 'Keep dry',
};

export const SUNLIGHT_LABELS: Record<CareRating, string> = {
  safe: 'Safe in sunlight',
  brief: 'Limit sunlight',
  avoid: 'Keep out of the sun',
};

export const IMITATION_LABELS: Record<ImitationRisk, string> = {
  low: 'Rarely imitated',
  medium: 'Sometimes imitated',
  high: 'Often imitated',
};

export const HAZARD_LABELS: Record<HazardKind, string> = {
  antimony: 'Antimony',
  arsenic: 'Arsenic',
  asbestos: 'Asbestos',
  copper: 'Copper',
  lead: 'Lead',
  mercury: 'Mercury',
  nickel: 'Nickel',
  'other-toxic': 'Toxicity',
  radioactive: 'Radioactivity',
  splinters: 'Splinters',
  'sharp-edges': 'Sharp edges',
  'strong-magnet': 'Strong magnet',
};
