import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gift from 'lucide-react-native/icons/gift';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import type { BasketLine } from '@/api/generated/endpoints';
import { Tag } from '@/components/ui/Tag';
import { getPriceWarning, getStockWarning } from '@/utils/basket';
import { PRIZE_KIND_LABELS } from '@/utils/prizes';

interface BasketLineTagsProps {
  line: BasketLine;
}

export function BasketLineTags({ line }: BasketLineTagsProps): ReactNode {
  const stockWarning = getStockWarning(line);
  const priceWarning = getPriceWarning(line);
  return (
    <>
      {line.liveReservationId !== null && <Tag label="Live claim" tone="warning" icon={Radio} />}
      {line.prizeKind !== null && <Tag label={PRIZE_KIND_LABELS[line.prizeKind]} icon={Gift} />}
      {stockWarning !== null && <Tag label={stockWarning} tone="danger" icon={CircleAlert} />}
      {priceWarning !== null && <Tag label={priceWarning} tone="warning" />}
    </>
  );
}
