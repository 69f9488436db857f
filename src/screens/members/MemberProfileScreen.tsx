import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { hasErrorCode } from '@/api';
import { getMemberProfileOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useOpenedMember } from '@/hooks/use-open-profile';
import type { ScreenProps } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

import { buildOwnSummary } from './member-summary';
import { OwnProfileHints } from './OwnProfileHints';
import { ProfileHero } from './ProfileHero';
import { ProfileMenuButton } from './ProfileMenuButton';
import { ProfileListings, ProfileReviews } from './ProfileSections';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileStats } from './ProfileStats';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>) {
  const { memberId } = route.params;
  const viewer = useViewer();
  const isOwn = memberId === viewer.id;
  const query = useQuery(getMemberProfileOptions({ path: { memberId } }));
  const openedMember = useOpenedMember(memberId);
  const scrollViewRef = useRef<ScrollView>(null);
  const listingsOffsetRef = useRef(0);
  const scrollToListings = () => scrollViewRef.current?.scrollTo({ y: listingsOffsetRef.current });

  function getSummary() {
    if (isOwn) return buildOwnSummary(viewer);
    if (hasErrorCode(query.error, 'not_found')) return undefined;
    return query.data?.member ?? openedMember;
  }
  const member = getSummary();

  return (
    <Screen
      header={
        <Header
          back
          title={isOwn ? 'My profile' : 'Profile'}
          trailing={!isOwn && <ProfileMenuButton memberId={memberId} name={member?.name} />}
        />
      }
    >
      <ScrollContent ref={scrollViewRef} onRefresh={query.refetch}>
        {member && (
          <ProfileHero member={member} profile={query.data} isOwn={isOwn} onShowListings={scrollToListings} />
        )}
        {isOwn && <OwnProfileHints />}
        <QueryContent
          inline
          query={query}
          skeleton={<ProfileSkeleton includesHero={!member} />}
          unavailable={{
            title: 'This profile isn’t available',
            message: 'The member may have left, or their profile is no longer shared with you.',
          }}
        >
          {(profile) => (
            <>
              <ProfileStats profile={profile} />
              <ProfileListings
                profile={profile}
                isOwn={isOwn}
                onLayout={({ nativeEvent }) => {
                  listingsOffsetRef.current = nativeEvent.layout.y;
                }}
              />
              <ProfileReviews profile={profile} isOwn={isOwn} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
