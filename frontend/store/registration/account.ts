import { registerAccountListeners } from '@/store/account/accountListeners';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [] as const;
export const loaders: (() => AppThunk)[] = [];
export const listeners: ((startListening: StartListening) => void)[] = [registerAccountListeners];
