import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useCrystalResults } from '@/hooks/useCrystalResults';
import type { CrystalFilter } from '@/utils/crystalFilters';
import { CrystalPickerRow } from './CrystalPickerRow';

const NO_FILTERS: CrystalFilter[] = [];

interface CrystalPickerProps {
  title: string;
  onSelect: (crystalId: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A full-screen search of the guide. It is open for as long as it is mounted. */
export function CrystalPicker({ title, onSelect, onClose }: CrystalPickerProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const { matches } = useCrystalResults(query, NO_FILTERS);

  function selectCrystal(crystalId: string): void {
    onSelect(crystalId);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen>
        <View className="gap-3 px-gutter pb-2 pt-4">
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <TextButton label="Cancel" onPress={onClose} />
          </View>
          <SearchField label="Search the guide" value={query} onChangeText={setQuery} />
        </View>
        <CatalogueGate skeleton={<ListSkeleton />}>
          <FlashList
            // Each search starts at its best match.
            key={query}
            data={matches}
            keyExtractor={(match) => match.crystal.id}
            renderItem={({ item }) => <CrystalPickerRow match={item} onSelect={selectCrystal} />}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No crystals match"
                message="Try another name, or just its first few letters."
              />
            }
            onScrollBeginDrag={Keyboard.dismiss}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </CatalogueGate>
      </Screen>
    </Modal>
  );
}
