import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { showErrorToast, showToast } from '@/components/overlay';
import { useTheme } from '@/theme';

import { type CodeSender, requestCode, type SentCode } from './request-code';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Reads the clock on each tick, because timers stop while the member is in their mail app. */
function useSecondsUntil(time: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);
  return Math.ceil((time - now) / 1000);
}

export function ResendButton({ sentCode, sendCode }: { sentCode: SentCode; sendCode: CodeSender }) {
  const { sizes } = useTheme();
  const resend = useMutation({
    mutationFn: () => requestCode(sendCode, sentCode.email),
    onSuccess: () => showToast('Check your email for the latest code.', 'info'),
    onError: showErrorToast,
  });
  const remainingSeconds = useSecondsUntil((resend.data ?? sentCode).resendTime);

  return (
    <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
      {remainingSeconds > 0 ? (
        <AppText
          variant="secondary"
          color="textMuted"
          align="center"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          You can ask for a new code in {formatCountdown(remainingSeconds)}
        </AppText>
      ) : (
        <Button
          variant="text"
          icon="refresh"
          label="Send a new code"
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </Column>
  );
}
