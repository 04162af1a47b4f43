import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer } from '../support/testServer.ts';

async function startServerWithCustomer(overrides) {
  const server = await startTestServer();
  const customer = createCustomer(server.context, overrides);
  return { ...server, client: server.createCustomerClient(customer) };
}

describe('GET /me', () => {
  it('returns the customer without the password hash', async () => {
    const expectedCustomer = {
      id: 'wren',
      email: 'wren@example.com',
      displayName: 'Wren',
      pointsBalance: 120,
      inviteCode: 'ABCD2345',
      birthDate: null,
    };
    const { client } = await startServerWithCustomer(expectedCustomer);

    expect((await client.get('/me')).body).toEqual(expectedCustomer);
  });
});

describe('PATCH /me', () => {
  it('stores the birth date', async () => {
    const { client } = await startServerWithCustomer();

    await client.patch('/me').send({ birthDate: '1992-02-29' });

    expect((await client.get('/me')).body.birthDate).toBe('1992-02-29');
  });

  it('clears the birth date', async () => {
    const { client } = await startServerWithCustomer({ birthDate: '1990-05-17' });

    expect((await client.patch('/me').send({ birthDate: null })).body.birthDate).toBeNull();
  });

  it('leaves other customers unchanged', async () => {
    const { context, client, createCustomerClient } = await startServerWithCustomer();
    const otherClient = createCustomerClient(createCustomer(context));

    await client.patch('/me').send({ birthDate: '1990-05-17' });

    expect((await otherClient.get('/me')).body.birthDate).toBeNull();
  });

  it.each(['2027-01-10', '1899-12-31', '1991-02-29', '17/05/1990', ''])(
    'refuses the birth date %j and keeps the stored one',
    async (birthDate) => {
      const { client } = await startServerWithCustomer({ birthDate: '1990-05-17' });

      await client.patch('/me').send({ birthDate }).expect(400);

      expect((await client.get('/me')).body.birthDate).toBe('1990-05-17');
    },
  );

  it('names a field that it cannot change', async () => {
    const { client } = await startServerWithCustomer();

    const response = await client.patch('/me').send({ birthDate: null, pointsBalance: 9000 });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain('pointsBalance');
  });
});

it.each([
  ['get', '/me'],
  ['patch', '/me'],
  ['delete', '/me/data'],
])('refuses a guest at %s %s', async (method, path) => {
  const { guestClient } = await startTestServer();

  expect((await guestClient[method](path)).status).toBe(401);
});
