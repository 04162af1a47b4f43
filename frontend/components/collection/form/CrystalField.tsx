import Gem from 'lucide-react-native/icons/gem';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CrystalPicker } from '@/components/collection/CrystalPicker';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCrystal } from '@/hooks/useCrystal';
import { getCrystalName } from '@/utils/collection/collectionEntries';

interface CrystalFieldProps {
  crystalId: string | null;
  onChange: (crystalId: string | null) => void;
}

export function CrystalField({ crystalId, onChange }: CrystalFieldProps): ReactNode {
  const crystal = useCrystal(crystalId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = crystalId ? getCrystalName(crystalId, crystal) : 'Choose from the guide';

  return (
    <FormField label="Crystal">
      <View className="flex-row items-center rounded-control border border-border bg-surface">
        <Pressable
          role="button"
          aria-label={`Crystal: ${valueText}`}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 active:opacity-60"
        >
          {crystal ? (
            <CrystalImage
              crystal={crystal}
              size="thumbnail"
              className="-ml-1.5 h-8 w-8 rounded-md"
            />
          ) : (
            <Icon icon={Gem} size={18} color="foregroundMuted" />
          )}
          <Text color={crystalId ? 'foreground' : 'foregroundMuted'} className="shrink">
            {valueText}
          </Text>
        </Pressable>
        {crystalId !== null && (
          <IconButton
            icon={X}
            label="Clear crystal"
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <CrystalPicker
          title="Which crystal?"
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
