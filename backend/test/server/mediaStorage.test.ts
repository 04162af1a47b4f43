import { describe, expect, it } from 'vitest';
import { InMemoryMediaStorage } from '../../dev/InMemoryMediaStorage.ts';
import { createDiskMediaStorage } from '../../src/services/media/mediaStorage.service.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';

describe.each([
  ['disk storage', () => createDiskMediaStorage(createTemporaryDirectory())],
  ['in-memory storage', () => new InMemoryMediaStorage()],
])('%s', (_name, createStorage) => {
  it('reads back what it wrote', async () => {
    const storage = createStorage();

    await storage.writeFile('public/a.webp', Buffer.from('content'));

    expect(String(await storage.readFile('public/a.webp'))).toBe('content');
  });

  it('returns null for a deleted key', async () => {
    const storage = createStorage();
    await storage.writeFile('a.webp', Buffer.from('content'));

    await storage.deleteFile('a.webp');

    expect(await storage.readFile('a.webp')).toBeNull();
  });
});

it('rejects a key outside the media directory', async () => {
  const storage = createDiskMediaStorage(createTemporaryDirectory());

  await expect(storage.readFile('../fernstone.sqlite')).rejects.toThrow(
    'outside the media directory',
  );
});
