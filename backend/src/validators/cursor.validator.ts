import { z } from 'zod';

const TIMESTAMP_LENGTH = 24;
const CURSOR_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z_.{1,100}$/s;

/** The sort key of the last row of the previous page. */
export interface Cursor {
  cursorTimestamp: string;
  cursorId: string;
}

export function formatCursor(timestamp: string, id: string | number): string {
  return Buffer.from(`${timestamp}_${id}`).toString('base64url');
}

const cursorSchema = z.string().transform((cursor, refinement): Cursor => {
  const sortKey = Buffer.from(cursor, 'base64url').toString();
  if (!CURSOR_PATTERN.test(sortKey)) {
    refinement.addIssue('Invalid input: expected the nextCursor of a previous page');
  }
  return {
    cursorTimestamp: sortKey.slice(0, TIMESTAMP_LENGTH),
    cursorId: sortKey.slice(TIMESTAMP_LENGTH + 1),
  };
});

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;
