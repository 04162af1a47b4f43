import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useGetShopSettingsQuery } from '@/api/shopSettingsApi';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openWebsiteLink } from '@/store/linkThunks';

export function DeliveryAndReturns(): ReactNode {
  const dispatch = useAppDispatch();
  const deliveryNote = useGetShopSettingsQuery().data?.deliveryNote;
  return (
    <ListGroup>
      {Boolean(deliveryNote) && <ListRow icon={Truck} title="Delivery" subtitle={deliveryNote} />}
      <ListRow
        icon={Undo2}
        title="Returns"
        subtitle="Read our returns policy"
        onPress={() => dispatch(openWebsiteLink('returnsUrl'))}
      />
    </ListGroup>
  );
}
