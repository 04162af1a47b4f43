import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { trackUsageEvent } from '@/store/usageEvents';
import { ShareCardPreview } from './ShareCardPreview';

interface ShareCardPanelProps {
  card: ReactNode;
  /** Called after the system share sheet closes. */
  onShared: () => void;
}

/** The preview sheet's content. It shows errors itself, because the sheet covers any toast. */
export function ShareCardPanel({ card, onShared }: ShareCardPanelProps): ReactNode {
  const dispatch = useAppDispatch();
  const { fileSharer } = useServices();
  const [imageUri, setImageUri] = useState<string | null>(null);
  const [status, setStatus] = useState<'idle' | 'captureFailed' | 'sharing' | 'shareFailed'>(
    'idle',
  );
  const handleCaptureError = useCallback(() => setStatus('captureFailed'), []);

  async function shareImage(): Promise<void> {
    if (imageUri === null) return;
    setStatus('sharing');
    try {
      await fileSharer.sharePngImage(imageUri);
      dispatch(trackUsageEvent('card_shared'));
      onShared();
    } catch {
      setStatus('shareFailed');
    }
  }

  if (status === 'captureFailed') {
    return (
      <EmptyState
        icon={ImageOff}
        title="We couldn’t make your card"
        message="Check that your phone has some free storage, then try again."
      >
        <Button label="Try again" onPress={() => setStatus('idle')} />
      </EmptyState>
    );
  }

  return (
    <>
      <ShareCardPreview
        card={card}
        imageUri={imageUri}
        onCapture={setImageUri}
        onCaptureError={handleCaptureError}
      />
      {status === 'shareFailed' && (
        <Notice tone="danger" message="We couldn’t share your card. Please try again." />
      )}
      <Button
        label="Share"
        icon={Share}
        isDisabled={imageUri === null}
        isLoading={status === 'sharing'}
        onPress={shareImage}
      />
    </>
  );
}
