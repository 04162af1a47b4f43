import { spawnSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/config/database.ts';
import { BACKEND_DIRECTORY, getDatabasePath } from '../../src/config/paths.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext } from '../support/testServer.ts';
import { AdminBrowser } from './support/AdminBrowser.ts';
import { startAdminServer } from './support/adminServer.ts';

const PASSWORD = 'rutilated-quartz-needle';
const NEW_ACCOUNT_OPTIONS = ['--email', 'Ash@Example.com', '--name', 'Ash'];

/** `runCommand` runs create:staff on the database of the running server. */
async function startServerOnDisk() {
  const dataDirectory = createTemporaryDirectory();
  const database = openDatabase(getDatabasePath(dataDirectory));
  onTestFinished(() => {
    database.$client.close();
  });
  const runCommand = (options, input) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'src/cli/createStaff.ts', ...options], {
      cwd: BACKEND_DIRECTORY,
      env: { DATA_DIRECTORY: dataDirectory },
      encoding: 'utf8',
      input,
    });
  return { ...(await startAdminServer(createTestContext({ database }))), runCommand };
}

describe('create:staff', () => {
  it('creates an account with the password from standard input', async () => {
    const { runCommand, origin } = await startServerOnDisk();

    runCommand(NEW_ACCOUNT_OPTIONS, `${PASSWORD}\n`);

    const credentials = { email: 'ash@example.com', password: PASSWORD };
    expect((await new AdminBrowser(origin).signIn(credentials)).heading).toBe('Home');
  });

  it('refuses a password argument without repeating it', async () => {
    const { runCommand } = await startServerOnDisk();

    const { status, stderr } = runCommand([...NEW_ACCOUNT_OPTIONS, PASSWORD]);

    expect(status).toBe(1);
    expect(stderr).toContain('never from an argument');
    expect(stderr).not.toContain(PASSWORD);
  });

  it('refuses a short password', async () => {
    const { runCommand } = await startServerOnDisk();

    expect(runCommand(NEW_ACCOUNT_OPTIONS, 'short').stderr).toContain('at least 12 characters');
  });

  it('does not overwrite an existing account', async () => {
    const { runCommand, staff } = await startServerOnDisk();

    const { status, stderr } = runCommand(['--email', staff.email, '--name', 'Ash'], PASSWORD);

    expect(status).toBe(1);
    expect(stderr).toContain('already exists');
  });

  it('resets a password and revokes the account’s sessions', async () => {
    const { runCommand, browser, staff } = await startServerOnDisk();

    runCommand(['--email', staff.email, '--reset'], PASSWORD);

    expect((await browser.open('/admin')).heading).toBe('Sign in');
    expect((await browser.signIn({ ...staff, password: PASSWORD })).heading).toBe('Home');
  });
});
