import type { ReactNode } from 'react';
import { BasketButton } from '@/components/shop/BasketButton';
import { ProductBrowser } from '@/components/shop/list/ProductBrowser';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export default function ShopScreen(): ReactNode {
  return (
    <Screen hasMotif>
      <TitleBar title="Shop" actions={<BasketButton />} />
      <ProductBrowser />
    </Screen>
  );
}
