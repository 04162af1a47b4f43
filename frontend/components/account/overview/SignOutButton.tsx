import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { signOut } from '@/store/account/sessionThunks';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon={LogOut}
        onPress={() => setIsConfirmationOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        title="Sign out?"
        message="Your collection and wishlist stay on this phone. Your basket, points and prizes are saved with your account."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}
