import { SettingsNotice } from '../SettingsNotice';

export function PhotoAccessNotice() {
  return (
    <SettingsNotice
      icon="images"
      message="Porchlight can’t open your photo library. Allow access in Settings to add photos. Only the ones you choose are uploaded."
    />
  );
}
