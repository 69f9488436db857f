import { deletePasskey, type Passkey } from '@/api/generated';
import { FieldError, SubmitButton } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { confirmAction } from '@/components/overlay';
import { formatTimeAgo } from '@/lib/format';
import { useAdapters } from '@/platform';

import { useAddPasskey } from '../passkeys/use-add-passkey';
import { reportRemoval } from './report-removal';

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const name = passkey.deviceName || 'Unnamed device';

  async function removePasskey() {
    const isConfirmed = await confirmAction({
      title: 'Remove this passkey?',
      message: `The passkey from ${name} will stop working. You can still sign in by email.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed)
      await reportRemoval(deletePasskey({ path: { passkeyId: passkey.id } }), 'Passkey removed');
  }

  return (
    <MenuRow
      icon="finger-print"
      label={name}
      description={
        passkey.lastUsedAt
          ? `Last used ${formatTimeAgo(passkey.lastUsedAt)}`
          : `Added ${formatTimeAgo(passkey.createdAt)}`
      }
      trailing={
        <IconButton icon="trash-outline" label={`Remove passkey from ${name}`} onPress={removePasskey} />
      }
    />
  );
}

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }) {
  const isSupported = useAdapters().passkeys.isSupported();
  const { addPasskey, isAdding, errorMessage } = useAddPasskey();

  return (
    <Column gap="md">
      <MenuGroup title="Passkeys">
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
        {passkeys.length === 0 && (
          <MenuRow
            icon="finger-print"
            label="No passkeys yet"
            description="Sign in with your face, fingerprint or screen lock instead of a code."
          />
        )}
      </MenuGroup>
      <FieldError announce message={errorMessage} />
      {isSupported ? (
        <SubmitButton
          compact
          variant="outline"
          icon="add"
          label="Add a passkey"
          busy={isAdding}
          onPress={addPasskey}
        />
      ) : (
        <Notice tone="neutral" message="This phone doesn’t support passkeys." />
      )}
    </Column>
  );
}
