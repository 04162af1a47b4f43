import Gem from 'lucide-react-native/icons/gem';
import { useState, type ReactNode } from 'react';
import { CrystalPicker } from '@/components/collection/CrystalPicker';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { PickerButton } from '@/components/ui/PickerButton';
import { useCrystal } from '@/hooks/useCrystal';
import { getCrystalName } from '@/utils/collection/collectionEntries';

interface CrystalFieldProps {
  crystalId: string | null;
  onChange: (crystalId: string | null) => void;
}

export function CrystalField({ crystalId, onChange }: CrystalFieldProps): ReactNode {
  const crystal = useCrystal(crystalId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FormField label="Crystal">
      <PickerButton
        label="Crystal"
        valueText={crystalId ? getCrystalName(crystalId, crystal) : null}
        placeholder="Choose from the guide"
        leading={
          crystal ? (
            <CrystalImage
              crystal={crystal}
              size="thumbnail"
              className="-ml-1.5 h-8 w-8 rounded-md"
            />
          ) : (
            <Icon icon={Gem} size={18} color="foregroundMuted" />
          )
        }
        clearLabel="Clear crystal"
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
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
