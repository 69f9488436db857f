import { hasErrorCode } from '@/api';
import { confirmAction, showErrorToast, showToast } from '@/components/overlay';
import type { ConfirmationOptions } from '@/components/overlay/overlay-store';

import { useExclusiveAction } from './use-exclusive-action';

export type ConfirmedAction = {
  confirmation?: ConfirmationOptions;
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
};

/**
 * Confirms an action, sends it and reports the result. It calls `refreshData` after a refusal too, which
 * usually means stale data. Pass a promise for an action whose wording must be fetched.
 */
export function useConfirmedAction(refreshData: () => Promise<unknown>) {
  return useExclusiveAction(async (action: ConfirmedAction | Promise<ConfirmedAction>) => {
    try {
      const { confirmation, sendRequest, successMessage } = await action;
      if (confirmation && !(await confirmAction(confirmation))) return;
      await sendRequest();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'network_error')) return;
    }
    await refreshData();
  });
}
