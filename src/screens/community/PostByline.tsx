import type { Post } from '@/api/generated';
import { Column, Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Tag } from '@/components/Tag';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { capitalizeFirstLetter, formatTimeAgo, joinDetails } from '@/lib/format';
import { createStyles } from '@/theme';

import { postKinds } from './post-kinds';

export function PostByline({ post, showKind = false }: { post: Post; showKind?: boolean }) {
  const styles = useStyles();
  const openProfile = useOpenProfile();
  const { label, icon, tone } = postKinds[post.kind];
  return (
    <Row wrap style={styles.row}>
      <Column style={styles.author}>
        <MemberRow
          member={post.author}
          avatarSize={40}
          subtitle={joinDetails(
            capitalizeFirstLetter(formatTimeAgo(post.createdAt)),
            post.visibility === 'connections' && 'Connections',
            post.editedAt && 'Edited',
          )}
          onPress={post.author.deleted ? undefined : () => openProfile(post.author)}
        />
      </Column>
      {showKind && <Tag label={label} icon={icon} tone={tone} />}
    </Row>
  );
}

const useStyles = createStyles(({ fontScale, spacing }) => ({
  row: { columnGap: spacing.xs, rowGap: spacing.sm },
  // Below this width the tag wraps to a line of its own.
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * fontScale },
}));
