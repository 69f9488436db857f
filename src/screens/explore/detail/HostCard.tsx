import type { MemberSummary } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { MemberRow } from '@/components/MemberRow';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { formatCount, getFirstName, joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

type HostCardProps = { host: MemberSummary; staysHosted?: number; note?: string };

export function HostCard({ host, staysHosted = 0, note }: HostCardProps) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  const isViewer = useViewer().id === host.id;
  const firstName = getFirstName(host.name);
  return (
    <Card>
      <Column gap="md">
        <MemberRow
          member={host}
          avatarSize={52}
          title={`Hosted by ${isViewer ? 'you' : firstName}`}
          subtitle={joinDetails(
            host.organization,
            staysHosted > 0 && `${formatCount(staysHosted, 'stay')} hosted`,
          )}
          onPress={() => openProfile(host)}
          trailing={
            !isViewer && (
              <IconButton
                icon="chatbubble-outline"
                label={`Message ${firstName}`}
                onPress={() => navigation.navigate('Chat', { memberId: host.id })}
              />
            )
          }
        />
        {note ? (
          <Card variant="muted">
            <LinkedText variant="secondary">{note}</LinkedText>
          </Card>
        ) : null}
      </Column>
    </Card>
  );
}
