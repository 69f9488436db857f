import { ActionSheet } from './ActionSheet';
import { ConfirmationDialog } from './ConfirmationDialog';
import { useOverlayStore } from './overlay-store';
import { Toast } from './Toast';

/** Renders what `confirmAction`, `showActionSheet` and `showToast` request. Mount it once, last. */
export function OverlayHost() {
  const { actionSheet, confirmation, toast } = useOverlayStore();
  return (
    <>
      {actionSheet && <ActionSheet {...actionSheet} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
