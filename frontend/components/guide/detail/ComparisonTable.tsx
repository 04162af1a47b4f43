import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { PropertyComparison } from '@/utils/crystalProperties';

interface ComparisonTableProps {
  crystalNames: [string, string];
  comparisons: PropertyComparison[];
}

/** One column for each crystal and one row for each property. */
export function ComparisonTable({ crystalNames, comparisons }: ComparisonTableProps): ReactNode {
  return (
    <ListGroup>
      <View aria-hidden className="flex-row gap-5 bg-surface-muted px-3.5 py-2.5">
        {crystalNames.map((name, columnIndex) => (
          <Text key={columnIndex} variant="captionStrong" className="flex-1">
            {name}
          </Text>
        ))}
      </View>
      {comparisons.map(({ label, values }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}. ${crystalNames[0]}: ${values[0]}. ${crystalNames[1]}: ${values[1]}.`}
          className="gap-0.5 px-3.5 py-2.5"
        >
          <Text variant="overline" color="foregroundMuted">
            {label}
          </Text>
          <View className="flex-row gap-5">
            {values.map((value, columnIndex) => (
              <Text key={columnIndex} variant="bodyMedium" className="flex-1">
                {value}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
