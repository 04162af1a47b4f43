import type { ReactNode } from 'react';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useCrystal } from '@/hooks/useCrystal';
import { useSetStockAlert } from '@/hooks/useSetStockAlert';
import type { WishlistItem } from '@/types/collection';
import { getCrystalName } from '@/utils/collection/collectionEntries';

interface StockAlertRowProps {
  item: WishlistItem;
}

export function StockAlertRow({ item }: StockAlertRowProps): ReactNode {
  const setStockAlert = useSetStockAlert();
  const crystal = useCrystal(item.crystalId);
  const name = getCrystalName(item.crystalId, crystal);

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
          onChange={(isOn) => setStockAlert(item.crystalId, isOn)}
        />
      }
    />
  );
}
