import { text as readStream } from 'node:stream/consumers';
import promptForText from '@inquirer/input';
import promptForPassword from '@inquirer/password';
import type { z } from 'zod';
import { staffPasswordSchema } from '../validators/staff.validator.ts';

function findIssueMessage(schema: z.ZodType<string>, value: string): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

function parseValue(name: string, value: string, schema: z.ZodType<string>): string {
  const issueMessage = findIssueMessage(schema, value);
  if (issueMessage) throw new Error(`Invalid ${name}: ${issueMessage}.`);
  return schema.parse(value);
}

/** Validates the `value` of the option `--<name>`. In a terminal, it prompts for a missing one. */
export async function readOption(
  name: string,
  value: string | undefined,
  schema: z.ZodType<string>,
): Promise<string> {
  if (value !== undefined) return parseValue(`--${name} "${value}"`, value, schema);
  if (!process.stdin.isTTY) throw new Error(`--${name} is required outside a terminal.`);
  const answer = await promptForText({
    message: `Staff ${name}:`,
    validate: (text) => findIssueMessage(schema, text) ?? true,
  });
  return schema.parse(answer);
}

/** Prompts twice without echo in a terminal, and otherwise reads standard input. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    const input = await readStream(process.stdin);
    return parseValue('password', input.replace(/\r?\n$/, ''), staffPasswordSchema);
  }
  const password = await promptForPassword({
    message: 'Password:',
    validate: (text) => findIssueMessage(staffPasswordSchema, text) ?? true,
  });
  const confirmation = await promptForPassword({ message: 'Password again:' });
  if (confirmation !== password) throw new Error('The two passwords differ. Nothing was changed.');
  return password;
}
