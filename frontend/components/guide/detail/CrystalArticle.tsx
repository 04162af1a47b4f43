import Camera from 'lucide-react-native/icons/camera';
import Earth from 'lucide-react-native/icons/earth';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Mountain from 'lucide-react-native/icons/mountain';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { CrystalIntroduction } from './CrystalIntroduction';
import { DetailSection } from './DetailSection';
import { FolkloreSection } from './FolkloreSection';
import { HazardTile } from './HazardTile';
import { LocationList } from './LocationList';
import { PropertyTable } from './PropertyTable';
import { RatingTiles } from './RatingTiles';
import { SimilarCrystalsSection } from './SimilarCrystalsSection';

interface CrystalArticleProps {
  crystal: Crystal;
  /** Receives the distance from the top of the article to the section to reveal. */
  onScrollRequest: (sectionOffset: number) => void;
  onCreditPress: () => void;
}

/** Everything that the guide says about `crystal`, in reading order. */
export function CrystalArticle({
  crystal,
  onScrollRequest,
  onCreditPress,
}: CrystalArticleProps): ReactNode {
  const careOffsetRef = useRef(0);
  const fakeChecksOffsetRef = useRef(0);
  const isManMade = crystal.materialType === 'man-made';

  return (
    <View className="gap-3 rounded-t-hero bg-background p-gutter">
      <CrystalIntroduction crystal={crystal} />
      <OfflineBanner detail="Showing your saved guide" />
      <View className="mt-1 gap-2">
        <RatingTiles
          crystal={crystal}
          onCarePress={() => onScrollRequest(careOffsetRef.current)}
          onImitationPress={() => onScrollRequest(fakeChecksOffsetRef.current)}
        />
        {crystal.hazards.map((hazard) => (
          <HazardTile key={hazard.warning} hazard={hazard} />
        ))}
      </View>
      <PropertyTable crystal={crystal} />
      <DetailSection
        title={isManMade ? 'How it’s made' : 'How it forms'}
        icon={Mountain}
        text={crystal.formation}
      />
      <DetailSection title={isManMade ? 'Where it’s made' : 'Where it’s found'} icon={Earth}>
        <LocationList locations={crystal.locations} />
      </DetailSection>
      <DetailSection
        title="Caring for it"
        icon={HandHeart}
        text={crystal.care}
        onLayout={({ nativeEvent }) => (careOffsetRef.current = nativeEvent.layout.y)}
      />
      <DetailSection
        title="Fakes and treatments"
        icon={ScanEye}
        text={crystal.fakeChecks}
        onLayout={({ nativeEvent }) => (fakeChecksOffsetRef.current = nativeEvent.layout.y)}
      />
      <SimilarCrystalsSection crystal={crystal} />
      <FolkloreSection crystal={crystal} />
      {crystal.photos.length > 0 && (
        <Card>
          <ListRow title="Photo credits" icon={Camera} onPress={onCreditPress} />
        </Card>
      )}
    </View>
  );
}
