import { deletePost, type Post } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';

import { ContentMenuButton } from './ContentMenuButton';

export function PostMenuButton({ post }: { post: Post }) {
  const navigation = useStackNavigation();
  const hasGuests = !post.ended && post.attendeeCount > Number(post.attending);
  return (
    <ContentMenuButton
      type="post"
      noun={post.kind === 'event' ? 'event' : 'post'}
      label="Post options"
      content={post}
      deletionWarning={
        hasGuests
          ? 'This cancels the event, and we’ll tell everyone who’s going. Its photos and replies are deleted for good.'
          : 'Its photos and replies are deleted with it. You can’t undo this.'
      }
      onEdit={() => navigation.navigate('PostComposer', { postId: post.id })}
      onDelete={async () => {
        await deletePost({ path: { postId: post.id } });
        navigation.goBack();
      }}
    />
  );
}
