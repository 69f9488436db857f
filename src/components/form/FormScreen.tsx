import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/use-discard-guard';

import type { ButtonVariant } from '../Button';
import { FooterSummaryRow, type FooterSummary } from '../Footer';
import { FormLayout } from './FormLayout';
import { SubmitButton } from './SubmitButton';
import { SubmitMessages } from './SubmitMessages';
import { useFormSubmit } from './use-form-submit';
import type { ZodForm } from './use-zod-form';

type FormScreenProps<Input extends FieldValues, Output> = {
  form: ZodForm<Input, Output>;
  header: ReactNode;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** Receives valid, trimmed values. It may navigate away without the discard prompt until it settles. */
  onSubmit: (values: Output) => Promise<unknown>;
  summary?: FooterSummary;
  /** Disables the submit button and says why. */
  disabledReason?: string;
  /** Decides whether leaving asks first. Defaults to whether any field differs from its default. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

export function FormScreen<Input extends FieldValues, Output>({
  form,
  header,
  submitLabel,
  submitVariant,
  onSubmit,
  summary,
  disabledReason,
  hasUnsavedChanges,
  children,
}: FormScreenProps<Input, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const { runSave } = useDiscardGuard(hasUnsavedChanges ?? isDirty);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, (values) =>
    runSave(() => onSubmit(values)),
  );

  const button = (
    <SubmitButton
      label={submitLabel}
      variant={submitVariant}
      busy={isSubmitting}
      disabled={Boolean(disabledReason)}
      onPress={submitForm}
    />
  );
  const footer = (
    <>
      <SubmitMessages errorMessage={errorMessage} disabledReason={disabledReason} />
      {summary ? <FooterSummaryRow {...summary}>{button}</FooterSummaryRow> : button}
    </>
  );
  return (
    <FormLayout header={header} footer={footer}>
      {children}
    </FormLayout>
  );
}
