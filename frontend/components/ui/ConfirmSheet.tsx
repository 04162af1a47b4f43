import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed, so it may navigate or present another sheet. */
  onConfirm: () => void;
  /** Called on every close, before `onConfirm`. It must set `isOpen` to false. */
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const [choice, setChoice] = useState<'confirm' | 'cancel' | null>(null);

  function handleClose(): void {
    setChoice(null);
    onClose();
    if (choice === 'confirm') onConfirm();
  }

  return (
    <Sheet title={title} isOpen={isOpen && choice === null} onClose={handleClose}>
      <Text color="foregroundMuted" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => setChoice('confirm')}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => setChoice('cancel')} />
    </Sheet>
  );
}
