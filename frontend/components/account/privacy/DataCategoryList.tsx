import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';

interface DataCategoryListProps {
  title: string;
  categories: string[];
  icon: LucideIcon;
  color: ColorToken;
}

export function DataCategoryList({
  title,
  categories,
  icon,
  color,
}: DataCategoryListProps): ReactNode {
  return (
    <View accessible className="gap-1.5">
      <Text variant="overline" color="foregroundMuted">
        {title}
      </Text>
      {categories.map((category) => (
        <View key={category} className="flex-row gap-2.5">
          <View className="pt-[3px]">
            <Icon icon={icon} size={16} color={color} />
          </View>
          <Text className="flex-1">{category}</Text>
        </View>
      ))}
    </View>
  );
}
