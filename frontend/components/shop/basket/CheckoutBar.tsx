import type { ReactNode } from 'react';
import type { Basket } from '@/api/generated/endpoints';
import { CheckoutButton } from '@/components/shop/checkout/CheckoutButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

interface CheckoutBarProps {
  basket: Basket;
}

export function CheckoutBar({ basket }: CheckoutBarProps): ReactNode {
  const blocker = basket.checkoutBlocker;
  return (
    <ActionBar>
      {blocker && (
        <Notice
          message={blocker.message}
          tone={blocker.code === 'INSUFFICIENT_STOCK' ? 'danger' : 'accent'}
        />
      )}
      <CheckoutButton basket={basket} />
      {!blocker && (
        <Text
          variant="caption"
          color="foregroundMuted"
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          You’ll pay securely on our website
        </Text>
      )}
    </ActionBar>
  );
}
