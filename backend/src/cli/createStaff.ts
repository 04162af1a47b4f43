import { parseArgs } from 'node:util';
import { openDataDirectory } from '../config/context.ts';
import {
  createStaffAccount,
  findStaffByEmail,
  replaceStaffPassword,
} from '../services/staff/staff.service.ts';
import type { StaffContext } from '../services/staff/staffSession.service.ts';
import { hashPassword } from '../utils/password.ts';
import { staffEmailSchema, staffNameSchema } from '../validators/staff.validator.ts';
import { resolveDataDirectory } from './dataDirectory.ts';
import { readOption, readPassword } from './staffPrompts.ts';

const USAGE = `Usage: npm run create:staff -- [--email <email>] [--name <name>] [--reset]
The password is read from a prompt or from standard input, never from an argument.`;

interface Options {
  email?: string;
  name?: string;
  reset?: boolean;
}

function parseOptions(): Options {
  try {
    return parseArgs({
      options: { email: { type: 'string' }, name: { type: 'string' }, reset: { type: 'boolean' } },
    }).values;
  } catch {
    // The parser's own message repeats the argument, which may be a password.
    throw new Error(USAGE);
  }
}

async function createAccount(
  context: StaffContext,
  email: string,
  options: Options,
): Promise<void> {
  if (findStaffByEmail(context, email)) {
    throw new Error(`Staff account ${email} already exists. Pass --reset to replace its password.`);
  }
  const name = await readOption('name', options.name, staffNameSchema);
  await createStaffAccount(context, { email, name, password: await readPassword() });
  console.log(`Created staff account ${email}. Sign in at /admin.`);
}

async function resetPassword(context: StaffContext, email: string): Promise<void> {
  const account = findStaffByEmail(context, email);
  if (!account) throw new Error(`Staff account ${email} does not exist.`);
  replaceStaffPassword(context, account.id, await hashPassword(await readPassword()));
  console.log(`Reset the password of ${email} and revoked its sessions.`);
}

async function runCommand(options: Options): Promise<void> {
  const dataDirectory = resolveDataDirectory();
  console.log(`Data directory: ${dataDirectory}`);
  const email = await readOption('email', options.email, staffEmailSchema);
  const { database } = openDataDirectory(dataDirectory);
  const context = { database, getNow: () => new Date() };
  try {
    await (options.reset ? resetPassword(context, email) : createAccount(context, email, options));
  } finally {
    database.$client.close();
  }
}

try {
  await runCommand(parseOptions());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
