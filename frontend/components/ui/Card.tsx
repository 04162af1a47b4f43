import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

/** A bordered surface with no padding of its own. */
export function Card({ onPress, className, ...viewProps }: CardProps): ReactNode {
  const cardClassName = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    className,
  );
  if (!onPress) return <View className={cardClassName} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
      {...viewProps}
    />
  );
}
