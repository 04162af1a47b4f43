import express from 'express';
import {
  handleRefreshTokens,
  handleSignIn,
  handleSignOut,
} from '../controllers/auth.controller.ts';
import { createSignInThrottles } from '../middleware/throttle.middleware.ts';
import {
  credentialsSchema,
  refreshTokenBodySchema,
  signInResultSchema,
  tokenPairSchema,
} from '../validators/auth.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    summary: 'Exchanges website credentials for a token pair.',
    access: 'public',
    createMiddleware: () => [express.json(), ...createSignInThrottles()],
    body: credentialsSchema,
    response: signInResultSchema,
    controller: handleSignIn,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshTokens',
    summary: 'Exchanges a refresh token for a new token pair.',
    access: 'public',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
    controller: handleRefreshTokens,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'Revokes the refresh tokens of one sign-in.',
    access: 'public',
    body: refreshTokenBodySchema,
    controller: handleSignOut,
  }),
];
