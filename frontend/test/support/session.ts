import { createDatabase } from '@/database/Database';
import { insertInstallationId } from '@/database/installationRepository';
import { generateUuid } from '@/services/uuid';

export function buildCustomer(overrides = {}) {
  return {
    id: 'rowan',
    email: 'rowan@example.com',
    displayName: 'Rowan',
    pointsBalance: 0,
    inviteCode: 'ABCD2345',
    birthDate: null,
    ...overrides,
  };
}

export function buildSignInResponse(customer = buildCustomer()) {
  return { accessToken: `access-${customer.id}`, refreshToken: `refresh-${customer.id}`, customer };
}

/** Makes the device start signed in. Returns `services`. */
export async function storeSession(services, customerId = 'rowan') {
  const { accessToken, refreshToken } = buildSignInResponse({ id: customerId });
  await createDatabase(services.openSqlConnection).runTransaction((transaction) =>
    insertInstallationId(transaction, generateUuid()),
  );
  await services.tokenStore.writeSession({
    id: generateUuid(),
    customerId,
    accessToken,
    refreshToken,
  });
  return services;
}
