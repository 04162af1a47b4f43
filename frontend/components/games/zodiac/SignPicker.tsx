import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ZodiacSign } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ZODIAC_LABELS } from '@/constants/crystalLabels';
import { ZODIAC_SIGNS } from '@/constants/zodiac';
import { ZodiacIcon } from './ZodiacIcon';

interface SignPickerProps {
  selectedSign: ZodiacSign;
  onSelect: (sign: ZodiacSign) => void;
}

export function SignPicker({ selectedSign, onSelect }: SignPickerProps): ReactNode {
  return (
    <Card role="radiogroup" aria-label="Star sign" className="flex-row flex-wrap p-1">
      {ZODIAC_SIGNS.map((sign) => {
        const isSelected = sign === selectedSign;
        return (
          <Pressable
            key={sign}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(sign)}
            className={clsx(
              'w-1/4 items-center gap-1 rounded-xl py-2.5 active:opacity-60',
              isSelected ? 'bg-primary' : 'bg-surface',
            )}
          >
            <ZodiacIcon
              sign={sign}
              size={26}
              color={isSelected ? 'onPrimary' : 'accentForeground'}
            />
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'foreground'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {ZODIAC_LABELS[sign]}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
