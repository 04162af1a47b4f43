import { useRouter } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import type { Crystal } from '@/api/generated/endpoints';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { DetailSection } from '@/components/guide/detail/DetailSection';
import { RatingTiles } from '@/components/guide/detail/RatingTiles';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface ItemCareSectionProps {
  crystal: Crystal;
}

export function ItemCareSection({ crystal }: ItemCareSectionProps): ReactNode {
  const router = useRouter();
  const openGuideEntry = (): void => router.navigate(`/crystal/${crystal.id}`);
  return (
    <DetailSection title="Caring for it" icon={HandHeart}>
      <RatingTiles
        crystal={crystal}
        onCarePress={openGuideEntry}
        onImitationPress={openGuideEntry}
      />
      <Text className="leading-6">{crystal.care}</Text>
      <Card>
        <ListRow
          title={`${crystal.name} in the guide`}
          subtitle="Origins, fakes and folklore"
          leading={
            <CrystalImage
              crystal={crystal}
              size="thumbnail"
              className="h-11 w-11 rounded-control"
            />
          }
          onPress={openGuideEntry}
        />
      </Card>
    </DetailSection>
  );
}
