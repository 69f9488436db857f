import type { PropsWithChildren, ReactNode } from 'react';

import { zEmailInput } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { FormLayout, FormTextField, SubmitMessages, useFormSubmit, useZodForm } from '@/components/form';

import { type CodeSender, requestCode, type SentCode } from './request-code';

type EmailFormProps = PropsWithChildren<{
  header: ReactNode;
  label: string;
  sendCode: CodeSender;
  onCodeSent: (sentCode: SentCode) => void;
}>;

/** The first step of verifying an address. `children` introduce the field. */
export function EmailForm({ header, label, sendCode, onCodeSent, children }: EmailFormProps) {
  const form = useZodForm(zEmailInput, { email: '' }, { email: 'Enter an address like name@example.org.' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ email }) =>
    onCodeSent(await requestCode(sendCode, email)),
  );

  // The button stays enabled offline, so that an unreachable server gives a message and a retry.
  const footer = (
    <>
      <SubmitMessages errorMessage={errorMessage} />
      <Button label="Send code" busy={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormLayout header={header} footer={footer}>
      {children}
      <FormTextField
        form={form}
        name="email"
        label={label}
        placeholder="name@example.org"
        privacyNote="Only you and the admins can see your email."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
    </FormLayout>
  );
}
