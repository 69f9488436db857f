import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';

import type { ZodForm } from './use-zod-form';

/** Binds any control to a form field: `<Stepper {...useFormField(form, 'guests')} />`. */
export function useFormField<Input extends FieldValues, Output, Name extends Path<Input>>(
  form: ZodForm<Input, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  const onChange: (value: PathValue<Input, Name>) => void = field.onChange;
  return { value: field.value, onChange, error: fieldState.error?.message };
}
