import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Stores files by key. A key is a server-generated relative path such as `public/ab12.webp`. */
export interface MediaStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  deleteFile(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = path.resolve(mediaDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`key "${key}" resolves outside the media directory`);
    }
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFileAtomic(filePath, content);
    },
    async readFile(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteFile(key) {
      await rm(resolveKey(key), { force: true });
    },
    async listKeys() {
      if (!existsSync(rootDirectory)) return [];
      const entries = await readdir(rootDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
        .map((relativePath) => relativePath.replaceAll(path.sep, '/'));
    },
  };
}
