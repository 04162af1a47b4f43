import { activitySlice } from '@/store/games/activitySlice';
import { loadGameActivity } from '@/store/games/activityThunks';
import { badgeSlice } from '@/store/games/badgeSlice';
import { loadEarnedBadges } from '@/store/games/badgeThunks';
import { registerGamesListeners } from '@/store/games/gamesListeners';
import { journalSlice } from '@/store/games/journalSlice';
import { loadJournal } from '@/store/games/journalThunks';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [activitySlice, journalSlice, badgeSlice] as const;
export const loaders: (() => AppThunk)[] = [loadGameActivity, loadJournal, loadEarnedBadges];
export const listeners: ((startListening: StartListening) => void)[] = [registerGamesListeners];
