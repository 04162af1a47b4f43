import { basketEditsSlice } from '@/store/shop/basketEditsSlice';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [basketEditsSlice] as const;
export const loaders: (() => AppThunk)[] = [];
export const listeners: ((startListening: StartListening) => void)[] = [];
