import { millisecondsInMinute } from 'date-fns/constants';
import { ensureCurrentChallenge } from '../services/challenge.service.ts';
import { runDuePrizeDraws } from '../services/prizeDraw.service.ts';
import { ensureCurrentQuizzes } from '../services/quizRotation.service.ts';
import type { Job } from './scheduler.ts';

export const gamesJobs: Job[] = [
  { name: 'ensureCurrentQuizzes', intervalMs: millisecondsInMinute, run: ensureCurrentQuizzes },
  { name: 'ensureCurrentChallenge', intervalMs: millisecondsInMinute, run: ensureCurrentChallenge },
  { name: 'runDuePrizeDraws', intervalMs: millisecondsInMinute, run: runDuePrizeDraws },
];
