import { useState } from 'react';

import { getErrorMessage, hasErrorCode, invalidateTags } from '@/api';
import { createPasskey, createRegistrationChallenge } from '@/api/generated';
import { showToast } from '@/components/overlay';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useAdapters } from '@/platform';

import { getDeviceName } from '../device-name';

const SYSTEM_FAILURE_MESSAGE =
  'This phone couldn’t make a passkey. It may have one already, or need a screen lock.';

/** Registers a passkey for this device. A cancellation is not an error. */
export function useAddPasskey() {
  const { passkeys } = useAdapters();
  const [errorMessage, setErrorMessage] = useState<string>();

  const [addPasskey, isAdding] = useExclusiveAction(async () => {
    setErrorMessage(undefined);
    try {
      const { data: challenge } = await createRegistrationChallenge();
      const credential = await passkeys.createCredential(challenge.options);
      if (!credential) return;
      await createPasskey({ body: { credential, deviceName: getDeviceName() } });
      await invalidateTags('auth');
      showToast('Passkey added');
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'unexpected_error') ? SYSTEM_FAILURE_MESSAGE : getErrorMessage(error),
      );
    }
  });

  return { addPasskey, isAdding, errorMessage };
}
