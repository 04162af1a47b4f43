import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children?: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FormField({ label, hint, errorMessage, children }: FormFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="captionMedium" color="danger">
          {errorMessage}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
