import { activitySlice } from '@/store/games/activitySlice';
import { loadGameActivity } from '@/store/games/activityThunks';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [activitySlice] as const;
export const loaders: (() => AppThunk)[] = [loadGameActivity];
export const listeners: ((startListening: StartListening) => void)[] = [];
