import { getErrorMessage, hasErrorCode, invalidateTags } from '@/api';
import { createPasskey, createRegistrationChallenge } from '@/api/generated';
import { showToast } from '@/components/overlay';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useAdapters } from '@/platform';

import { getDeviceName } from '../device-name';

const SYSTEM_FAILURE_MESSAGE =
  'This phone couldn’t make a passkey. It may have one already, or need a screen lock.';

/** Registers a passkey for this device and reports the outcome in a toast. A cancellation is silent. */
export function useAddPasskey() {
  const { passkeys } = useAdapters();

  return useExclusiveAction(async () => {
    try {
      const { data: challenge } = await createRegistrationChallenge();
      const credential = await passkeys.createCredential(challenge.options);
      if (!credential) return;
      await createPasskey({ body: { credential, deviceName: getDeviceName() } });
      await invalidateTags('auth');
      showToast('Passkey added');
    } catch (error) {
      showToast(
        hasErrorCode(error, 'unexpected_error') ? SYSTEM_FAILURE_MESSAGE : getErrorMessage(error),
        'error',
      );
    }
  });
}
