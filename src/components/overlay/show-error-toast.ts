import { getErrorMessage } from '@/api';

import { showToast } from './overlay-store';

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), 'error');
}
