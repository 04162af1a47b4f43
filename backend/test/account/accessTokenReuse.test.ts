import { addMinutes } from 'date-fns/addMinutes';
import { expect, it } from 'vitest';
import {
  createAccessToken,
  verifyAccessToken,
} from '../../src/services/account/accessToken.service.ts';
import { deleteCustomer } from '../../src/services/website/websiteCustomer.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createTestContext, TEST_START_TIME } from '../support/testServer.ts';

function createUsedToken() {
  const context = createTestContext();
  const customerId = createCustomer(context).id;
  const accessToken = createAccessToken(context, customerId);
  verifyAccessToken(context, accessToken);
  return { context, customerId, accessToken };
}

it('accepts a used token again', () => {
  const { context, customerId, accessToken } = createUsedToken();

  expect(verifyAccessToken(context, accessToken)).toBe(customerId);
});

it('refuses a used token after 15 minutes', () => {
  const { context, accessToken } = createUsedToken();

  context.setNow(addMinutes(TEST_START_TIME, 15));

  expect(verifyAccessToken(context, accessToken)).toBeNull();
});

it('refuses a used token once its customer is deleted', () => {
  const { context, customerId, accessToken } = createUsedToken();

  deleteCustomer(context, customerId);

  expect(verifyAccessToken(context, accessToken)).toBeNull();
});

it('refuses a used token whose signature is changed', () => {
  const { context, accessToken } = createUsedToken();

  expect(verifyAccessToken(context, `${accessToken}x`)).toBeNull();
});
