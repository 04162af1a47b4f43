import type { Crystal } from '@/api/generated/endpoints';

export type IllustratedCrystal = Pick<Crystal, 'id' | 'habit' | 'lustre' | 'illustrationColours'>;
