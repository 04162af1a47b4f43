import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { LastLiveSession } from '@/api/generated/endpoints';
import { ProductCard } from '@/components/shop/ProductCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';

const MAX_CARD_COUNT = 6;
const CARD_WIDTH = 158;

interface FeaturedSectionProps {
  session: LastLiveSession;
}

export function FeaturedSection({ session }: FeaturedSectionProps): ReactNode {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();

  if (session.featuredProducts.length === 0) return null;

  return (
    <View className="-mt-2 gap-1">
      <SectionHeader
        title="From the last live"
        action={
          <TextButton
            label="See all"
            accessibilityLabel="See all featured pieces"
            onPress={() => router.navigate('/featured-products')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -SCREEN_PADDING }}
        contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING }}
      >
        {session.featuredProducts.slice(0, MAX_CARD_COUNT).map((product) => (
          <View key={product.id} style={{ width: CARD_WIDTH * Math.max(1, fontScale) }}>
            <ProductCard product={product} liveSessionId={session.id} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
