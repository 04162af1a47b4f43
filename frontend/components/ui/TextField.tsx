import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { FormField, type FormFieldProps } from './FormField';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = FormFieldProps & TextInputProps;

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-control border bg-surface px-3.5 py-3 focus:border-primary',
          errorMessage ? 'border-danger' : 'border-border',
          inputProps.multiline && 'h-32',
        )}
        {...inputProps}
      />
    </FormField>
  );
}
