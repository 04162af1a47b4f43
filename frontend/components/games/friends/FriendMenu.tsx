import { useState, type ReactNode } from 'react';
import { friendsApi } from '@/api/friendsApi';
import type { Friend } from '@/api/generated/endpoints';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { showSuccessToast } from '@/services/toast';
import { FRIEND_ACTIONS, type FriendAction } from './friendActions';

interface FriendMenuProps {
  friend: Friend;
  /** Called once both sheets have left the screen. It must unmount the menu. */
  onClose: () => void;
}

/** Opens when it mounts. It lists the actions for `friend`, then confirms the chosen one. */
export function FriendMenu({ friend, onClose }: FriendMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const [chosenAction, setChosenAction] = useState<FriendAction | null>(null);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  async function runAction({ endpointName, successMessage }: FriendAction): Promise<void> {
    const { error } = await dispatch(
      friendsApi.endpoints[endpointName].initiate({ id: friend.customerId }),
    );
    if (!error) showSuccessToast(successMessage);
  }

  return (
    <>
      <Sheet
        title={friend.displayName}
        isOpen={chosenAction === null}
        onClose={chosenAction ? () => setIsConfirmationOpen(true) : onClose}
      >
        <ListGroup>
          {FRIEND_ACTIONS.filter(({ statuses }) => statuses.includes(friend.status)).map(
            (action) => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                onPress={() => setChosenAction(action)}
              />
            ),
          )}
        </ListGroup>
      </Sheet>
      {chosenAction && (
        <ConfirmSheet
          isOpen={isConfirmationOpen}
          title={chosenAction.formatQuestion(friend.displayName)}
          message={chosenAction.consequence}
          confirmLabel={chosenAction.label}
          isDestructive
          onConfirm={() => runAction(chosenAction)}
          onClose={onClose}
        />
      )}
    </>
  );
}
