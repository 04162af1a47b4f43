import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useSetStockAlert } from '@/hooks/useSetStockAlert';
import { removeFromWishlist } from '@/store/collection/wishlistThunks';
import type { WishlistItem } from '@/types/collection';
import { getCrystalName } from '@/utils/collection/collectionEntries';
import { StockLink } from './StockLink';

interface WishlistCardProps {
  item: WishlistItem;
}

export function WishlistCard({ item: { crystalId, notifyOnStock } }: WishlistCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const setStockAlert = useSetStockAlert();
  const isTextLarge = useIsTextLarge();
  const crystal = useCrystal(crystalId);
  const name = getCrystalName(crystalId, crystal);

  return (
    <ListGroup>
      <View className="flex-row items-start">
        <Pressable
          role="link"
          onPress={() => router.navigate(`/crystal/${crystalId}`)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
        >
          {crystal && !isTextLarge && (
            <CrystalImage
              crystal={crystal}
              size="thumbnail"
              className="h-[72px] w-[72px] rounded-control"
            />
          )}
          <View className="flex-1 gap-0.5">
            <Text variant="row">{name}</Text>
            {crystal && (
              <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
                {crystal.summary}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton
          icon={X}
          label={`Remove ${name} from wishlist`}
          variant="plain"
          onPress={() => dispatch(removeFromWishlist(crystalId))}
        />
      </View>
      <StockLink crystalId={crystalId} />
      <View className="flex-row items-center gap-2.5 px-3.5 py-0.5">
        <Icon icon={Bell} size={16} />
        <Text variant="captionMedium" className="flex-1">
          Tell me when it comes in
        </Text>
        <Switch
          label={`Tell me when ${name} comes in`}
          isOn={notifyOnStock}
          onChange={(isOn) => setStockAlert(crystalId, isOn)}
        />
      </View>
    </ListGroup>
  );
}
