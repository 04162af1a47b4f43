import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

interface BrowseShopButtonProps {
  variant?: 'primary' | 'secondary';
}

export function BrowseShopButton({ variant }: BrowseShopButtonProps): ReactNode {
  const router = useRouter();
  return (
    <Button label="Browse the shop" variant={variant} onPress={() => router.dismissTo('/shop')} />
  );
}
