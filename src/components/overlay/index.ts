export { confirmAction, showActionSheet, showToast, type SheetAction } from './overlay-store';
export { Sheet } from './Sheet';
export { showErrorToast } from './show-error-toast';
