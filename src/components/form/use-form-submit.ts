import { useState } from 'react';
import { useFormState, type FieldValues, type Path } from 'react-hook-form';

import { getErrorMessage, toApiError } from '@/api';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { playErrorHaptic } from '@/lib/haptics';

import type { ZodForm } from './use-zod-form';
import { INVALID_VALUE_MESSAGE } from './validation-messages';

/** The server's reasons are technical, so only its field names are used. */
function setServerFieldErrors<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  error: unknown,
) {
  const { code, fields } = toApiError(error);
  for (const path of Object.keys(fields)) {
    const [name = path] = path.split('.');
    if (!(name in form.getValues())) continue;
    const message =
      code === 'invalid_input' ? (form.messages[name] ?? INVALID_VALUE_MESSAGE) : getErrorMessage(error);
    form.setError(name as Path<Input>, { type: 'server', message }, { shouldFocus: true });
  }
}

/** Validates and calls `onSubmit`, one submission at a time. A rejection keeps the input and is reported. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const [requestErrorMessage, setRequestErrorMessage] = useState<string>();

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      playErrorHaptic();
      setServerFieldErrors(form, error);
      setRequestErrorMessage(getErrorMessage(error));
    }
  }

  const [submitForm, isSubmitting] = useExclusiveAction(() => {
    setRequestErrorMessage(undefined);
    return form.handleSubmit(submitValues, playErrorHaptic)();
  });

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const errorMessage = requestErrorMessage ?? (hasFieldErrors ? 'Check the highlighted fields.' : undefined);
  return { submitForm, isSubmitting, errorMessage };
}
