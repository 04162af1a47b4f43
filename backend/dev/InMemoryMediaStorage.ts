import type { MediaStorage } from '../src/services/media/mediaStorage.service.ts';

export class InMemoryMediaStorage implements MediaStorage {
  readonly filesByKey = new Map<string, Buffer>();

  async writeFile(key: string, content: Buffer): Promise<void> {
    this.filesByKey.set(key, content);
  }

  async readFile(key: string): Promise<Buffer | null> {
    return this.filesByKey.get(key) ?? null;
  }

  async deleteFile(key: string): Promise<void> {
    this.filesByKey.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return [...this.filesByKey.keys()];
  }
}
