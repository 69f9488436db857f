import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmAction } from '@/components/overlay';

function confirmDiscard() {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here won’t be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/**
 * Asks before the screen is removed with unsaved changes: by its back button, the iOS swipe or Android's
 * back button. Navigation inside the callback of the returned `runUnguarded` leaves without asking.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isSuspendedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSuspendedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function runUnguarded(action: () => unknown) {
    isSuspendedRef.current = true;
    try {
      await action();
    } finally {
      isSuspendedRef.current = false;
    }
  }

  return { runUnguarded };
}
