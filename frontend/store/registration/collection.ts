import { collectionSlice } from '@/store/collection/collectionSlice';
import { wishlistSlice } from '@/store/collection/wishlistSlice';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [collectionSlice, wishlistSlice] as const;
export const loaders: (() => AppThunk)[] = [];
export const listeners: ((startListening: StartListening) => void)[] = [];
