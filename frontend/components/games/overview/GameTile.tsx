import { LinearGradient } from 'expo-linear-gradient';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { EnamelLayers } from '@/components/games/artwork/EnamelLayers';
import { StarField } from '@/components/games/artwork/StarField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { EnamelArtwork } from '@/types/artwork';

interface GameTileProps {
  title: string;
  status: string;
  href: Href;
  artwork: EnamelArtwork;
  /** Replaces the layers of `artwork`. */
  children?: ReactNode;
}

export function GameTile({ title, status, href, artwork, children }: GameTileProps): ReactNode {
  const router = useRouter();
  const isTextLarge = useIsTextLarge();

  return (
    <Card
      aria-label={`${title}. ${status}`}
      onPress={() => router.navigate(href)}
      className={isTextLarge ? 'w-full' : 'grow basis-2/5'}
    >
      <View className="h-[88px]">
        <LinearGradient
          colors={artwork.background}
          start={{ x: 0, y: -0.6 }}
          end={{ x: 0.7, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <StarField />
        <View className="flex-1">
          {children ?? (
            <Svg aria-hidden width="100%" height="100%" viewBox="-40 -40 80 80">
              <EnamelLayers layers={artwork.layers} />
            </Svg>
          )}
        </View>
      </View>
      <View className="py-2.5 pl-3 pr-1.5">
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="foregroundMuted">
          {status}
        </Text>
      </View>
    </Card>
  );
}
