import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailSection } from '@/components/guide/detail/DetailSection';
import { HazardTile } from '@/components/guide/detail/HazardTile';
import { PropertyRow } from '@/components/guide/detail/PropertyRow';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useBackupOverview } from '@/hooks/useBackupOverview';
import { useStartTransfer } from '@/hooks/useStartTransfer';
import type { CollectionEntry } from '@/utils/collection/collectionEntries';
import { formatCount } from '@/utils/counts';
import { formatFullDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';
import { formatMoney } from '@/utils/money';
import { ItemCareSection } from './ItemCareSection';

interface ItemArticleProps {
  entry: CollectionEntry;
  undownloadedPhotoCount: number;
}

export function ItemArticle({
  entry: { item, crystal, name },
  undownloadedPhotoCount,
}: ItemArticleProps): ReactNode {
  const router = useRouter();
  const startTransfer = useStartTransfer();
  const isBackedUp = !useBackupOverview().pendingRecords.items.includes(item);
  return (
    <View className="gap-3 rounded-t-hero bg-background p-gutter">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="overline" color="accentForeground" className="shrink">
            {crystal && crystal.name !== name ? crystal.name : 'In your collection'}
          </Text>
          {isBackedUp ? (
            <Tag label="Backed up" tone="success" icon={CloudCheck} />
          ) : (
            <Tag label="Not backed up" tone="neutral" icon={CloudUpload} />
          )}
        </View>
        <Text role="heading" variant="title">
          {name}
        </Text>
      </View>
      {undownloadedPhotoCount > 0 && (
        <Notice
          icon={CloudDownload}
          message={`${formatCount(undownloadedPhotoCount, 'photo')} still to restore from your backup.`}
          action={<TextButton label="Restore" onPress={() => startTransfer('restore')} />}
        />
      )}
      {crystal?.hazards.map((hazard) => (
        <HazardTile key={hazard.warning} hazard={hazard} />
      ))}
      <ListGroup>
        {item.acquiredOn !== null && (
          <PropertyRow label="Acquired" value={formatFullDate(parseLocalDate(item.acquiredOn))} />
        )}
        {item.pricePaidMinor !== null && (
          <PropertyRow label="Price paid" value={formatMoney(item.pricePaidMinor)} />
        )}
        <PropertyRow label="Added" value={formatFullDate(new Date(item.createdAt))} />
      </ListGroup>
      {item.photoIds.length === 0 && (
        <Card>
          <ListRow
            title="Add your own photo"
            icon={Camera}
            onPress={() =>
              router.navigate({ pathname: '/collection/edit', params: { id: item.id } })
            }
          />
        </Card>
      )}
      {item.notes !== '' && (
        <DetailSection title="Your notes" icon={NotebookPen} text={item.notes} />
      )}
      {crystal && <ItemCareSection crystal={crystal} />}
    </View>
  );
}
