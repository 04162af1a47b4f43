import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { FriendRequestForm } from './FriendRequestForm';

export function AddFriendButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button
        label="Enter a friend’s code"
        variant="secondary"
        icon={UserRoundPlus}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Add a friend"
        isOpen={isSheetOpen}
        onClose={closeSheet}
        headerAction={<TextButton label="Cancel" onPress={closeSheet} />}
      >
        <FriendRequestForm onSent={closeSheet} />
      </Sheet>
    </>
  );
}
