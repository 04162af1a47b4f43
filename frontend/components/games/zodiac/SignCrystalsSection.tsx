import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ZodiacSign } from '@/api/generated/endpoints';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { ZODIAC_LABELS } from '@/constants/crystalLabels';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { formatCount } from '@/utils/counts';
import { formatSignDates, listSignCrystals } from '@/utils/zodiac';
import { CrystalTileList } from '@/components/games/CrystalTileList';
import { SignPicker } from './SignPicker';

interface SignCrystalsSectionProps {
  initialSign: ZodiacSign;
}

/** The crystals of one sign. Choosing another sign does not change the stored birth date. */
export function SignCrystalsSection({ initialSign }: SignCrystalsSectionProps): ReactNode {
  const [sign, setSign] = useState(initialSign);
  const crystals = listSignCrystals(useAppSelector(selectCrystals), sign);
  return (
    <>
      <View>
        <SectionHeader title={`Crystals for ${ZODIAC_LABELS[sign]}`} />
        <Text variant="caption" color="foregroundMuted">
          {formatSignDates(sign)} · {formatCount(crystals.length, 'crystal')}
        </Text>
      </View>
      <CrystalTileList key={sign} crystals={crystals} />
      <Text variant="captionStrong">Choosing for someone else?</Text>
      <SignPicker selectedSign={sign} onSelect={setSign} />
    </>
  );
}
