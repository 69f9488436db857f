import { changeEmail, sendEmailChangeCode } from '@/api/generated';
import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import type { ScreenProps } from '@/navigation/stack';
import { setViewer } from '@/stores/session';

import { CodeForm } from '../email-code/CodeForm';

const STEP_COUNT = 2;

export function ConfirmEmailScreen({ navigation, route: { params: sentCode } }: ScreenProps<'ConfirmEmail'>) {
  async function confirmEmail(code: string) {
    const { data: viewer } = await changeEmail({ body: { email: sentCode.email, code } });
    setViewer(viewer);
    showToast('Email changed');
    navigation.pop(STEP_COUNT);
  }

  return (
    <CodeForm
      header={<Header back title="Change email" subtitle="Step 2 of 2 · Confirm" />}
      submitLabel="Confirm new email"
      sentCode={sentCode}
      sendCode={sendEmailChangeCode}
      onSubmit={confirmEmail}
    />
  );
}
