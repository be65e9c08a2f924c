import { TextField } from '@/components/TextField';
import { useTranslate } from '@/hooks/useTranslate';
import type { ConnectionFormValues, FieldErrorCode, TextFieldName } from '@/services/setup/connectionForm';
import type { ComponentProps, ReactElement } from 'react';
import { Controller } from 'react-hook-form';

interface FormFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: TextFieldName;
}

/** A text field of the connection form, with its label and its validation error. */
export function FormField({ name, ...textFieldProps }: FormFieldProps): ReactElement {
  const t = useTranslate();
  return (
    <Controller<ConnectionFormValues, TextFieldName>
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          label={t(`setup:fields.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error && t(`setup:errors.${error.message as FieldErrorCode}`)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          {...textFieldProps}
        />
      )}
    />
  );
}
