import { ensureCurrentChallenge } from '../services/games/challenge.service.ts';
import type { Challenge } from '../validators/challenge.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleGetCurrentChallenge({ context }: ApiRequest): Challenge {
  return ensureCurrentChallenge(context);
}
