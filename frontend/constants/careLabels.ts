import type { CareRating, HazardKind, ImitationRisk } from '@/api/generated/endpoints';

export const WATER_LABELS: Record<CareRating, string> = {
  safe: 'Safe',
  brief: 'Don’t soak',
  avoid: 'Keep dry',
};

export const SUNLIGHT_LABELS: Record<CareRating, string> = {
  safe: 'Safe',
  brief: 'Limit',
  avoid: 'Avoid',
};

export const IMITATION_LABELS: Record<ImitationRisk, string> = {
  low: 'Rarely',
  medium: 'Sometimes',
  high: 'Often',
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
