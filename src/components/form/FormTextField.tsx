import { useController, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { getMaxLength, type ZodForm } from './use-zod-form';

type FormTextFieldProps<Input extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  form: ZodForm<Input, Output>;
  name: Path<Input>;
  /** The field that the keyboard's return key moves to. */
  nextField?: Path<Input>;
};

/** A `TextField` bound to a form field. Its counter takes the limit from the form's schema. */
export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextField,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      maxLength={getMaxLength(form.schema, name)}
      {...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...fieldProps}
    />
  );
}
