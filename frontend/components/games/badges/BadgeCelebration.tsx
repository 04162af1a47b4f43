import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { playSuccessHaptic } from '@/services/haptics';
import { selectUnseenBadges } from '@/store/games/badgeSlice';
import { markBadgesSeen } from '@/store/games/badgeThunks';
import { BadgeDescription } from './BadgeDescription';
import { BadgeShowcase } from './BadgeShowcase';

/** Presents each newly earned badge in a sheet, once, while its screen is focused. */
export function BadgeCelebration(): ReactNode {
  const dispatch = useAppDispatch();
  const badges = useAppSelector(selectUnseenBadges);
  const [badgeIndex, setBadgeIndex] = useState(0);
  const isOpen = useIsFocused() && badgeIndex < badges.length;
  // The last badge stays visible while the sheet closes.
  const badge = badges[badgeIndex] ?? badges.at(-1);

  useEffect(() => {
    if (isOpen) playSuccessHaptic();
  }, [isOpen, badgeIndex]);

  function handleClose(): void {
    void dispatch(markBadgesSeen(badges.map(({ id }) => id)));
    setBadgeIndex(0);
  }

  return (
    <Sheet
      title="You’ve earned a badge"
      isOpen={isOpen}
      onClose={handleClose}
      headerAction={
        isOpen &&
        badges.length > 1 && (
          <Text variant="captionMedium" color="foregroundMuted">
            {badgeIndex + 1} of {badges.length}
          </Text>
        )
      }
      footer={
        <Button
          label={badge === badges.at(-1) ? 'Lovely' : 'Next badge'}
          onPress={() => setBadgeIndex(badgeIndex + 1)}
        />
      }
    >
      {badge && <BadgeShowcase key={badge.id} badge={badge} />}
      {badge && <BadgeDescription badge={badge} />}
    </Sheet>
  );
}
