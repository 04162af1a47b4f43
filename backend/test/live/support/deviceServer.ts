import { randomUUID } from 'node:crypto';
import { adjustStock } from '../../../src/services/stock/stockAdjustment.service.ts';
import { startTestServer } from '../../support/testServer.ts';

/** Returns the API of one installation. Its requests are a guest's unless given a `client`. */
export function createDeviceClient(guestClient) {
  const path = `/devices/${randomUUID()}`;
  const requestAlerts = (client = guestClient) => client.get(`${path}/notifications`);
  return {
    registerCrystals: (crystalIds, client = guestClient) => client.put(path).send({ crystalIds }),
    requestAlerts,
    fetchAlerts: async (client) => (await requestAlerts(client).expect(200)).body.items,
  };
}

/** Starts a server with a guest's device that subscribes to amethyst. */
export async function startServerWithDevice() {
  const server = await startTestServer();
  const device = createDeviceClient(server.guestClient);
  await device.registerCrystals(['amethyst']).expect(204);
  return { ...server, device };
}

export function changeStock(context, product, ...stockDeltas) {
  for (const stockDelta of stockDeltas) {
    adjustStock(context, { productId: product.id, stockDelta, type: 'websiteAdjustment' });
  }
}
