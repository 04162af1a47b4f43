import Share from 'lucide-react-native/icons/share';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { ShareCardPanel } from './ShareCardPanel';

interface ShareCardButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'className'
> {
  /** A CrystalShareCard or ResultShareCard. It mounts each time the preview opens. */
  children: ReactNode;
}

/** Previews `children` as a 1080 × 1350 image, and offers it to the system share sheet. */
export function ShareCardButton({ children, ...buttonProps }: ShareCardButtonProps): ReactNode {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const closePreview = (): void => setIsPreviewOpen(false);

  return (
    <>
      <Button
        label="Share card"
        icon={Share}
        onPress={() => setIsPreviewOpen(true)}
        {...buttonProps}
      />
      <Sheet
        title="Your card"
        isOpen={isPreviewOpen}
        onClose={closePreview}
        headerAction={<TextButton label="Cancel" onPress={closePreview} />}
      >
        <ShareCardPanel card={children} onShared={closePreview} />
      </Sheet>
    </>
  );
}
