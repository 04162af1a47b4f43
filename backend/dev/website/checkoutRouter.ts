import { Router } from 'express';
import type { WebsiteCheckout } from '../../src/validators/website.validator.ts';
import { fetchCheckout, sendWebhook, type BackendSettings } from './backendClient.ts';
import { calculateDeliveryFee, calculateEarnedPoints } from './pricing.ts';

interface CompletedCheckout {
  view: 'checkout-paid' | 'checkout-cancelled';
  checkout: WebsiteCheckout;
}

function getViewVariables(checkout: WebsiteCheckout): object {
  const { subtotalMinor, totalMinor } = checkout.order;
  const deliveryFeeMinor = calculateDeliveryFee(subtotalMinor);
  return {
    ...checkout,
    deliveryFeeMinor,
    chargeMinor: totalMinor + deliveryFeeMinor,
    earnedPoints: calculateEarnedPoints(totalMinor),
  };
}

async function reportPayment(
  backend: BackendSettings,
  { order, customer }: WebsiteCheckout,
): Promise<void> {
  const adjustment = {
    customerId: customer.id,
    pointsDelta: calculateEarnedPoints(order.totalMinor),
    reason: `Earned on order ${order.number}`,
  };
  await sendWebhook(backend, { type: 'order.paid', data: { orderId: order.id } });
  await sendWebhook(backend, { type: 'points.adjusted', data: adjustment }, `points-${order.id}`);
}

export function createCheckoutRouter(backend: BackendSettings): Router {
  // The backend exchanges a token only while its order is pending.
  const completedCheckoutsByToken = new Map<string, CompletedCheckout>();
  const router = Router();

  router.get('/checkout/:token', async ({ params: { token } }, response) => {
    const { view, checkout } = completedCheckoutsByToken.get(token) ?? {
      view: 'checkout',
      checkout: await fetchCheckout(backend, token),
    };
    if (checkout) return response.render(view, { token, ...getViewVariables(checkout) });
    response.status(404).render('message', {
      icon: 'clock',
      title: 'This checkout has closed',
      message:
        'It was paid, cancelled or left for over 30 minutes. The app shows your orders and basket as they are now.',
    });
  });

  router.post('/checkout/:token/pay', async ({ params: { token } }, response) => {
    const checkout = await fetchCheckout(backend, token);
    if (checkout) {
      await reportPayment(backend, checkout);
      completedCheckoutsByToken.set(token, { view: 'checkout-paid', checkout });
    }
    response.redirect(303, `/checkout/${token}`);
  });

  router.post('/checkout/:token/cancel', async ({ params: { token } }, response) => {
    const checkout = await fetchCheckout(backend, token);
    if (checkout) {
      await sendWebhook(backend, { type: 'order.cancelled', data: { orderId: checkout.order.id } });
      completedCheckoutsByToken.set(token, { view: 'checkout-cancelled', checkout });
    }
    response.redirect(303, `/checkout/${token}`);
  });

  return router;
}
