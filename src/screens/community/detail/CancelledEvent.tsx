import type { Post } from '@/api/generated';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { PostArticle } from './PostArticle';

export function CancelledEvent({ event }: { event: Post }) {
  return (
    <Screen header={<Header back title="Event" />}>
      <ScrollContent>
        <Notice
          tone="warning"
          icon="close-circle"
          title="Cancelled"
          message="This event isn’t going ahead. Check your calendar, and any stay you arranged for it."
        />
        <PostArticle post={event} />
      </ScrollContent>
    </Screen>
  );
}
