import type { StayRequest } from '@/api/generated';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { ReviewCard } from '@/components/ReviewCard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonBlock, SkeletonCircle, SkeletonLine } from '@/components/Skeleton';
import { type ScreenProps, useStackNavigation } from '@/navigation/stack';
import { useStayRequest } from '@/hooks/use-stay-request';

import { REVIEW_FORM_TITLE, ReviewForm } from './ReviewForm';

const header = <Header back="close" title={REVIEW_FORM_TITLE} />;

const skeleton = (
  <>
    <Card padding="lg">
      <Column align="center" gap="lg">
        <SkeletonCircle size={72} />
        <SkeletonLine width="75%" />
        <SkeletonLine width="45%" />
        <SkeletonBlock width="80%" height={44} radius="pill" />
        <SkeletonLine width="30%" />
      </Column>
    </Card>
    <SkeletonLine width="30%" />
    <SkeletonBlock height={140} radius="input" />
  </>
);

/** Says why the request takes no review from the viewer. */
function ReviewUnavailable({ request }: { request: StayRequest }) {
  const navigation = useStackNavigation();
  if (request.ownReview) {
    return (
      <>
        <Notice tone="success" title="Thank you" message="You have already reviewed this stay." />
        <ReviewCard review={request.ownReview} />
      </>
    );
  }
  return (
    <EmptyState
      icon="star-outline"
      title={request.status === 'completed' ? 'Reviews are closed for this stay' : 'Nothing to review yet'}
      message="Each side can leave one review in the 30 days after a completed stay."
      action={{
        label: 'View the request',
        onPress: () => navigation.popTo('RequestStatus', { requestId: request.id }),
      }}
    />
  );
}

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const query = useStayRequest(route.params.requestId);
  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(request) =>
        request.actions.includes('review') ? (
          <ReviewForm request={request} />
        ) : (
          <Screen header={request.ownReview ? <Header back="close" title="Your review" /> : header}>
            <ScrollContent>
              <ReviewUnavailable request={request} />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
