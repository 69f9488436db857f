import { createSession, sendSignInCode } from '@/api/generated';
import { Header } from '@/components/Header';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/navigation/stack';
import { useAdapters } from '@/platform';
import { signIn } from '@/stores/session';

import { getDeviceName } from '../device-name';
import { CodeForm } from '../email-code/CodeForm';
import { schedulePasskeyOffer } from '../passkeys/passkey-offer-store';

export function SignInCodeScreen({ route: { params: sentCode } }: ScreenProps<'SignInCode'>) {
  const adapters = useAdapters();

  async function signInWithCode(code: string) {
    const { data: session } = await createSession({
      body: { email: sentCode.email, code, deviceName: getDeviceName() },
    });
    await signIn(adapters, session);
    schedulePasskeyOffer();
    playSuccessHaptic();
  }

  return (
    <CodeForm
      header={<Header back title="Check your email" />}
      submitLabel="Sign in"
      sentCode={sentCode}
      sendCode={sendSignInCode}
      onSubmit={signInWithCode}
    />
  );
}
