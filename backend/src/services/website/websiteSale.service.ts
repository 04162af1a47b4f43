import type { AppContext } from '../../config/context.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type {
  WebsiteCheckout,
  WebsiteReservation,
  WebsiteReservationRequest,
} from '../../validators/website.validator.ts';
import { findCheckoutByToken } from '../basket/checkout.service.ts';
import { findProduct } from '../products/product.service.ts';
import { releaseExpiredReservations } from '../stock/reservationRelease.service.ts';
import { getAvailableStock } from '../stock/stock.service.ts';
import { createWebsiteReservation } from './websiteReservation.service.ts';

const CHECKOUT_RETURN_URL = 'fernstone://checkout-result';

export function getWebsiteCheckout(context: AppContext, token: string): WebsiteCheckout {
  const checkout = findCheckoutByToken(context, token);
  if (!checkout) {
    throw new ApiError(404, 'CHECKOUT_NOT_FOUND', 'params.token: No pending order has this token');
  }
  return { ...checkout, returnUrl: `${CHECKOUT_RETURN_URL}?orderId=${checkout.order.id}` };
}

/** Early access belongs to the app, so the website sells a product only from `publicFrom`. */
function assertProductPublic(context: AppContext, productId: string): void {
  const product = findProduct(context, productId);
  const parameter = `body.productId = "${productId}"`;
  if (!product) throw new ApiError(404, 'PRODUCT_NOT_FOUND', `${parameter}: Unknown product`);
  if (!product.isPublished) {
    throw new ApiError(409, 'PRODUCT_NOT_PUBLIC', `${parameter}: isPublished is false`);
  }
  if (context.getNow().toISOString() < product.publicFrom) {
    const message = `${parameter}: Not for sale before publicFrom ${product.publicFrom}`;
    throw new ApiError(409, 'PRODUCT_NOT_PUBLIC', message);
  }
}

export function reserveWebsiteStock(
  context: AppContext,
  request: WebsiteReservationRequest,
): WebsiteReservation {
  const { productId, qty } = request;
  assertProductPublic(context, productId);
  releaseExpiredReservations(context);
  try {
    return createWebsiteReservation(context, request);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'INSUFFICIENT_STOCK') throw error;
    // The original message is written for customers and names no parameter.
    const availableQty = getAvailableStock(context, productId);
    const message = `body.qty = ${qty}: Product "${productId}" has an available stock of ${availableQty}`;
    throw new ApiError(error.status, error.code, message);
  }
}
