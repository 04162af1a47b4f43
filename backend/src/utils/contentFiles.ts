import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { CONTENT_DIRECTORY } from '../config/paths.ts';

/** Reads and validates the JSON file at `relativePath` under `content/`. */
export function readContentFile<Content>(
  relativePath: string,
  schema: z.ZodType<Content>,
): Content {
  const json = readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  const result = schema.safeParse(JSON.parse(json));
  if (!result.success) {
    throw new Error(`content/${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
