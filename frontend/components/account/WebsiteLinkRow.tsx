import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openWebsiteLink } from '@/store/linkThunks';

const WEBSITE_LINKS = {
  contactUrl: { title: 'Contact us', icon: Mail },
  returnsUrl: { title: 'Returns', icon: Undo2 },
  privacyUrl: { title: 'Privacy policy', icon: FileText },
  accountDeletionUrl: { title: 'Delete my account', icon: UserRoundX },
};

interface WebsiteLinkRowProps {
  linkName: keyof typeof WEBSITE_LINKS;
  subtitle?: string;
}

export function WebsiteLinkRow({ linkName, subtitle }: WebsiteLinkRowProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      {...WEBSITE_LINKS[linkName]}
      subtitle={subtitle}
      onPress={() => dispatch(openWebsiteLink(linkName))}
    />
  );
}
