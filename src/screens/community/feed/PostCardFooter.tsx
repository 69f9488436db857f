import type { ReactNode } from 'react';

import type { Post } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { formatCount, joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';
import { createStyles } from '@/theme';

import { AttendanceChip } from '../AttendanceChip';
import { useAttendance } from '../use-attendance';

type FooterProps = { post: Post; onOpen: () => void };

/** The reply count, and the one action that suits the post's kind. */
export function PostCardFooter({ post, onOpen }: FooterProps) {
  const navigation = useStackNavigation();
  const isOwn = post.author.id === useViewer().id;
  if (post.kind === 'event' && !post.ended) return <UpcomingEventFooter post={post} onOpen={onOpen} />;

  const openChat = () => navigation.navigate('Chat', { memberId: post.author.id });
  return (
    <FooterRow post={post} onOpen={onOpen}>
      {post.ended && <Tag label="Ended" tone="neutral" />}
      {post.kind === 'question' && !isOwn && (
        <Chip label="Answer" icon="arrow-undo-outline" onPress={onOpen} />
      )}
      {post.kind === 'opportunity' && !isOwn && (
        <Chip label="Get in touch" icon="paper-plane-outline" onPress={openChat} />
      )}
      {post.kind === 'travel' && isOwn && !post.ended && (
        <Chip label="See matches" icon="home-outline" onPress={onOpen} />
      )}
    </FooterRow>
  );
}

function UpcomingEventFooter({ post, onOpen }: FooterProps) {
  const attendance = useAttendance(post);
  return (
    <FooterRow post={post} attendeeCount={attendance.attendeeCount} onOpen={onOpen}>
      <AttendanceChip attendance={attendance} />
    </FooterRow>
  );
}

function FooterRow({
  post,
  attendeeCount = 0,
  onOpen,
  children,
}: FooterProps & { attendeeCount?: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.row}>
      <AppPressable onPress={onOpen} style={styles.counts}>
        <Icon inline name="chatbubble-outline" size={19} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.countText}>
          {joinDetails(
            post.replyCount > 0 ? formatCount(post.replyCount, 'reply', 'replies') : 'Reply',
            attendeeCount > 0 && formatCount(attendeeCount, 'going', 'going'),
          )}
        </AppText>
      </AppPressable>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { columnGap: spacing.sm },
  counts: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  countText: { flexShrink: 1 },
}));
