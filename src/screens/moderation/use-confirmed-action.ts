import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, invalidateTags } from '@/api';
import { confirmAction, showToast } from '@/components/overlay';

import { refreshContent } from './refresh-content';

export type ConfirmedAction = {
  confirmation: Parameters<typeof confirmAction>[0];
  sendRequest: () => Promise<unknown>;
  successMessage: string;
};

async function confirmAndSend(action: ConfirmedAction | (() => Promise<ConfirmedAction>)) {
  const { confirmation, sendRequest, successMessage } =
    typeof action === 'function' ? await action() : action;
  if (!(await confirmAction(confirmation))) return;
  await sendRequest();
  showToast(successMessage);
  await refreshContent();
}

/** Confirms an action, sends it and reports the result. Pass a function if the wording must be fetched first. */
export function useConfirmedAction() {
  const { mutate, isPending } = useMutation({
    mutationFn: confirmAndSend,
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      // After a conflict, the list must show what the other admin decided.
      void invalidateTags('moderation');
    },
  });
  return [mutate, isPending] as const;
}
