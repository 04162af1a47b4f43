import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Basket } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useThemeColors } from '@/hooks/useThemeColors';
import { playSelectionHaptic } from '@/services/haptics';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { selectRequestedPoints } from '@/store/shop/basketEditsSlice';
import { setPointsToRedeem } from '@/store/shop/basketThunks';
import { formatCount, formatInteger } from '@/utils/counts';
import { formatMoney } from '@/utils/money';

interface PointsCardProps {
  basket: Basket;
}

export function PointsCard({ basket }: PointsCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useThemeColors();
  const isOffline = useAppSelector(selectIsOffline);
  const chosenPoints = useAppSelector(selectRequestedPoints) ?? basket.pointsToRedeem;
  const isDraggingRef = useRef(false);
  const [draggedPoints, setDraggedPoints] = useState<number | null>(null);
  const { maxRedeemablePoints, pointsBalance } = basket;
  const points = draggedPoints ?? chosenPoints;
  const isAtMaximum = chosenPoints >= maxRedeemablePoints;
  const discountText = `${formatCount(points, 'point')} = ${formatMoney(points)} off`;

  function choosePoints(newPoints: number): void {
    isDraggingRef.current = false;
    setDraggedPoints(null);
    playSelectionHaptic();
    void dispatch(setPointsToRedeem(newPoints));
  }

  return (
    <Card className="px-4 pb-3.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="bodyStrong">Spend your points</Text>
        <TextButton
          label={isAtMaximum ? 'Use none' : 'Use maximum'}
          isDisabled={isOffline}
          onPress={() => choosePoints(isAtMaximum ? 0 : maxRedeemablePoints)}
        />
      </View>
      <Slider
        accessibilityLabel="Points to spend"
        aria-valuemin={0}
        aria-valuemax={maxRedeemablePoints}
        aria-valuenow={points}
        accessibilityValue={{ text: discountText }}
        value={chosenPoints}
        maximumValue={maxRedeemablePoints}
        step={1}
        tapToSeek
        disabled={isOffline}
        onSlidingStart={() => (isDraggingRef.current = true)}
        // A screen reader changes the value without a drag, so onSlidingComplete never follows.
        onValueChange={(value) =>
          isDraggingRef.current ? setDraggedPoints(value) : choosePoints(value)
        }
        onSlidingComplete={choosePoints}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={{ height: 44, marginTop: -8 }}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="foregroundMuted" hasTabularFigures>
          {discountText}
        </Text>
        <Text variant="caption" color="foregroundMuted" hasTabularFigures>
          {formatInteger(pointsBalance - points)} left after
        </Text>
      </View>
    </Card>
  );
}
