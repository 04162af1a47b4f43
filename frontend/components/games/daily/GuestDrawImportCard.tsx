import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { declineGuestDraws, importGuestDraws } from '@/store/games/drawThunks';
import { selectImportableDrawCount } from '@/store/games/journalSlice';
import { formatCount } from '@/utils/counts';

export function GuestDrawImportCard(): ReactNode {
  const dispatch = useAppDispatch();
  const drawCount = useAppSelector(selectImportableDrawCount);
  if (drawCount === 0) return null;

  return (
    <Card className="gap-1 p-4">
      <Text role="heading" variant="row">
        Was this you?
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {formatCount(drawCount, 'card was', 'cards were')} drawn on this phone while nobody was
        signed in.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          label="Not me"
          variant="secondary"
          onPress={() => dispatch(declineGuestDraws())}
          className="grow"
        />
        <Button
          label="Add to my journal"
          onPress={() => dispatch(importGuestDraws())}
          className="grow"
        />
      </View>
    </Card>
  );
}
