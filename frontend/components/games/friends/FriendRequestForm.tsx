import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { convertToApiError } from '@/api/apiError';
import { friendsApi } from '@/api/friendsApi';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { useAppDispatch } from '@/hooks/useAppStore';
import { playSuccessHaptic } from '@/services/haptics';
import { showSuccessToast } from '@/services/toast';
import { UNTRACKED } from '@/store/requestOptions';
import { extractInviteCode } from '@/utils/inviteCode';

const MAX_CODE_LENGTH = 40;

const inviteCodeSchema = z
  .string()
  .min(1, 'Enter your friend’s invite code')
  .max(MAX_CODE_LENGTH, 'That’s too long. A code looks like ABCD-2345.');

const requestSchema = z.object({
  inviteCode: z.string().transform(extractInviteCode).pipe(inviteCodeSchema),
});

interface FriendRequestFormProps {
  onSent: () => void;
}

export function FriendRequestForm({ onSent }: FriendRequestFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { inviteCode: '' },
  });

  const submitForm = handleSubmit(async (body) => {
    const { data: friend, error } = await dispatch(
      friendsApi.endpoints.sendFriendRequest.initiate({ body }, UNTRACKED),
    );
    if (!friend) return setError('inviteCode', { message: convertToApiError(error).message });
    playSuccessHaptic();
    showSuccessToast(
      friend.status === 'accepted'
        ? `You and ${friend.displayName} are friends`
        : `Request sent to ${friend.displayName}`,
    );
    onSent();
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="inviteCode"
        label="Your friend’s invite code"
        hint="They’ll join your leaderboard once they accept."
        placeholder="ABCD-2345"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      <Button label="Send request" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
