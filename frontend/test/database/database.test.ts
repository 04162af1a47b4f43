import { createDatabase } from '@/database/Database';
import { migrateDatabase } from '@/database/migrateDatabase';
import { readSettings, writeSettings } from '@/database/settingsRepository';
import { createSqlConnection } from '@/test/support/sqlConnection';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";
const ADD_TITLE = 'ALTER TABLE notes ADD COLUMN title TEXT';

it('applies only new migrations and keeps existing rows', async () => {
  const connection = await createSqlConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);

  await migrateDatabase(connection, [CREATE_NOTES, ADD_TITLE]);

  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([
    { body: 'first', title: null },
  ]);
});

it('leaves the schema unchanged when a migration fails', async () => {
  const connection = await createSqlConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);

  await expect(
    migrateDatabase(connection, [CREATE_NOTES, ADD_TITLE, 'INVALID SQL']),
  ).rejects.toThrow();

  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'first' }]);
});

it('refuses a database from a newer release', async () => {
  const connection = await createSqlConnection();
  await migrateDatabase(connection, [CREATE_NOTES, ADD_TITLE]);

  await expect(migrateDatabase(connection, [CREATE_NOTES])).rejects.toThrow(
    'schemaVersion 2 exceeds supported version 1',
  );
});

it('keeps a concurrent write when another transaction rolls back', async () => {
  const database = createDatabase(createSqlConnection);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await writeSettings(transaction, { liveReminders: true });
      throw new Error('task failed');
    }),
    database.runTransaction((transaction) =>
      writeSettings(transaction, { fullMoonReminder: true }),
    ),
  ]);

  expect(await database.runTransaction(readSettings)).toEqual({ fullMoonReminder: true });
});
