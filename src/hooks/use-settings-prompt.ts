import { confirmAction } from '@/components/overlay';
import { useAdapters } from '@/platform';

/** Returns a function that explains a denied permission and offers to open the system Settings. */
export function useSettingsPrompt(wording: { title: string; message: string }) {
  const { settings } = useAdapters();
  return async () => {
    if (await confirmAction({ ...wording, confirmLabel: 'Open Settings' })) await settings.openSettings();
  };
}
