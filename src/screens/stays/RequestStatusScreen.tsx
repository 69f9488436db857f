import { findCachedItem } from '@/api';
import type { StayRequestSummary } from '@/api/generated';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { QueryScreen } from '@/components/QueryScreen';
import { ReviewCard } from '@/components/ReviewCard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonBlock } from '@/components/Skeleton';
import { StayRequestRow } from '@/components/StayRequestCard';
import { type CachedStayRequest, useStayRequest } from '@/hooks/use-stay-request';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';
import { findThreadRequest } from '@/screens/chat/thread-cache';
import { PermissionPrompt } from '@/screens/notifications/PermissionNotice';

import { ArrivalCard } from './ArrivalCard';
import { PartyCard } from './PartyCard';
import { ProposalCard } from './ProposalCard';
import { RequestCardSkeleton } from './RequestCardSkeleton';
import { RequestFooter } from './RequestFooter';
import { RequestHeader } from './RequestHeader';
import { ReviewPrompt } from './ReviewPrompt';
import { StatusBanner } from './StatusBanner';
import { Timeline, TimelineSkeleton } from './Timeline';

const screenSkeleton = (
  <>
    <SkeletonBlock height={84} radius="card" />
    <RequestCardSkeleton />
    <TimelineSkeleton />
  </>
);

/** Opens at once from a list's summary, and adds the rest when the request has loaded. */
export function RequestStatusScreen({ route }: ScreenProps<'RequestStatus'>) {
  const { requestId } = route.params;
  const query = useStayRequest(requestId);
  const request = query.data;
  const knownSummary =
    request ??
    findCachedItem<StayRequestSummary>('listStayRequests', ({ id }) => id === requestId) ??
    findThreadRequest(requestId);

  return (
    <QueryScreen
      query={{ ...query, data: knownSummary }}
      header={<Header back title="Stay request" />}
      skeleton={screenSkeleton}
      unavailable={{
        title: 'We can’t find this request',
        message: 'Only its guest and its host can open it.',
      }}
    >
      {(summary) => (
        <Screen
          key={requestId}
          header={<RequestHeader request={summary} />}
          footer={request && <RequestFooter request={request} />}
        >
          <ScrollContent onRefresh={query.refetch}>
            <StatusBanner request={summary} />
            {request?.proposedDates && <ProposalCard request={request} dates={request.proposedDates} />}
            <ListingLink request={summary} />
            {summary.status === 'accepted' && <ArrivalCard request={summary} />}
            <QueryContent inline query={query} skeleton={<TimelineSkeleton />}>
              {(loadedRequest) => <RequestDetails request={loadedRequest} />}
            </QueryContent>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

function ListingLink({ request }: { request: StayRequestSummary }) {
  const navigation = useStackNavigation();
  const { listing } = request;
  return (
    <Card
      padding="md"
      onPress={listing && (() => navigation.navigate('ListingDetail', { listingId: listing.id }))}
    >
      <StayRequestRow request={request} />
    </Card>
  );
}

function RequestDetails({ request }: { request: CachedStayRequest }) {
  // A host decides by the guest and their message. Otherwise the timeline matters more.
  const isDeciding = request.role === 'host' && request.status === 'pending';
  const isWaiting = request.role === 'guest' && request.status === 'pending';
  return (
    <>
      <ReviewPrompt request={request} />
      {isWaiting && <PermissionPrompt reason="Want to know as soon as your host answers?" />}
      {isDeciding && <PartyCard request={request} />}
      <Timeline request={request} />
      {!isDeciding && <PartyCard request={request} />}
      {request.ownReview && (
        <>
          <SectionTitle title="Your review" />
          <ReviewCard review={request.ownReview} />
        </>
      )}
    </>
  );
}
