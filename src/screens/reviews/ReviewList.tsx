import type { ComponentProps } from 'react';

import type { Rating, Review, ReviewPage } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { ReviewCard } from '@/components/ReviewCard';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

type ReviewQuery = ComponentProps<typeof PagedList<Review>>['query'] & { data?: { pages: ReviewPage[] } };

function RatingSummary({ subjectName, rating }: { subjectName: string; rating: Rating }) {
  const mean = rating.mean.toFixed(1);
  return (
    <Card variant="highlight" padding="lg">
      <Column gap="xs">
        <Row accessible role="img" aria-label={`Rated ${mean} out of 5`} gap="sm" justify="center">
          <Icon inline name="star" size={30} color="star" />
          <AppText variant="display" maxScale={1.5}>
            {mean}
          </AppText>
        </Row>
        <AppText role="heading" variant="cardTitle" align="center">
          {subjectName}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          {formatCount(rating.count, 'review from a completed stay', 'reviews from completed stays')}
        </AppText>
      </Column>
    </Card>
  );
}

export function ReviewList({ query }: { query: ReviewQuery }) {
  const navigation = useStackNavigation();
  const firstPage = query.data?.pages[0];
  return (
    <PagedList
      query={query}
      header={
        firstPage?.rating && <RatingSummary subjectName={firstPage.subjectName} rating={firstPage.rating} />
      }
      renderItem={({ item }) => <ReviewCard review={item} />}
      skeleton={
        <>
          <SkeletonBlock height={132} radius="card" />
          <SkeletonRows count={4} lineCount={3} />
        </>
      }
      empty={
        <EmptyState
          icon="star-outline"
          title="No reviews yet"
          message="Guests and hosts review each other after a stay."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      }
    />
  );
}
