import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useGetShopSettingsQuery } from '@/api/shopSettingsApi';
import { WebsiteLinkRow } from '@/components/account/WebsiteLinkRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function DeliveryAndReturns(): ReactNode {
  const deliveryNote = useGetShopSettingsQuery().data?.deliveryNote;
  return (
    <ListGroup>
      {Boolean(deliveryNote) && <ListRow icon={Truck} title="Delivery" subtitle={deliveryNote} />}
      <WebsiteLinkRow linkName="returnsUrl" subtitle="Read our returns policy" />
    </ListGroup>
  );
}
