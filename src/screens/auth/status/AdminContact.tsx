import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { composeEmail } from '@/components/open-link';
import { useViewer } from '@/stores/session';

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
