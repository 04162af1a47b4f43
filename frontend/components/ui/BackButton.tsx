import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const goBack = useGoBack();
  return <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />;
}
