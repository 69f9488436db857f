import { useAdapters } from '@/platform';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function PhotoAccessNotice() {
  const { settings } = useAdapters();
  return (
    <Notice
      tone="warning"
      icon="images"
      message="Porchlight can’t open your photo library. Allow access in Settings to add photos. Only the ones you choose are uploaded."
    >
      <Button compact variant="outline" label="Open Settings" onPress={settings.openSettings} />
    </Notice>
  );
}
