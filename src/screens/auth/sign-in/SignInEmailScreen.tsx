import { sendSignInCode } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ScreenProps } from '@/navigation/stack';

import { EmailForm } from '../email-code/EmailForm';

export function SignInEmailScreen({ navigation, route }: ScreenProps<'SignInEmail'>) {
  const fallbackReason = route.params?.fallbackReason;
  useAnnouncement(fallbackReason);

  return (
    <EmailForm
      header={<Header back title="Sign in or join" subtitle="No password needed" />}
      label="Email"
      sendCode={sendSignInCode}
      onCodeSent={(sentCode) => navigation.navigate('SignInCode', sentCode)}
    >
      {fallbackReason ? (
        <Notice icon="finger-print" message={fallbackReason} />
      ) : (
        <AppText color="textMuted">
          We’ll email you a 6-digit code. New here? Use the address your community knows.
        </AppText>
      )}
    </EmailForm>
  );
}
