import type { Review } from '@/api/generated';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { formatMonth } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MemberRow } from './MemberRow';
import { showActionSheet } from './overlay';

const STAR_VALUES = [1, 2, 3, 4, 5];
const roleLabels = { guest: 'Guest', host: 'Host' };

export function ReviewCard({ review }: { review: Review }) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  const { author } = review;
  const isOwnReview = useViewer().id === author.id;

  function showMenu() {
    showActionSheet([
      {
        label: 'Report review',
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', { targetType: 'review', targetId: review.id }),
      },
    ]);
  }

  return (
    <Card>
      <Column gap="sm">
        <MemberRow
          member={author}
          subtitle={roleLabels[review.authorRole]}
          onPress={author.deleted ? undefined : () => openProfile(author)}
          trailing={
            !isOwnReview && (
              <IconButton
                variant="plain"
                icon="ellipsis-horizontal"
                label="Review options"
                onPress={showMenu}
              />
            )
          }
        />
        <Row wrap gap="sm">
          <Stars rating={review.rating} />
          <AppText variant="secondary" color="textMuted">
            {formatMonth(review.createdAt)}
          </AppText>
        </Row>
        <AppText align="auto">{review.text}</AppText>
      </Column>
    </Card>
  );
}

function Stars({ rating }: { rating: number }) {
  return (
    <Row accessible role="img" aria-label={`Rated ${rating} out of 5`} gap="xxs">
      {STAR_VALUES.map((value) => (
        <Icon key={value} inline name={value <= rating ? 'star' : 'star-outline'} size={15} color="star" />
      ))}
    </Row>
  );
}
