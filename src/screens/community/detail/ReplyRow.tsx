import { memo } from 'react';

import { deleteReply, type Reply } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { formatShortAge, joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { ContentMenuButton } from './ContentMenuButton';

export const ReplyRow = memo(function ReplyRow({ postId, reply }: { postId: string; reply: Reply }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
  const { author } = reply;
  return (
    <Row gap="xxs" align="flex-start">
      <AppPressable
        aria-label={`${author.name}’s profile`}
        onPress={() => openProfile(author)}
        style={styles.avatar}
      >
        <Avatar member={author} size={38} />
      </AppPressable>
      <Card style={styles.bubble}>
        <Row wrap align="baseline" style={styles.byline}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {author.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(formatShortAge(reply.createdAt), reply.editedAt && 'Edited')}
          </AppText>
        </Row>
        <LinkedText selectable>{reply.text}</LinkedText>
        <ContentMenuButton
          type="reply"
          variant="plain"
          label={`Options for ${author.name}’s reply`}
          content={reply}
          deletionWarning="It’s removed for everyone. You can’t undo this."
          onEdit={() => navigation.navigate('ReplyEditor', { postId, replyId: reply.id })}
          onDelete={() => deleteReply({ path: { replyId: reply.id } })}
          style={styles.menu}
        />
      </Card>
    </Row>
  );
});

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  bubble: { flex: 1, gap: spacing.xxs, paddingVertical: 10, borderTopLeftRadius: radii.small },
  byline: { columnGap: spacing.sm, paddingRight: spacing.xxl },
  name: { flexShrink: 1 },
  menu: { position: 'absolute', top: -spacing.xxs, right: spacing.xxs, opacity: 0.7 },
}));
