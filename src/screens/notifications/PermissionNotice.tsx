import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SettingsNotice } from '@/components/SettingsNotice';

import { useNotificationPermission } from './use-notification-permission';

/** Says what notifications are good for here, before the system's own question. It shows until answered. */
export function PermissionPrompt({ reason }: { reason: string }) {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined') return null;

  return (
    <Notice tone="neutral" icon="notifications" message={reason}>
      <Button compact variant="outline" label="Turn on notifications" onPress={requestPermission} />
    </Notice>
  );
}

export function PermissionDeniedNotice() {
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') return null;

  return (
    <SettingsNotice
      icon="notifications-off"
      message="Notifications are off in your phone’s Settings. You still get badges and emails."
    />
  );
}
