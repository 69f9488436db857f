import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/overlay';
import { useSettingsPrompt } from '@/hooks/use-settings-prompt';
import type { Point } from '@/lib/geo';
import { useAdapters } from '@/platform';

export function LocateButton({ onLocate }: { onLocate: (position: Point) => void }) {
  const { location } = useAdapters();
  const offerSettings = useSettingsPrompt({
    title: 'Location is off for Porchlight',
    message: 'Allow it in Settings to see the stays around you. Other members never see where you are.',
  });

  async function locateDevice() {
    try {
      if (await location.requestPermission()) onLocate(await location.getPosition());
      else await offerSettings();
    } catch {
      showToast('We couldn’t find you. Check that location services are on.', 'error');
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="locate"
      label="Show my location"
      onPress={locateDevice}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
