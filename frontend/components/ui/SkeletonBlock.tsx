import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonBlockProps {
  className: string;
}

export function SkeletonBlock({ className }: SkeletonBlockProps): ReactNode {
  return <View className={clsx('bg-border', className)} />;
}
