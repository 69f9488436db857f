import { useState } from 'react';

import type { StayRequestSummary, StayRole } from '@/api/generated';
import { zStayRole } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StayRequestCard } from '@/components/StayRequestCard';
import { awaitsAnswer } from '@/components/stay-status';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { RequestCardSkeleton } from './RequestCardSkeleton';
import { useStayRequests } from './use-stay-requests';

/** The server returns the requests in the order of these sections. */
function getSectionTitle(request: StayRequestSummary) {
  if (awaitsAnswer(request)) return 'Waiting for you';
  return request.status === 'pending' || request.status === 'accepted'
    ? 'Current and upcoming'
    : 'Past and closed';
}

export function RequestsScreen({ route }: ScreenProps<'Requests'>) {
  const styles = useStyles();
  const queries = { guest: useStayRequests('guest'), host: useStayRequests('host') };
  const guestCount = queries.guest.items.filter(awaitsAnswer).length;
  const hostCount = queries.host.items.filter(awaitsAnswer).length;
  // A deep link may name an unknown role.
  const [selectedRole, setRole] = useState(zStayRole.safeParse(route.params?.role).data);
  const isOnlyHost = queries.guest.isSuccess && !queries.guest.items.length && queries.host.items.length > 0;
  const role = selectedRole ?? (hostCount > guestCount || isOnlyHost ? 'host' : 'guest');
  // Once both lists have loaded, only the viewer changes the role.
  if (!selectedRole && !queries.guest.isFetching && !queries.host.isFetching) setRole(role);
  const query = queries[role];

  function renderRequest({ item, index }: { item: StayRequestSummary; index: number }) {
    const previousItem = query.items[index - 1];
    const sectionTitle = getSectionTitle(item);
    return (
      <Column gap="sm">
        {(!previousItem || getSectionTitle(previousItem) !== sectionTitle) && (
          <AppText role="heading" variant="overline" color="textMuted" style={styles.sectionTitle}>
            {sectionTitle}
          </AppText>
        )}
        <StayRequestCard showMember request={item} />
      </Column>
    );
  }

  return (
    <Screen header={<Header back title="Requests" subtitle="Your stays and your guests" />}>
      <PagedList
        query={query}
        renderItem={renderRequest}
        empty={<EmptyRequests role={role} />}
        skeleton={Array.from({ length: 5 }, (_, index) => (
          <RequestCardSkeleton key={index} />
        ))}
        header={
          <SegmentedControl
            label="Your role"
            value={role}
            onChange={setRole}
            options={[
              { value: 'guest', label: 'As guest', badgeCount: guestCount },
              { value: 'host', label: 'As host', badgeCount: hostCount },
            ]}
          />
        }
      />
    </Screen>
  );
}

function EmptyRequests({ role }: { role: StayRole }) {
  const navigation = useStackNavigation();
  return role === 'guest' ? (
    <EmptyState
      icon="bed-outline"
      title="No stays yet"
      message="When you ask to stay with a fellow, you can follow your request here."
      action={{ label: 'Explore stays', onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }) }}
    />
  ) : (
    <EmptyState
      icon="home-outline"
      title="No guests yet"
      message="When a fellow asks to stay with you, their request arrives here."
      action={{ label: 'Go to my listings', onPress: () => navigation.navigate('MyListings') }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sectionTitle: { marginTop: spacing.xs, marginLeft: spacing.xs },
}));
