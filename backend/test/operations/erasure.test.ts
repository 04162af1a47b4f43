import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { buildItem } from '../backup/support/backupFactory.ts';
import { startBackupServer } from '../backup/support/backupServer.ts';
import { createDiskContext } from '../support/serverProcess.ts';

it('leaves no erased text in the database file', async () => {
  const { context, client } = await startBackupServer(createDiskContext());
  const notes = 'From the Bakewell fair';
  await client.sendChanges({ items: [buildItem({ notes })] }).expect(200);

  await client.createAgent().delete('/me/data').expect(204);

  context.database.$client.close();
  expect(readFileSync(context.database.$client.name).includes(notes)).toBe(false);
});
