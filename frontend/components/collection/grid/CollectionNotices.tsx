import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecoveredDrafts } from '@/store/collection/draftSlice';

/** The offline banner, and a way back to each edit that was open when the app last stopped. */
export function CollectionNotices(): ReactNode {
  const router = useRouter();
  const drafts = useAppSelector(selectRecoveredDrafts);
  return (
    <>
      <OfflineBanner detail="Your collection still works." />
      {drafts.map(({ itemId }) => (
        <Notice
          key={itemId}
          icon={PencilLine}
          message="We kept the entry you hadn’t saved."
          action={
            <TextButton
              label="Continue"
              onPress={() =>
                router.navigate({ pathname: '/collection/edit', params: { id: itemId } })
              }
            />
          }
        />
      ))}
    </>
  );
}
