import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MenuSheet } from '@/components/collection/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { SortOrder } from '@/utils/collection/collectionSearch';

const SORT_OPTIONS = [
  { value: 'added', title: 'Recently added', icon: Clock },
  { value: 'name', title: 'Name, A to Z', icon: ArrowDownAZ },
  { value: 'acquired', title: 'Recently acquired', icon: CalendarDays },
  { value: 'price', title: 'Highest price', icon: PoundSterling },
] as const;

interface SortButtonProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ sortOrder, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = SORT_OPTIONS.map(({ value, ...option }) => ({
    ...option,
    isChecked: value === sortOrder,
    onSelect: () => onChange(value),
  }));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={ArrowUpDown} label="Sort" variant="surface" onPress={openSheet} />
      <MenuSheet
        title="Sort by"
        options={options}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
