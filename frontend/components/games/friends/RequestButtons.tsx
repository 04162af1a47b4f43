import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAcceptFriendRequestMutation, useRemoveFriendMutation } from '@/api/friendsApi';
import type { Friend } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/services/haptics';
import { showSuccessToast } from '@/services/toast';

interface RequestButtonsProps {
  sender: Friend;
}

export function RequestButtons({ sender }: RequestButtonsProps): ReactNode {
  const [acceptRequest, { isLoading: isAccepting }] = useAcceptFriendRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useRemoveFriendMutation();
  const { customerId: id, displayName } = sender;

  async function handleAccept(): Promise<void> {
    const { error } = await acceptRequest({ id });
    if (error) return;
    playSuccessHaptic();
    showSuccessToast(`${displayName} is now on your leaderboard`);
  }

  return (
    <View className="flex-row gap-2 px-3.5 pb-3">
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${displayName}`}
        variant="secondary"
        isLoading={isDeclining}
        isDisabled={isAccepting}
        onPress={() => declineRequest({ id })}
        className="flex-1"
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${displayName}`}
        isLoading={isAccepting}
        isDisabled={isDeclining}
        onPress={handleAccept}
        className="flex-1"
      />
    </View>
  );
}
