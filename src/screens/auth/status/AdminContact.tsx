import { openURL } from 'expo-linking';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { showToast } from '@/components/overlay';
import { useViewer } from '@/stores/session';

function composeEmail(address: string) {
  const url = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  openURL(url).catch(() => showToast(`No mail app is set up. Write to ${address}.`, 'info'));
}

export function AdminContact() {
  const { contactEmail } = useViewer().community;
  if (!contactEmail) return null;

  return (
    <Column gap="sm">
      <Button icon="mail-outline" label="Email the admins" onPress={() => composeEmail(contactEmail)} />
      <AppText selectable variant="secondary" color="textMuted" align="center">
        {contactEmail}
      </AppText>
    </Column>
  );
}
