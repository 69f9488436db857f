import { useMutation, useQuery } from '@tanstack/react-query';

import { getErrorMessage, uncachedQueryOptions } from '@/api';
import type { BlockPreview } from '@/api/generated';
import { blockMemberMutation, getBlockPreviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { SubmitButton, SubmitMessages } from '@/components/form';
import { Header } from '@/components/Header';
import { MemberRow } from '@/components/MemberRow';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonMenuGroup, SkeletonRows } from '@/components/Skeleton';
import { StayRequestCard } from '@/components/StayRequestCard';
import { formatCount, getFirstName } from '@/lib/format';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';

import { refreshContent } from './refresh-content';

const header = <Header back="close" title="Block member" subtitle="You can unblock under Privacy" />;

const skeleton = (
  <>
    <SkeletonRows count={1} />
    <SkeletonMenuGroup rowCount={2} />
  </>
);

export function BlockMemberScreen({ route }: ScreenProps<'BlockMember'>) {
  const { memberId } = route.params;
  const query = useQuery({ ...getBlockPreviewOptions({ path: { memberId } }), ...uncachedQueryOptions });
  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={skeleton}
      unavailable={{
        title: 'This member isn’t available',
        message: 'They can’t message you or ask to stay.',
      }}
    >
      {(preview) => <BlockConfirmation {...preview} />}
    </QueryScreen>
  );
}

function BlockConfirmation({ member, cancelledRequests, hasStayInProgress }: BlockPreview) {
  const navigation = useStackNavigation();
  const firstName = getFirstName(member.name);
  const mutation = useMutation({
    ...blockMemberMutation(),
    onSuccess() {
      showToast(`${firstName} is blocked`);
      void refreshContent();
    },
  });

  // The screens below this one may show the member's profile or posts, which the block hides.
  const blockMember = () =>
    mutation.mutate({ path: { memberId: member.id } }, { onSuccess: () => navigation.popToTop() });

  const footer = (
    <Footer>
      <SubmitMessages errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined} />
      <SubmitButton
        label={`Block ${firstName}`}
        variant="dangerFilled"
        busy={mutation.isPending}
        onPress={blockMember}
      />
    </Footer>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Card padding="md">
          <MemberRow member={member} avatarSize={52} subtitle="We won’t tell them about the block" />
        </Card>
        {hasStayInProgress && (
          <Notice
            tone="warning"
            message={`Your current stay with ${firstName} continues, but you won’t be able to message each other. If you’re in danger, call the local emergency number.`}
          />
        )}
        <MenuGroup title="What happens">
          <MenuRow
            icon="eye-off-outline"
            label="You won’t see each other"
            description="Profiles, listings, posts and replies are hidden both ways."
          />
          <MenuRow
            icon="chatbubbles-outline"
            label="No messages or requests"
            description="Your connection ends. You can still read your conversation and report it."
          />
          {cancelledRequests.length > 0 && (
            <MenuRow
              destructive
              icon="calendar-clear-outline"
              label={`${formatCount(cancelledRequests.length, 'stay')} will be cancelled`}
              description="Unblocking doesn’t restore a stay."
            />
          )}
        </MenuGroup>
        {cancelledRequests.map((request) => (
          <StayRequestCard key={request.id} request={request} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
