import path from 'node:path';
import { expect, it } from 'vitest';
import { openDatabase, runTransaction } from '../../src/config/database.ts';
import { customers } from '../../src/models/customer.model.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext } from '../support/testServer.ts';

const SYNCHRONOUS_FULL = 2;

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', SYNCHRONOUS_FULL],
  ['foreign_keys', 1],
])('opens the database with %s = %s', (pragma, expectedValue) => {
  const database = openDatabase(path.join(createTemporaryDirectory(), 'test.sqlite'));

  expect(database.$client.pragma(pragma, { simple: true })).toBe(expectedValue);
});

it('rolls a transaction back when its task throws', () => {
  const context = createTestContext();

  expect(() =>
    runTransaction(context.database, () => {
      createCustomer(context);
      throw new Error('task failed');
    }),
  ).toThrow('task failed');

  expect(context.database.select().from(customers).all()).toEqual([]);
});
