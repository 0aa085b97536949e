import type { ComponentType, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  as?: ComponentType<TextFieldProps>;
};

/** A text field bound to a react-hook-form value, with its error beside it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  as: Input = TextField,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
