import type { PrivacyInput } from '@/api/generated';
import { SwitchRow } from '@/components/form';
import { MenuGroup } from '@/components/MenuGroup';

type PrivacySettings = Required<PrivacyInput>;

type PrivacySwitchesProps = {
  title: string;
  settings: PrivacySettings;
  onChange: (name: keyof PrivacySettings, value: boolean) => void;
};

export function PrivacySwitches({ title, settings, onChange }: PrivacySwitchesProps) {
  return (
    <MenuGroup title={title}>
      <SwitchRow
        icon="location-outline"
        label="Show my city"
        description="Listings and travel plans always show their own."
        value={settings.showLocation}
        onChange={(value) => onChange('showLocation', value)}
      />
      <SwitchRow
        icon="business-outline"
        label="Show my organization"
        description="On your profile and in search."
        value={settings.showOrganization}
        onChange={(value) => onChange('showOrganization', value)}
      />
      <SwitchRow
        icon="people-outline"
        label="List me in Fellows"
        description="Your posts, listings and chats link to your profile either way."
        value={settings.directoryVisible}
        onChange={(value) => onChange('directoryVisible', value)}
      />
    </MenuGroup>
  );
}
