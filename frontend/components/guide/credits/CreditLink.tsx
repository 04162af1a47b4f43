import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/toast';

interface CreditLinkProps {
  label: string;
  accessibilityLabel: string;
  url: string;
}

export function CreditLink({ label, accessibilityLabel, url }: CreditLinkProps): ReactNode {
  const { linkOpener } = useServices();

  function openLink(): void {
    linkOpener.openWebPage(url).catch(() => showErrorToast('We couldn’t open that page.'));
  }

  return (
    <Pressable
      role="link"
      aria-label={accessibilityLabel}
      onPress={openLink}
      className="min-h-11 flex-row items-center gap-1 active:opacity-60"
    >
      <Text variant="captionStrong" color="accentForeground" className="shrink">
        {label}
      </Text>
      <Icon icon={ExternalLink} size={13} color="accentForeground" />
    </Pressable>
  );
}
