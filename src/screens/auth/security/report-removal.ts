import { hasErrorCode, invalidateTags } from '@/api';
import { showErrorToast, showToast } from '@/components/overlay';

/** Awaits the deletion of a passkey or a session. One that is gone already counts as deleted. */
export async function reportRemoval(request: Promise<unknown>, successMessage: string): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) return showErrorToast(error);
  }
  await invalidateTags('auth');
  showToast(successMessage);
}
