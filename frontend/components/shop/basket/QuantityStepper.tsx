import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BasketLine } from '@/api/generated/endpoints';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface QuantityStepperProps {
  line: BasketLine;
  isDisabled: boolean;
  onChange: (qty: number) => void;
}

export function QuantityStepper({ line, isDisabled, onChange }: QuantityStepperProps): ReactNode {
  const { title, qty, maxQty } = line;
  return (
    <View className="flex-row items-center">
      <View className="absolute inset-x-0 inset-y-1 rounded-full border border-border" />
      <IconButton
        icon={Minus}
        label={`Decrease quantity of ${title}`}
        variant="plain"
        isDisabled={isDisabled || qty <= 1}
        onPress={() => onChange(Math.min(qty - 1, maxQty))}
      />
      <Text
        variant="bodyStrong"
        hasTabularFigures
        aria-live="polite"
        className="min-w-4 text-center"
      >
        {qty}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase quantity of ${title}`}
        variant="plain"
        isDisabled={isDisabled || qty >= maxQty}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}
