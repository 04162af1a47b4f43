import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useStartTransfer } from '@/hooks/useStartTransfer';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { shareCollectionCsv } from '@/store/collection/collectionThunks';
import { MenuSheet, type MenuOption } from './MenuSheet';

export function CollectionMenuButton(): ReactNode {
  const dispatch = useAppDispatch();
  const startTransfer = useStartTransfer();
  const hasItems = useAppSelector(selectCollectionItems).length > 0;
  const [isOpen, setIsOpen] = useState(false);

  const transferOptions: MenuOption[] = [
    {
      title: 'Back up now',
      subtitle: 'Saves your crystals, photos and wishlist to your account',
      icon: CloudUpload,
      onSelect: () => startTransfer('backup'),
    },
    {
      title: 'Restore from backup',
      subtitle: 'Merges your backup with what’s on this phone',
      icon: CloudDownload,
      onSelect: () => startTransfer('restore'),
    },
  ];
  const exportOption: MenuOption = {
    title: 'Export as CSV',
    subtitle: 'A spreadsheet of your names, dates, prices and notes',
    icon: FileSpreadsheet,
    onSelect: () => dispatch(shareCollectionCsv()),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Backup and export"
        variant="surface"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title="Backup and export"
        options={hasItems ? [...transferOptions, exportOption] : transferOptions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
