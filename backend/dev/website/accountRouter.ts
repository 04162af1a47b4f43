import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import { hashPassword, verifyPassword } from '../../src/utils/password.ts';
import { emailSchema } from '../../src/validators/customer.validator.ts';
import type { AccountStore } from './AccountStore.ts';
import { sendWebhook, type BackendSettings } from './backendClient.ts';
import { createFormRouter, FieldError, type MessagePage } from './formRouter.ts';

const credentialsSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email like name@example.com')).pipe(emailSchema),
  password: z.string().min(1, 'Enter your password'),
});
type Credentials = z.infer<typeof credentialsSchema>;

const passwordResetSchema = credentialsSchema.extend({
  password: z.string().min(8, 'Use at least 8 characters').max(64, 'Use 64 characters or fewer'),
});

const registrationSchema = passwordResetSchema.extend({
  displayName: z.string().trim().min(1, 'Enter your name').max(40, 'Use 40 characters or fewer'),
});
type Registration = z.infer<typeof registrationSchema>;

interface AccountDependencies {
  backend: BackendSettings;
  accountStore: AccountStore;
}

async function registerAccount(
  { backend, accountStore }: AccountDependencies,
  { email, displayName, password }: Registration,
): Promise<MessagePage> {
  const passwordHash = await hashPassword(password);
  if (accountStore.findAccount(email)) {
    throw new FieldError('email', 'This email already has an account');
  }
  const account = { id: randomUUID(), email, displayName, passwordHash };
  accountStore.saveAccount(account);
  await sendWebhook(backend, { type: 'customer.upserted', data: account });
  return {
    title: `Welcome, ${displayName}`,
    message: `Your account is ready. Go back to the app and sign in as ${email}.`,
  };
}

async function resetPassword(
  { backend, accountStore }: AccountDependencies,
  { email, password }: Credentials,
): Promise<MessagePage> {
  const storedAccount = accountStore.findAccount(email);
  if (!storedAccount) throw new FieldError('email', 'No account has this email');
  const account = { ...storedAccount, passwordHash: await hashPassword(password) };
  accountStore.saveAccount(account);
  await sendWebhook(backend, { type: 'customer.upserted', data: account });
  return {
    title: 'Password changed',
    message: 'Go back to the app and sign in with your new password.',
  };
}

async function deleteAccount(
  { backend, accountStore }: AccountDependencies,
  { email, password }: Credentials,
): Promise<MessagePage> {
  const account = accountStore.findAccount(email);
  if (!account || !(await verifyPassword(password, account.passwordHash))) {
    throw new FieldError('password', 'That email and password don’t match');
  }
  accountStore.deleteAccount(account.id);
  await sendWebhook(backend, { type: 'customer.deleted', data: { id: account.id } });
  return {
    title: 'Account deleted',
    message: 'We’re sorry to see you go. The collection on your phone is still yours to keep.',
  };
}

export function createAccountRouter(dependencies: AccountDependencies): Router {
  return Router().use(
    createFormRouter('register', registrationSchema, (values) =>
      registerAccount(dependencies, values),
    ),
    createFormRouter('reset-password', passwordResetSchema, (values) =>
      resetPassword(dependencies, values),
    ),
    createFormRouter('delete-account', credentialsSchema, (values) =>
      deleteAccount(dependencies, values),
    ),
  );
}
