import type { PropsWithChildren } from 'react';

import type { Post } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { isTravelPlan } from '@/screens/travel/travel-plan';
import { TripSummary } from '@/screens/travel/TripSummary';

import { DateTile } from '../DateTile';
import { formatEventTime, isEvent } from '../event-time';
import { PostByline } from '../PostByline';

export function PostArticle({ post, children }: PropsWithChildren<{ post: Post }>) {
  return (
    <Card>
      <Column gap="md">
        <PostByline post={post} />
        <AppText role="heading" variant="title" align="auto" maxScale={1.6} selectable>
          {post.title}
        </AppText>
        {isEvent(post) && (
          <Row gap="md">
            <DateTile event={post} />
            <Column fill>
              <AppText variant="secondaryBold">{formatEventTime(post)}</AppText>
              <AppText variant="secondary" color="textMuted">
                {post.place.label}
              </AppText>
            </Column>
          </Row>
        )}
        {isTravelPlan(post) && <TripSummary plan={post} />}
        {post.body ? <LinkedText selectable>{post.body}</LinkedText> : null}
        <PhotoGrid photoKeys={post.photoKeys} />
        {children}
      </Column>
    </Card>
  );
}
