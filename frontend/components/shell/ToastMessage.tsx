import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ToastMessageProps {
  message: string;
  isError?: boolean;
}

export function ToastMessage({ message, isError }: ToastMessageProps): ReactNode {
  useAnnouncement(message);

  return (
    <View
      className="mx-gutter flex-row items-center gap-3 self-stretch rounded-card border border-border bg-surface p-4"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <Text variant="bodyMedium" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
