import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export interface MenuOption {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  /** Makes the option a radio button. */
  isChecked?: boolean;
  /** Called after the sheet has closed, so it may navigate or present another sheet. */
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  options: MenuOption[];
  isOpen: boolean;
  /** It must set `isOpen` to false. */
  onClose: () => void;
}

export function MenuSheet({ title, options, isOpen, onClose }: MenuSheetProps): ReactNode {
  const [selectedOption, setSelectedOption] = useState<MenuOption | null>(null);

  function handleClose(): void {
    setSelectedOption(null);
    onClose();
    selectedOption?.onSelect();
  }

  return (
    <Sheet title={title} isOpen={isOpen && selectedOption === null} onClose={handleClose}>
      <ListGroup>
        {options.map((option) => (
          <Pressable
            key={option.title}
            role={option.isChecked === undefined ? 'button' : 'radio'}
            aria-checked={option.isChecked}
            onPress={() => setSelectedOption(option)}
            className="active:opacity-60"
          >
            <ListRow
              title={option.title}
              subtitle={option.subtitle}
              icon={option.icon}
              trailing={option.isChecked && <Icon icon={Check} color="accentForeground" />}
            />
          </Pressable>
        ))}
      </ListGroup>
    </Sheet>
  );
}
