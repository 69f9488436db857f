import type { ThreadSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { formatShortAge, formatTimeAgo } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { useOutboxEntries } from '@/stores/outbox';
import { createStyles, useTheme } from '@/theme';

import { buildThreadPreview } from './thread-preview';

export function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { navigate } = useStackNavigation();
  const { member, unreadCount, lastMessageAt } = thread;
  const preview = buildThreadPreview(thread, useOutboxEntries(thread.id));
  const isUnread = unreadCount > 0;
  const textColor = isUnread ? 'text' : 'textMuted';
  const previewColor = preview.isError ? 'errorText' : textColor;
  const lineCount = isLargeText ? 2 : 1;

  return (
    <Card
      padding="md"
      variant={isUnread ? 'selected' : 'surface'}
      aria-label={[
        member.name,
        isUnread && `${unreadCount} unread`,
        formatTimeAgo(lastMessageAt),
        preview.text,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigate('Chat', { memberId: member.id })}
    >
      <Row gap="md">
        {!isLargeText && <Avatar member={member} size={52} />}
        <Column fill gap="xxs">
          <Row gap="sm" style={styles.heading}>
            <AppText variant="row" numberOfLines={lineCount} style={styles.text}>
              {member.name}
            </AppText>
            <AppText variant="caption" color="textMuted" maxScale={1.4}>
              {formatShortAge(lastMessageAt)}
            </AppText>
          </Row>
          <Row gap="xs">
            {preview.icon && <Icon inline name={preview.icon} size={15} color={previewColor} />}
            <AppText
              variant={isUnread ? 'secondaryBold' : 'secondary'}
              color={previewColor}
              numberOfLines={lineCount}
              style={styles.text}
            >
              {preview.text.replace(/\s+/g, ' ')}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({ heading: { alignItems: 'baseline' }, text: { flex: 1 } }));
