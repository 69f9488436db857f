import { usePagedQuery } from '@/api';
import { listAttendeesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { MemberRow } from '@/components/MemberRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';

import { usePostDetail } from '../use-post-detail';

export function AttendeesScreen({ route, navigation }: ScreenProps<'Attendees'>) {
  const { postId } = route.params;
  const { post } = usePostDetail(postId);
  const openProfile = useOpenProfile();
  const attendees = usePagedQuery(listAttendeesInfiniteOptions({ path: { postId } }));

  return (
    <Screen header={<Header back title={post?.ended ? 'Who went' : 'Who’s going'} subtitle={post?.title} />}>
      <PagedList
        query={attendees}
        renderItem={({ item: member }) => (
          <Card padding="md" onPress={() => openProfile(member)}>
            <MemberRow
              member={member}
              avatarSize={52}
              subtitle={joinDetails(member.organization, member.city)}
              trailing={<Icon name="chevron-forward" size={18} />}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody on the list"
            message="Members who tap “I’m going” show up here."
            action={{ label: 'Back to the event', onPress: () => navigation.popTo('PostDetail', { postId }) }}
          />
        }
      />
    </Screen>
  );
}
