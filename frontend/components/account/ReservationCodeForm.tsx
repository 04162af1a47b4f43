import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { convertToApiError } from '@/api/apiError';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { MessageHero } from '@/components/ui/MessageHero';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { playSuccessHaptic } from '@/services/haptics';
import { redeemReservationCode } from '@/store/account/reservationCodeThunks';

const MAX_CODE_LENGTH = 100;

const codeSchema = z.object({ code: z.string().trim().min(1, 'Enter the code that we sent you') });

export function ReservationCodeForm(): ReactNode {
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(async ({ code }) => {
    try {
      await dispatch(redeemReservationCode(code));
      playSuccessHaptic();
    } catch (error) {
      setError('code', { message: convertToApiError(error).message });
    }
  });

  if (formState.isSubmitSuccessful) return <Redirect href="/basket" />;

  return (
    <ScrollContent>
      <Text color="foregroundMuted">
        Claimed a piece in a live sale’s chat? Enter the code we sent you to put it in your basket.
      </Text>
      <ControlledTextField
        control={control}
        name="code"
        label="Claim code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      <Button label="Add my claim" isLoading={formState.isSubmitting} onPress={submitForm} />
      <MessageHero
        overline="Just this once"
        message="We’ll remember your chat name, so your next claims go straight to your basket."
        className="mt-2"
      />
    </ScrollContent>
  );
}
