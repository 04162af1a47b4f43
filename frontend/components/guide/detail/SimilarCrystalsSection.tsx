import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import type { Crystal } from '@/api/generated/endpoints';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCrystalsById } from '@/store/guide/catalogueSlice';
import { DetailSection } from './DetailSection';
import { SimilarCrystalCard } from './SimilarCrystalCard';

interface SimilarCrystalsSectionProps {
  crystal: Crystal;
}

/** Omits a similar crystal that the catalogue lacks, and the whole section if none remains. */
export function SimilarCrystalsSection({ crystal }: SimilarCrystalsSectionProps): ReactNode {
  const crystalsById = useAppSelector(selectCrystalsById);
  const comparisons = crystal.similarCrystals.flatMap(({ crystalId, difference }) => {
    const similarCrystal = crystalsById.get(crystalId);
    return similarCrystal ? [{ similarCrystal, difference }] : [];
  });

  if (comparisons.length === 0) return null;

  return (
    <DetailSection title="Look-alikes" icon={Columns2}>
      {comparisons.map((comparison) => (
        <SimilarCrystalCard key={comparison.similarCrystal.id} crystal={crystal} {...comparison} />
      ))}
    </DetailSection>
  );
}
