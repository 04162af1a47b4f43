import { millisecondsInMinute } from 'date-fns/constants';
import { ensureCurrentChallenge } from '../services/games/challenge.service.ts';
import { runDuePrizeDraws } from '../services/games/prizeDraw.service.ts';
import { ensureCurrentQuizzes } from '../services/games/quizRotation.service.ts';
import type { Job } from './scheduler.ts';

export const gamesJobs: Job[] = [
  { name: 'ensureCurrentQuizzes', intervalMs: millisecondsInMinute, run: ensureCurrentQuizzes },
  { name: 'ensureCurrentChallenge', intervalMs: millisecondsInMinute, run: ensureCurrentChallenge },
  { name: 'runDuePrizeDraws', intervalMs: millisecondsInMinute, run: runDuePrizeDraws },
];
