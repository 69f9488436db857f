import { getErrorMessage, invalidateTags } from '@/api';
import { confirmAction, showToast } from '@/components/overlay';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';

type AdmissionAction = {
  confirmation?: Parameters<typeof confirmAction>[0];
  /** Resolves to the message that reports the success. */
  sendRequest: () => Promise<string>;
};

/** Decisions and roster changes also affect the admins' member list and the directory. */
export function refreshAdmission() {
  void invalidateTags('moderation', 'member');
  return invalidateTags('admission');
}

/** Sends an action and reports its result. It refreshes after a failure too, to show what another admin did. */
export function useAdmissionAction({ confirmation, sendRequest }: AdmissionAction) {
  return useExclusiveAction(async () => {
    if (confirmation && !(await confirmAction(confirmation))) return;
    try {
      showToast(await sendRequest());
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
    await refreshAdmission();
  });
}
