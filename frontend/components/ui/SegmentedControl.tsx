import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-surface-muted p-0.5">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            className={clsx(
              'min-h-11 flex-1 justify-center rounded-control border px-2 active:opacity-70',
              isSelected ? 'border-border bg-surface' : 'border-surface-muted',
            )}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              color={isSelected ? 'foreground' : 'foregroundMuted'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
