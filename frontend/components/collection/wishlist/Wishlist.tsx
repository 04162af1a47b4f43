import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { shopApi } from '@/api/shopApi';
import { BackupCard } from '@/components/collection/backup/BackupCard';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { TextButton } from '@/components/ui/TextButton';
import { SCREEN_PADDING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { selectWishlistItems } from '@/store/collection/wishlistSlice';
import type { WishlistItem } from '@/types/collection';
import { WishlistCard } from './WishlistCard';

export function Wishlist(): ReactNode {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<WishlistItem>>(null);
  const paddingBottom = useBottomPadding();
  const items = useAppSelector(selectWishlistItems);
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  const refreshProps = usePullToRefresh(() => {
    dispatch(shopApi.util.invalidateTags(['Product']));
    return Promise.all(dispatch(shopApi.util.getRunningQueriesThunk()));
  });
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.crystalId}
      renderItem={({ item }) => (
        <View className="pb-3">
          <WishlistCard item={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <OfflineBanner detail="Stock may have changed." />
          {isPermissionMissing && items.some((item) => item.notifyOnStock) && (
            <Notice
              tone="warning"
              icon={BellOff}
              message="Your alerts need notifications."
              action={<TextButton label="Turn on" color="warning" onPress={requestPermission} />}
            />
          )}
          <BackupCard />
        </View>
      }
      // The default would scroll past an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      {...refreshProps}
    />
  );
}
