import type { Rating } from '@/api/generated';
import { formatCount } from '@/lib/format';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tag } from './Tag';

type RatingLabelProps = {
  /** A mean with its review count, or one review's stars. Without a rating, the label says "New". */
  rating: Rating | number | undefined;
  showCount?: boolean;
};

export function RatingLabel({ rating, showCount = false }: RatingLabelProps) {
  if (rating === undefined) return <Tag label="New" tone="success" />;

  const isSingleReview = typeof rating === 'number';
  const score = isSingleReview ? String(rating) : rating.mean.toFixed(1);
  const reviewCount = showCount && !isSingleReview ? formatCount(rating.count, 'review') : undefined;
  return (
    <Row
      accessible
      role="img"
      aria-label={`Rated ${score} out of 5${reviewCount ? `, ${reviewCount}` : ''}`}
      gap="xs"
    >
      <Icon inline name="star" size={15} color="star" />
      <AppText variant="label">{score}</AppText>
      {reviewCount && (
        <AppText variant="secondary" color="textMuted">
          · {reviewCount}
        </AppText>
      )}
    </Row>
  );
}
