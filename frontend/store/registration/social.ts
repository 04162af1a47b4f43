// A cached query gets only the tags that its endpoint has when it is loaded.
import '@/api/friendsApi';
import { registerQuizListeners } from '@/store/quiz/quizListeners';
import { loadSubmissions } from '@/store/quiz/storageThunks';
import { submissionSlice } from '@/store/quiz/submissionSlice';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [submissionSlice] as const;
export const loaders: (() => AppThunk)[] = [loadSubmissions];
export const listeners: ((startListening: StartListening) => void)[] = [registerQuizListeners];
