import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CollectionMenuButton } from '@/components/collection/CollectionMenuButton';
import { CrystalPicker } from '@/components/collection/CrystalPicker';
import { CollectionGrid } from '@/components/collection/grid/CollectionGrid';
import { EmptyCollection } from '@/components/collection/grid/EmptyCollection';
import { EmptyWishlist } from '@/components/collection/wishlist/EmptyWishlist';
import { Wishlist } from '@/components/collection/wishlist/Wishlist';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { selectWishlistItems } from '@/store/collection/wishlistSlice';
import { addToWishlist } from '@/store/collection/wishlistThunks';
import { formatInteger } from '@/utils/counts';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${formatInteger(count)}` : label;
}

/** `?tab=wishlist` opens the wishlist. */
export default function CollectionScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isWishlistTab = useLocalSearchParams<{ tab?: string }>().tab === 'wishlist';
  const itemCount = useAppSelector(selectCollectionItems).length;
  const wishlistCount = useAppSelector(selectWishlistItems).length;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openItemForm = (): void => router.navigate('/collection/edit');
  const openPicker = (): void => setIsPickerOpen(true);

  function renderContent(): ReactNode {
    if (isWishlistTab)
      return wishlistCount > 0 ? <Wishlist /> : <EmptyWishlist onAdd={openPicker} />;
    return itemCount > 0 ? <CollectionGrid /> : <EmptyCollection onAdd={openItemForm} />;
  }

  return (
    <Screen hasMotif>
      <TitleBar
        title="Collection"
        actions={
          <>
            <CollectionMenuButton />
            <IconButton
              icon={Plus}
              label={isWishlistTab ? 'Add to wishlist' : 'Add to collection'}
              variant="primary"
              onPress={isWishlistTab ? openPicker : openItemForm}
            />
          </>
        }
      />
      <View className="px-gutter pb-3">
        <SegmentedControl
          options={[
            { value: 'crystals', label: appendCount('My crystals', itemCount) },
            { value: 'wishlist', label: appendCount('Wishlist', wishlistCount) },
          ]}
          selectedValue={isWishlistTab ? 'wishlist' : 'crystals'}
          onChange={(tab) => router.setParams({ tab })}
        />
      </View>
      {renderContent()}
      {isPickerOpen && (
        <CrystalPicker
          title="Add to wishlist"
          onSelect={(crystalId) => dispatch(addToWishlist(crystalId))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
