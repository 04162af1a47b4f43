import { createCustomer } from '../../support/customerFactory.ts';
import { adjustPoints } from '../../support/orderFactory.ts';
import { startTestServer } from '../../support/testServer.ts';

/** Returns a new customer with the requests they can send. Each request has a fresh access token. */
function createApiCustomer(server, { pointsBalance = 0, ...overrides }) {
  const customer = createCustomer(server.context, overrides);
  adjustPoints(server.context, customer, pointsBalance);
  const sendRequest = (method, path, body) =>
    server.createCustomerClient(customer)[method](path).send(body);
  const getBody = async (path) => (await sendRequest('get', path).expect(200)).body;
  return {
    id: customer.id,
    sendRequest,
    getBody,
    getBasket: () => getBody('/basket'),
    getOrder: (orderId) => getBody(`/orders/${orderId}`),
    listPrizes: async () => (await getBody('/prizes')).items,
    addLine: (product, qty = 1) =>
      sendRequest('post', '/basket/lines', { productId: product.id, qty }),
    setLineQty: (line, qty) => sendRequest('patch', `/basket/lines/${line.id}`, { qty }),
    removeLine: (line) => sendRequest('delete', `/basket/lines/${line.id}`),
    redeemPoints: (pointsToRedeem) => sendRequest('post', '/basket/points', { pointsToRedeem }),
    addPrize: (prize) => sendRequest('post', `/basket/prizes/${prize.id}`),
    redeemCode: (code) => sendRequest('post', '/live/codes', { code }),
    startCheckout: (body) => sendRequest('post', '/checkout', body),
    /** Checks out and resolves to the order id. */
    placeOrder: async () => (await sendRequest('post', '/checkout').expect(200)).body.orderId,
  };
}

export async function startShopServer(customerOverrides = {}) {
  const server = await startTestServer();
  return {
    ...server,
    customer: createApiCustomer(server, customerOverrides),
    createOtherCustomer: (overrides = {}) => createApiCustomer(server, overrides),
  };
}
