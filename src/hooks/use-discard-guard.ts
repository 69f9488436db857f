import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmAction } from '@/components/overlay';
import { useStackNavigation } from '@/navigation/stack';

type RunningSave = { deferredAction?: NavigationAction };

function confirmDiscard() {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here won’t be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Asks before the screen is removed with unsaved changes: by its back button, the iOS swipe or Android's back. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useStackNavigation();
  const runningSaveRef = useRef<RunningSave>(undefined);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (runningSaveRef.current) runningSaveRef.current.deferredAction = action;
    else if (await confirmDiscard()) navigation.dispatch(action);
  });

  /** Defers leaving until `save` resolves, and then leaves without asking. If it rejects, the screen stays. */
  async function runSave(save: () => Promise<unknown>) {
    const runningSave: RunningSave = {};
    runningSaveRef.current = runningSave;
    try {
      await save();
    } finally {
      runningSaveRef.current = undefined;
    }
    if (runningSave.deferredAction) navigation.dispatch(runningSave.deferredAction);
  }

  return { runSave };
}
