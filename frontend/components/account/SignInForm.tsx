import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';
import { convertToApiError } from '@/api/apiError';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { signIn } from '@/store/account/sessionThunks';
import { openWebsiteLink } from '@/store/linkThunks';

const credentialsSchema = z.object({
  email: z.string().trim().includes('@', { message: 'Enter the email address of your account' }),
  password: z.string().min(1, 'Enter your password'),
});

export function SignInForm(): ReactNode {
  const dispatch = useAppDispatch();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit((credentials) =>
    dispatch(signIn(credentials)).catch((error: unknown) =>
      setError('root', { message: convertToApiError(error).message }),
    ),
  );
  const serverMessage = formState.errors.root?.message;

  return (
    <View className="gap-3">
      <ControlledTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        // iOS offers saved passwords on a username field, and only contacts on an email field.
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <ControlledTextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <TextButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="foregroundMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
          <TextButton
            label="Forgot password"
            onPress={() => dispatch(openWebsiteLink('passwordResetUrl'))}
          />
        </View>
      </View>
      {serverMessage !== undefined && (
        <Notice tone="danger" icon={CircleAlert} message={serverMessage} />
      )}
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      <Button
        label="Create account"
        variant="secondary"
        onPress={() => dispatch(openWebsiteLink('registrationUrl'))}
      />
    </View>
  );
}
