import { invalidateTags } from '@/api';
import type { Post, Reply } from '@/api/generated';
import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { showActionSheet } from '@/components/overlay';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { capitalizeFirstLetter } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

type ContentMenuButtonProps = Pick<IconButtonProps, 'label' | 'variant' | 'style'> & {
  type: 'post' | 'reply';
  /** What the menu and its messages call the content. Defaults to `type`. */
  noun?: string;
  content: Post | Reply;
  /** Names the consequence in the confirmation. */
  deletionWarning: string;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
};

/** The ••• menu of a post or a reply: Edit and Delete for its author, and Report for other members. */
export function ContentMenuButton({
  type,
  noun = type,
  content,
  deletionWarning,
  onEdit,
  onDelete,
  ...buttonProps
}: ContentMenuButtonProps) {
  const navigation = useStackNavigation();
  const isOwn = content.author.id === useViewer().id;
  const openReport = () => navigation.navigate('Report', { targetType: type, targetId: content.id });
  const [runAction] = useConfirmedAction(() => invalidateTags('post'));

  function confirmDeletion() {
    return runAction({
      confirmation: {
        title: `Delete this ${noun}?`,
        message: deletionWarning,
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
        destructive: true,
      },
      sendRequest: onDelete,
      successMessage: `${capitalizeFirstLetter(noun)} deleted.`,
    });
  }

  function showMenu() {
    showActionSheet(
      isOwn
        ? [
            { label: `Edit ${noun}`, icon: 'create-outline', onPress: onEdit },
            { label: `Delete ${noun}`, icon: 'trash-outline', destructive: true, onPress: confirmDeletion },
          ]
        : [{ label: `Report ${noun}`, icon: 'flag-outline', onPress: openReport }],
    );
  }

  return <IconButton icon="ellipsis-horizontal" onPress={showMenu} {...buttonProps} />;
}
