import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Text } from '@/components/ui/Text';
import { getLicenceUrl, type PhotoCredit } from '@/utils/photoCredits';
import { CreditLink } from './CreditLink';

interface PhotoCreditRowProps {
  credit: PhotoCredit;
}

export function PhotoCreditRow({ credit }: PhotoCreditRowProps): ReactNode {
  const { thumbnailUrl, title, author, licence, sourceUrl } = credit.photo;
  const licenceUrl = getLicenceUrl(licence);
  return (
    <View className="flex-row gap-3.5 border-t border-border pt-3.5">
      <View className="h-16 w-16 overflow-hidden rounded-xl bg-surface-muted">
        <PhotoImage photo={{ url: thumbnailUrl }} isCompact />
      </View>
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <Text variant="row">{credit.crystalName}</Text>
          <Text variant="captionMedium">{author}</Text>
          <Text variant="caption" color="foregroundMuted">
            “{title}”, cropped or resized
          </Text>
        </View>
        <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-4">
          {licenceUrl === null ? (
            <Text variant="captionMedium" color="foregroundMuted">
              {licence}
            </Text>
          ) : (
            <CreditLink
              label={licence}
              accessibilityLabel={`${licence} licence`}
              url={licenceUrl}
            />
          )}
          {sourceUrl !== null && (
            <CreditLink label="Source" accessibilityLabel={`Source of ${title}`} url={sourceUrl} />
          )}
        </View>
      </View>
    </View>
  );
}
