import type { Product } from '@/api/generated/endpoints';
import type { Tone } from '@/components/ui/tones';

const LOW_STOCK_THRESHOLD = 3;

interface ProductTag {
  label: string;
  tone: Tone;
}

/** Lists the tags of a product, the most important first. */
export function listProductTags({
  isSoldOut,
  isEarlyAccess,
  isOneOfAKind,
  stock,
}: Product): ProductTag[] {
  if (isSoldOut) return [{ label: 'Sold out', tone: 'neutral' }];
  const tags: ProductTag[] = [];
  if (isEarlyAccess) tags.push({ label: 'Early access', tone: 'success' });
  if (isOneOfAKind) tags.push({ label: 'One of a kind', tone: 'accent' });
  else if (stock > 0 && stock <= LOW_STOCK_THRESHOLD) {
    tags.push({ label: `Only ${stock} left`, tone: 'warning' });
  }
  return tags;
}
