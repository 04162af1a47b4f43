import type { Order } from '@/api/generated/endpoints';
import { formatTime } from './dateFormatting';

export interface OrderStatusText {
  title: string;
  message: string;
}

const CANCELLATION_MESSAGES = {
  website: 'Your basket is saved for whenever you’re ready.',
  expired: 'The time to pay ran out. Your basket is saved, so you can check out again.',
  replaced: 'Another of your orders has taken its place.',
};

function getCancellationMessage({ origin, paidAt, cancellationReason }: Order): string {
  if (origin === 'website') return 'It was cancelled on our website.';
  if (paidAt) return 'Any points and gifts in this order are back in your account.';
  return CANCELLATION_MESSAGES[cancellationReason ?? 'website'];
}

function getPendingMessage({ expiresAt }: Order): string {
  // Only an order placed on the website has no deadline.
  if (expiresAt === null) return 'You can finish paying for it on our website.';
  return `We’re holding your order until ${formatTime(new Date(expiresAt))}. If you’ve paid, it will show here soon.`;
}

function getPaidMessage({ isUnderReview, status }: Order): string {
  if (isUnderReview) return 'We need to check something about this order, and will be in touch.';
  return status === 'shipped'
    ? 'Your order is on its way.'
    : 'We’ll wrap your order with care. You can follow it on the Me tab.';
}

export function describeCheckoutResult(order: Order): OrderStatusText {
  switch (order.status) {
    case 'pending':
      return { title: 'Payment still pending', message: getPendingMessage(order) };
    case 'cancelled':
      return { title: 'Order cancelled', message: getCancellationMessage(order) };
    case 'paid':
    case 'shipped':
      return { title: 'Paid. Thank you!', message: getPaidMessage(order) };
  }
}
