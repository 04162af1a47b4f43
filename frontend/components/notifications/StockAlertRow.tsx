import type { ReactNode } from 'react';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { setStockAlert } from '@/store/collection/wishlistThunks';
import type { WishlistItem } from '@/types/collection';

interface StockAlertRowProps {
  item: WishlistItem;
}

export function StockAlertRow({ item }: StockAlertRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const crystal = useCrystal(item.crystalId);
  const { requestPermission } = useNotificationPermission();
  const name = crystal?.name ?? item.crystalId;

  async function handleChange(isOn: boolean): Promise<void> {
    if (isOn && !(await requestPermission())) return;
    await dispatch(setStockAlert(item.crystalId, isOn));
  }

  return (
    <ListRow
      leading={
        crystal && (
          <CrystalImage crystal={crystal} size="thumbnail" className="h-9 w-9 rounded-full" />
        )
      }
      title={name}
      trailing={
        <Switch
          label={`Stock alert for ${name}`}
          isOn={item.notifyOnStock}
          onChange={handleChange}
        />
      }
    />
  );
}
