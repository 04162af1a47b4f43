import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { ColourSwatch } from '@/components/guide/ColourSwatch';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { COLOUR_LABELS, HABIT_LABELS, LUSTRE_LABELS } from '@/constants/crystalLabels';
import { formatHardnessRange } from '@/utils/crystalFormatting';
import { describeHardness, formatCrystalSystem } from '@/utils/crystalProperties';
import { CrystalSystemIcon } from './CrystalSystemIcon';
import { MohsScale } from './MohsScale';
import { PropertyRow } from './PropertyRow';

interface PropertyTableProps {
  crystal: Crystal;
}

export function PropertyTable({ crystal }: PropertyTableProps): ReactNode {
  return (
    <ListGroup>
      <View>
        <PropertyRow
          label="Hardness"
          value={`${formatHardnessRange(crystal)} · ${describeHardness(crystal)}`}
        />
        <View className="px-3.5 pb-3">
          <MohsScale range={crystal} />
        </View>
      </View>
      <PropertyRow label="Colours">
        {crystal.colours.map((colour) => (
          <View key={colour} className="flex-row items-center gap-1.5">
            <ColourSwatch colour={colour} />
            <Text variant="bodyMedium">{COLOUR_LABELS[colour]}</Text>
          </View>
        ))}
      </PropertyRow>
      <PropertyRow label="Usual shape" value={HABIT_LABELS[crystal.habit]} />
      <PropertyRow label="Lustre" value={LUSTRE_LABELS[crystal.lustre]} />
      <PropertyRow label="Crystal system" value={formatCrystalSystem(crystal)}>
        {crystal.system && <CrystalSystemIcon system={crystal.system} />}
      </PropertyRow>
      {crystal.formula !== null && <PropertyRow label="Formula" value={crystal.formula} />}
    </ListGroup>
  );
}
