import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { CrystalTile } from './CrystalTile';

interface CrystalTileListProps {
  crystals: Crystal[];
}

/** A horizontal list that extends through the screen's side padding. */
export function CrystalTileList({ crystals }: CrystalTileListProps): ReactNode {
  return (
    <FlatList
      horizontal
      data={crystals}
      renderItem={({ item }) => <CrystalTile crystal={item} />}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -SCREEN_PADDING }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - CARD_GAP / 2 }}
    />
  );
}
