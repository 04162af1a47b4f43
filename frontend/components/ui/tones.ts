import type { ColorToken } from '@/constants/theme';

/** Background and text pairs that meet 4.5:1 contrast in both themes. */
export const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'foregroundMuted' },
  accent: { className: 'bg-accent-surface', color: 'accentForeground' },
  success: { className: 'bg-success-surface', color: 'success' },
  warning: { className: 'bg-warning-surface', color: 'warning' },
  danger: { className: 'bg-danger-surface', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
