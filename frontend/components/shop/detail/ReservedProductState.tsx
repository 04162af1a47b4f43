import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { BasketLine } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface ReservedProductStateProps {
  line: BasketLine;
}

/** The page of a live reservation or prize whose product the shop does not list. */
export function ReservedProductState({ line }: ReservedProductStateProps): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      artwork={<ProductImage product={line} size="full" className="h-44 w-44 rounded-hero" />}
      title={line.title}
      message="We’re holding this for you. It isn’t listed in the shop."
    >
      <Button label="View basket" onPress={() => router.dismissTo('/basket')} />
    </EmptyState>
  );
}
