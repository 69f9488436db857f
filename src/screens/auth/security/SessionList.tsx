import { deleteOtherSessions, deleteSession, type Session } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { confirmAction } from '@/components/overlay';
import { Tag } from '@/components/Tag';
import { formatTimeAgo } from '@/lib/format';

import { reportRemoval } from './report-removal';

function confirmSignOut(title: string): Promise<boolean> {
  return confirmAction({
    title,
    message: 'Signing in there again will take a code or a passkey.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
}

async function signOutOtherDevices() {
  if (!(await confirmSignOut('Sign out all other devices?'))) return;
  await reportRemoval(deleteOtherSessions(), 'Other devices signed out');
}

function SessionRow({ session }: { session: Session }) {
  const name = session.deviceName || 'Unnamed device';

  async function signOutDevice() {
    if (!(await confirmSignOut(`Sign out ${name}?`))) return;
    await reportRemoval(deleteSession({ path: { sessionId: session.id } }), `${name} signed out`);
  }

  return (
    <MenuRow
      icon="phone-portrait-outline"
      label={name}
      description={session.current ? 'This phone' : `Last active ${formatTimeAgo(session.lastUsedAt)}`}
      trailing={
        session.current ? (
          <Tag tone="success" label="Active" />
        ) : (
          <IconButton icon="log-out-outline" label={`Sign out ${name}`} onPress={signOutDevice} />
        )
      }
    />
  );
}

export function SessionList({ sessions }: { sessions: Session[] }) {
  return (
    <Column gap="md">
      <MenuGroup title="Signed in on">
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </MenuGroup>
      {sessions.length > 1 && (
        <Button compact variant="danger" label="Sign out all other devices" onPress={signOutOtherDevices} />
      )}
    </Column>
  );
}
