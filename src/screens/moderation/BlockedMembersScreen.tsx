import { usePagedQuery } from '@/api';
import { type Block, unblockMember } from '@/api/generated';
import { listBlocksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { PagedList } from '@/components/PagedList';
import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { type ConfirmedAction, useConfirmedAction } from '@/hooks/use-confirmed-action';
import { formatTimeAgo, getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { refreshContent } from './refresh-content';

export function BlockedMembersScreen() {
  const { navigate } = useStackNavigation();
  const blocks = usePagedQuery(listBlocksInfiniteOptions());
  return (
    <Screen header={<Header back title="Blocked members" subtitle="Only you can see this list" />}>
      <PagedList
        query={blocks}
        renderItem={({ item }) => <BlockCard key={item.id} block={item} />}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title="You haven’t blocked anyone"
            message="To block a member, open the menu on their profile or in your conversation."
            secondaryAction={{ label: 'Read the community rules', onPress: () => navigate('About') }}
          />
        }
      />
    </Screen>
  );
}

function buildUnblockAction({ id: memberId, name }: Block): ConfirmedAction {
  const firstName = getFirstName(name);
  return {
    confirmation: {
      title: `Unblock ${firstName}?`,
      message: 'They’ll be able to see your profile, listings and posts, message you and ask to stay.',
      confirmLabel: 'Yes, unblock',
    },
    sendRequest: () => unblockMember({ path: { memberId } }),
    successMessage: `${firstName} is unblocked`,
  };
}

function BlockCard({ block }: { block: Block }) {
  const { navigate } = useStackNavigation();
  const [runAction, isRunning] = useConfirmedAction(refreshContent);
  return (
    <Card>
      <Column gap="md">
        <MemberRow member={block} subtitle={`Blocked ${formatTimeAgo(block.createdAt)}`} />
        <ButtonRow>
          <Button
            compact
            variant="danger"
            label="Report"
            aria-label={`Report ${block.name}`}
            onPress={() => navigate('Report', { targetType: 'member', targetId: block.id })}
          />
          <Button
            compact
            variant="outline"
            label="Unblock"
            aria-label={`Unblock ${block.name}`}
            busy={isRunning}
            onPress={() => runAction(buildUnblockAction(block))}
          />
        </ButtonRow>
      </Column>
    </Card>
  );
}
