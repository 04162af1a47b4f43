import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { refreshCatalogueManually } from '@/store/guide/catalogueThunks';
import { formatCount } from '@/utils/counts';
import { listPhotoCredits } from '@/utils/photoCredits';
import { PhotoCreditRow } from './PhotoCreditRow';

interface PhotoCreditListProps {
  /** Limits the list to one crystal. */
  crystalId?: string;
}

export function PhotoCreditList({ crystalId }: PhotoCreditListProps): ReactNode {
  const dispatch = useAppDispatch();
  const crystals = useAppSelector(selectCrystals);
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(() => dispatch(refreshCatalogueManually()));
  const credits = useMemo(
    () => listPhotoCredits(crystals.filter(({ id }) => !crystalId || id === crystalId)),
    [crystals, crystalId],
  );

  if (credits.length === 0) {
    return (
      <ScrollContent onRefresh={refreshProps.onRefresh}>
        <EmptyState
          icon={Camera}
          title="No photographs yet"
          message="The illustrations are our own. Pull down to check for new photographs."
        />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={credits}
      keyExtractor={(credit) => credit.id}
      renderItem={({ item }) => <PhotoCreditRow credit={item} />}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      ListHeaderComponent={
        <Text color="foregroundMuted" className="pb-4">
          {formatCount(credits.length, 'photograph')}, with our thanks to everyone who shares their
          work.
        </Text>
      }
      {...refreshProps}
    />
  );
}
