import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api';
import type { PrivacyInput } from '@/api/generated';
import { updatePrivacySettingsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/components/overlay';
import { useViewer } from '@/stores/session';

import { applyViewerUpdate } from './apply-viewer-update';

/** The returned viewer shows each change at once, and reverts it if the server does not save it. */
export function usePrivacySettings() {
  const savedViewer = useViewer();
  const [pendingChanges, setPendingChanges] = useState<PrivacyInput>({});
  const { mutate } = useMutation({
    ...updatePrivacySettingsMutation(),
    // A scope sends the changes one at a time, in the order in which they were made.
    scope: { id: 'privacySettings' },
    onSuccess: applyViewerUpdate,
    onError: (error) => showToast(`That change wasn’t saved. ${getErrorMessage(error)}`, 'error'),
  });

  function changeSetting(name: keyof PrivacyInput, value: boolean) {
    setPendingChanges((changes) => ({ ...changes, [name]: value }));
    // Only the latest call's callback runs, so nothing reverts while another change is in flight.
    mutate({ body: { [name]: value } }, { onSettled: () => setPendingChanges({}) });
  }

  return { viewer: { ...savedViewer, ...pendingChanges }, changeSetting };
}
