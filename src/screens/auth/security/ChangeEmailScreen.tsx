import { sendEmailChangeCode } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Header } from '@/components/Header';
import type { ScreenProps } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

import { EmailForm } from '../email-code/EmailForm';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { email } = useViewer();

  return (
    <EmailForm
      header={<Header back title="Change email" subtitle="Step 1 of 2 · New address" />}
      label="New email"
      sendCode={sendEmailChangeCode}
      onCodeSent={(sentCode) => navigation.navigate('ConfirmEmail', sentCode)}
    >
      <AppText color="textMuted">
        We’ll send a code to your new address. Once you enter it, we’ll tell {email} about the change.
      </AppText>
    </EmailForm>
  );
}
