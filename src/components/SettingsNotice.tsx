import { useAdapters } from '@/platform';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';

/** Explains a denied permission, with a button that opens the system Settings. */
export function SettingsNotice({ icon, message }: { icon: IconName; message: string }) {
  const { settings } = useAdapters();
  return (
    <Notice tone="warning" icon={icon} message={message}>
      <Button compact variant="outline" label="Open Settings" onPress={settings.openSettings} />
    </Notice>
  );
}
