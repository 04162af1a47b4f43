import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';

interface RetryNoticeProps {
  message: string;
  onRetry: () => unknown;
}

/** Replaces one section that failed to load while the rest of the screen works. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactNode {
  return (
    <Notice
      tone="neutral"
      message={message}
      action={<TextButton label="Try again" onPress={onRetry} />}
    />
  );
}
