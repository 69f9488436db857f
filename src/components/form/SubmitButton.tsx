import { useIsOnline } from '@/api';

import { Button, type ButtonProps } from '../Button';

/** A button for an action that needs the server. Offline, it is disabled and says why. */
export function SubmitButton(buttonProps: ButtonProps) {
  const isOnline = useIsOnline();
  if (isOnline) return <Button {...buttonProps} />;
  return <Button {...buttonProps} disabled icon="cloud-offline-outline" label="You’re offline" />;
}
