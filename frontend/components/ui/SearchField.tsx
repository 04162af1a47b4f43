import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder, which is also the accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
}: SearchFieldProps): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-control border border-border bg-surface pl-3.5',
        className,
      )}
    >
      <Icon icon={Search} size={18} color="foregroundMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 rounded-control px-2.5"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
