import { removeRosterEntry, type RosterEntry } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';

import { useAdmissionAction } from '../use-admission-action';
import { RosterEntryRow } from './RosterEntryRow';

export function RosterEntryCard({ entry }: { entry: RosterEntry }) {
  const title = entry.name || entry.email;
  const [removeEntry, isRemoving] = useAdmissionAction({
    confirmation: {
      title: `Remove ${title} from the roster?`,
      message: entry.claimed
        ? 'They’ll stay a member, but their profile won’t show a cohort.'
        : 'They can still apply, but won’t be marked as verified.',
      confirmLabel: 'Remove from roster',
      destructive: true,
    },
    sendRequest: () => removeRosterEntry({ path: { entryId: entry.id } }),
    successMessage: 'Removed from the roster',
  });

  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={`Remove ${title}`}
      variant="plain"
      disabled={isRemoving}
      onPress={removeEntry}
    />
  );
  return (
    <Card padding="md">
      <RosterEntryRow entry={entry} trailing={removeButton} />
    </Card>
  );
}
