import { getErrorMessage, hasErrorCode } from '@/api';
import { createPasskeyChallenge, createPasskeySession } from '@/api/generated';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { playSuccessHaptic } from '@/lib/haptics';
import { useAdapters } from '@/platform';
import { signIn } from '@/stores/session';

import { getDeviceName } from '../device-name';

const fallbackReasons = {
  unsupported: 'This phone doesn’t support passkeys. Continue with email instead.',
  cancelled: 'No passkey was used. Continue with email, and you can add one afterwards.',
  failed: 'That passkey didn’t work. Continue with email instead.',
};

/** Signs in with a passkey, or calls `onFallback` with the reason to use email instead. */
export function usePasskeySignIn(onFallback: (reason: string) => void) {
  const adapters = useAdapters();

  return useExclusiveAction(async () => {
    try {
      if (!adapters.passkeys.isSupported()) return onFallback(fallbackReasons.unsupported);
      const { data: challenge } = await createPasskeyChallenge();
      const credential = await adapters.passkeys.getCredential(challenge.options);
      if (!credential) return onFallback(fallbackReasons.cancelled);

      const { data: session } = await createPasskeySession({
        body: { credential, deviceName: getDeviceName() },
      });
      await signIn(adapters, session);
      playSuccessHaptic();
    } catch (error) {
      const isPasskeyFailure = hasErrorCode(error, 'unexpected_error', 'passkey_rejected');
      onFallback(isPasskeyFailure ? fallbackReasons.failed : getErrorMessage(error));
    }
  });
}
