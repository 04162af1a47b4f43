import type { SubmissionResult } from '../forms/submitForm.ts';

export const GAMES_PATH = '/admin/games';

/** `description` is both the audit entry and the flash message. */
export function buildGamesResult(redirectPath: string, description: string): SubmissionResult {
  const audit = { category: 'games', description, targetPath: redirectPath } as const;
  return { redirectPath, message: `${description}.`, audit };
}
