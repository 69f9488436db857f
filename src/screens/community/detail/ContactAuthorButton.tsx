import type { Post } from '@/api/generated';
import { Button } from '@/components/Button';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

export function ContactAuthorButton({ author }: Pick<Post, 'author'>) {
  const { navigate } = useStackNavigation();
  if (useViewer().id === author.id) return null;

  return (
    <Button
      compact
      icon="paper-plane-outline"
      label="Get in touch"
      onPress={() => navigate('Chat', { memberId: author.id })}
    />
  );
}
