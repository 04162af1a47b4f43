import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function SettingsMenu(): ReactNode {
  const router = useRouter();
  return (
    <>
      <SectionHeader title="Settings" />
      <ListGroup>
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => router.navigate('/notifications')}
        />
        <ListRow
          icon={Shield}
          title="Privacy and data"
          onPress={() => router.navigate('/privacy')}
        />
      </ListGroup>
    </>
  );
}
