import { useMutation, useQuery } from '@tanstack/react-query';

import { getViewer } from '@/api/generated';
import { getViewerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SubmitButton } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { showErrorToast, showToast } from '@/components/overlay';
import { formatTimeAgo } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { setViewer, useViewer } from '@/stores/session';

import { StatusCard } from './StatusCard';

const STATUS_POLL_INTERVAL_MS = 10_000;

export function PendingStatus({ appliedAt }: { appliedAt: string }) {
  const { navigate } = useStackNavigation();
  const { id, name, organization, applicationReason } = useViewer();
  // An applicant has no socket that could report the decision. Polling pauses in the background.
  useQuery({ ...getViewerOptions(), refetchInterval: STATUS_POLL_INTERVAL_MS });
  const statusCheck = useMutation({
    mutationFn: () => getViewer(),
    onSuccess({ data: viewer }) {
      setViewer(viewer);
      if (viewer.status === 'pending') showToast('No decision yet. We’ll email you.', 'info');
    },
    onError: showErrorToast,
  });

  return (
    <Column gap="md">
      <StatusCard
        icon="hourglass-outline"
        tone="warning"
        title="Waiting for approval"
        message={`Sent ${formatTimeAgo(appliedAt)}. We’ll email you as soon as an admin has read it and decided.`}
      >
        <SubmitButton
          compact
          variant="outline"
          icon="refresh"
          label="Check again"
          busy={statusCheck.isPending}
          onPress={() => statusCheck.mutate()}
        />
      </StatusCard>
      <Card>
        <Column gap="md">
          <MemberRow
            member={{ id, name, deleted: false }}
            subtitle={organization}
            trailing={
              <IconButton
                icon="create-outline"
                label="Edit application"
                onPress={() => navigate('EditApplication')}
              />
            }
          />
          <Card variant="muted">
            <AppText>{applicationReason}</AppText>
          </Card>
        </Column>
      </Card>
    </Column>
  );
}
