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
        'flex-row items-center rounded-control border border-border bg-surface',
        className,
      )}
    >
      <View className="pointer-events-none absolute left-3.5">
        <Icon icon={Search} size={18} color="foregroundMuted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={clsx('min-w-0 flex-1 rounded-control pl-11', value === '' ? 'pr-2' : 'pr-11')}
      />
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
