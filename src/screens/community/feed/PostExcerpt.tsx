import type { Post } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { isTravelPlan } from '@/screens/travel/travel-plan';
import { TripSummary } from '@/screens/travel/TripSummary';
import { createStyles } from '@/theme';

import { DateTile } from '../DateTile';
import { formatEventTime, isEvent } from '../event-time';

/** The title and the start of the body, laid out for the post's kind. */
export function PostExcerpt({ post }: { post: Post }) {
  const styles = useStyles();
  const title = (
    <AppText variant="cardTitle" align="auto">
      {post.title}
    </AppText>
  );
  const body = post.body ? (
    <AppText align="auto" numberOfLines={post.photoKeys.length > 0 ? 2 : 3}>
      {post.body.replace(/\s+/g, ' ')}
    </AppText>
  ) : null;

  if (isEvent(post)) {
    return (
      <Column gap="sm">
        <Row gap="md">
          <DateTile event={post} />
          <Column fill>
            {title}
            <AppText variant="secondary" color="textMuted">
              {formatEventTime(post)}
            </AppText>
          </Column>
        </Row>
        {post.photoKeys.length === 0 && body}
      </Column>
    );
  }
  if (isTravelPlan(post)) {
    return (
      <Column gap="sm">
        {title}
        <TripSummary plan={post} />
        {body}
      </Column>
    );
  }
  return (
    <Column gap="xs" style={post.kind === 'question' && styles.question}>
      {title}
      {body}
    </Column>
  );
}

const useStyles = createStyles(({ radii, spacing, tints }) => ({
  question: {
    padding: spacing.md,
    borderRadius: radii.photo,
    borderTopLeftRadius: radii.small,
    backgroundColor: tints.lilac.fill,
  },
}));
