import type { ReactNode } from 'react';
import { useUnblockCustomerMutation, type BlockedCustomer } from '@/api/friendsApi';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { showSuccessToast } from '@/services/toast';
import { Avatar } from './Avatar';

interface BlockedCustomerRowProps {
  customer: BlockedCustomer;
}

export function BlockedCustomerRow({ customer }: BlockedCustomerRowProps): ReactNode {
  const [unblockCustomer, { isLoading }] = useUnblockCustomerMutation();
  const { id, displayName } = customer;

  async function handleUnblock(): Promise<void> {
    const { error } = await unblockCustomer({ id });
    if (!error) showSuccessToast(`${displayName} can send you requests again`);
  }

  return (
    <Card className="mb-3">
      <ListRow
        leading={<Avatar displayName={displayName} />}
        title={displayName}
        trailing={
          <TextButton
            label="Unblock"
            accessibilityLabel={`Unblock ${displayName}`}
            isDisabled={isLoading}
            onPress={handleUnblock}
          />
        }
      />
    </Card>
  );
}
