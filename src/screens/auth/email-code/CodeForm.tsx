import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError, FormLayout } from '@/components/form';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { playErrorHaptic } from '@/lib/haptics';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import type { CodeSender, SentCode } from './request-code';
import { ResendButton } from './ResendButton';

type CodeFormProps = {
  header: ReactNode;
  submitLabel: string;
  sentCode: SentCode;
  sendCode: CodeSender;
  onSubmit: (code: string) => Promise<unknown>;
};

/** The second step of verifying an address. It submits as soon as the code is complete. */
export function CodeForm({ header, submitLabel, sentCode, sendCode, onSubmit }: CodeFormProps) {
  const [code, setCode] = useState('');
  const {
    mutate: submitCode,
    isPending,
    error,
    reset,
  } = useMutation({
    mutationFn: onSubmit,
    onError(failure) {
      playErrorHaptic();
      if (hasErrorCode(failure, 'wrong_code')) setCode('');
    },
  });

  function handleChange(nextCode: string) {
    if (isPending) return;
    setCode(nextCode);
    reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  const footer = (
    <Button
      label={submitLabel}
      busy={isPending}
      disabled={code.length < CODE_LENGTH}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <FormLayout header={header} footer={footer}>
      <Column gap="xxs">
        <AppText color="textMuted">Enter the 6-digit code we sent to</AppText>
        <AppText variant="row" maxScale={1.4}>
          {sentCode.email}
        </AppText>
      </Column>
      <Column gap="sm">
        <CodeInput value={code} isInvalid={hasErrorCode(error, 'wrong_code')} onChange={handleChange} />
        {error && <FieldError announce message={getErrorMessage(error)} />}
        <ResendButton sentCode={sentCode} sendCode={sendCode} />
      </Column>
      <Notice
        tone="neutral"
        icon="mail-unread-outline"
        message="The code works for 10 minutes. If it isn’t in your inbox, look in spam."
      />
    </FormLayout>
  );
}
