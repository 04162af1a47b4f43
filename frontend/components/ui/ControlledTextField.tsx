import type { ComponentProps, ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to one field of a react-hook-form form. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
