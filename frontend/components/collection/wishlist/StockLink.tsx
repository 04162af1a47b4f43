import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ListProductsApiResponse } from '@/api/generated/endpoints';
import { useListProductsInfiniteQuery } from '@/api/shopApi';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

function describeStock(firstPage: ListProductsApiResponse | undefined): string {
  if (!firstPage) return 'See what’s in stock';
  const { items, nextCursor } = firstPage;
  if (items.length === 0) return 'None in stock right now';
  if (nextCursor !== null) return `More than ${items.length} in stock now`;
  const lowestPrice = formatMoney(Math.min(...items.map((product) => product.priceMinor)));
  return `${items.length} in stock now, ${items.length > 1 ? 'from ' : ''}${lowestPrice}`;
}

interface StockLinkProps {
  crystalId: string;
}

/** Shows the count of in-stock products of `crystalId`, and links to them. */
export function StockLink({ crystalId }: StockLinkProps): ReactNode {
  const router = useRouter();
  const { currentData } = useListProductsInfiniteQuery({ crystalId, inStockOnly: true });
  const firstPage = currentData?.pages[0];
  const isOutOfStock = firstPage?.items.length === 0;
  const color = firstPage && !isOutOfStock ? 'success' : 'foregroundMuted';

  return (
    <Pressable
      role="link"
      disabled={isOutOfStock}
      onPress={() =>
        router.navigate({ pathname: '/products', params: { crystalId, inStock: 'true' } })
      }
      className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-1 active:opacity-60"
    >
      <Icon icon={ShoppingBag} size={16} color={color} />
      <Text variant={isOutOfStock ? 'caption' : 'captionStrong'} color={color} className="flex-1">
        {describeStock(firstPage)}
      </Text>
      {!isOutOfStock && <Icon icon={ChevronRight} size={18} color={color} />}
    </Pressable>
  );
}
