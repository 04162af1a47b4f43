import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { WebsiteLinkRow } from '@/components/account/WebsiteLinkRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function HelpMenu(): ReactNode {
  const router = useRouter();
  return (
    <>
      <SectionHeader title="Help and about" />
      <ListGroup>
        <WebsiteLinkRow linkName="contactUrl" />
        <WebsiteLinkRow linkName="returnsUrl" />
        <WebsiteLinkRow linkName="privacyUrl" />
        <ListRow
          icon={Camera}
          title="Photo credits"
          onPress={() => router.navigate('/photo-credits')}
        />
      </ListGroup>
    </>
  );
}
