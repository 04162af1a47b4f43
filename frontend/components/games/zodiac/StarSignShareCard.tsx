import type { ReactNode } from 'react';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { ZODIAC_LABELS } from '@/constants/crystalLabels';
import { ZODIAC_DETAILS } from '@/constants/zodiac';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { getZodiacSign, listBirthstones } from '@/utils/zodiac';
import { ZodiacWheel } from './ZodiacWheel';

interface StarSignShareCardProps {
  /** Selects the sign and the birthstone. No part of it is printed. */
  birthDate: string;
}

export function StarSignShareCard({ birthDate }: StarSignShareCardProps): ReactNode {
  const sign = getZodiacSign(birthDate);
  const [birthstone] = listBirthstones(useAppSelector(selectCrystals), birthDate);
  const traitsText = `Said to be ${ZODIAC_DETAILS[sign].traits}.`;
  return (
    <ResultShareCard
      artwork={<ZodiacWheel sign={sign} />}
      overline="My star sign is"
      figure={ZODIAC_LABELS[sign]}
      caption={birthstone ? `${traitsText}\nMy birthstone is ${birthstone.name}.` : traitsText}
      hasFolklore
    />
  );
}
