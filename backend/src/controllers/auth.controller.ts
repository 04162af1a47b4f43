import { rotateTokens, signIn, signOut } from '../services/account/auth.service.ts';
import type {
  Credentials,
  RefreshTokenBody,
  SignInResult,
  TokenPair,
} from '../validators/auth.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleSignIn({
  context,
  body,
}: ApiRequest<{ body: Credentials }>): Promise<SignInResult> {
  return signIn(context, body);
}

export function handleRefreshTokens({
  context,
  body,
}: ApiRequest<{ body: RefreshTokenBody }>): TokenPair {
  return rotateTokens(context, body.refreshToken);
}

export function handleSignOut({ context, body }: ApiRequest<{ body: RefreshTokenBody }>): void {
  signOut(context, body.refreshToken);
}
