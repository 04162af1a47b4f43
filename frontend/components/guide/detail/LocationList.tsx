import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface LocationListProps {
  locations: string[];
}

export function LocationList({ locations }: LocationListProps): ReactNode {
  return (
    <View role="list" className="gap-2">
      {locations.map((location) => (
        <View key={location} role="listitem" className="flex-row items-center gap-3 pl-0.5">
          <Icon icon={MapPin} size={16} color="foregroundMuted" />
          <Text className="flex-1">{location}</Text>
        </View>
      ))}
    </View>
  );
}
