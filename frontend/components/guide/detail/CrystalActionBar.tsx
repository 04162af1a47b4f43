import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';

interface CrystalActionBarProps {
  crystalId: string;
}

export function CrystalActionBar({ crystalId }: CrystalActionBarProps): ReactNode {
  const router = useRouter();
  return (
    <ActionBar className="flex-row">
      <Button
        label="Add to my collection"
        variant="secondary"
        className="shrink grow"
        onPress={() => router.navigate({ pathname: '/collection/edit', params: { crystalId } })}
      />
      <Button
        label="Shop this crystal"
        className="shrink grow"
        onPress={() => router.navigate({ pathname: '/products', params: { crystalId } })}
      />
    </ActionBar>
  );
}
