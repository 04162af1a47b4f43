import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../backend/content/crystals');

/** Returns every guide entry that the backend ships, without photos. */
export function readLaunchCrystals() {
  return readdirSync(CONTENT_DIRECTORY).map((fileName) => ({
    ...JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8')),
    photos: [],
  }));
}
