import type { Order } from '@/api/generated/endpoints';
import { formatTime } from './dateFormatting';

interface CheckoutResultText {
  title: string;
  message: string;
}

const CANCELLATION_MESSAGES = {
  website: 'Your basket is saved for whenever you’re ready.',
  expired: 'The time to pay ran out. Your basket is saved, so you can check out again.',
  replaced: 'Another of your orders has taken its place.',
};

function getCancellationMessage({ paidAt, cancellationReason }: Order): string {
  if (paidAt) return 'Any points and gifts in this order are back in your account.';
  return CANCELLATION_MESSAGES[cancellationReason ?? 'website'];
}

function getPendingMessage({ expiresAt }: Order): string {
  const deadline = expiresAt ? ` until ${formatTime(new Date(expiresAt))}` : '';
  return `We’re holding your order${deadline}. If you’ve paid, it will show here soon.`;
}

function getPaidMessage({ isUnderReview, status }: Order): string {
  if (isUnderReview) return 'We need to check something about this order, and will be in touch.';
  return status === 'shipped'
    ? 'Your order is on its way.'
    : 'We’ll wrap your order with care. You can follow it on the Me tab.';
}

export function describeCheckoutResult(order: Order): CheckoutResultText {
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
