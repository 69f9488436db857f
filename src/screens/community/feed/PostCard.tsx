import { memo } from 'react';

import type { Post } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { Card } from '@/components/Card';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { PostByline } from '../PostByline';
import { PostCardFooter } from './PostCardFooter';
import { PostExcerpt } from './PostExcerpt';

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card role="article" style={styles.card}>
      <PostByline post={post} showKind={post.kind !== 'post'} />
      <AppPressable onPress={openPost} hitSlop={10}>
        <PostExcerpt post={post} />
      </AppPressable>
      <PhotoGrid photoKeys={post.photoKeys} />
      <PostCardFooter post={post} onOpen={openPost} />
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
