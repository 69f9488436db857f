import { View } from 'react-native';

import type { PhotoItem, PhotoList } from '@/hooks/use-photo-list';
import { createStyles } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { showActionSheet } from '../overlay';
import { describePhoto } from './PhotoCounter';
import { PhotoPreview } from './PhotoPreview';

export const DRAG_DELAY_MS = 250;

type PhotoFieldTileProps = { photos: PhotoList; item: PhotoItem; index: number; hasCover: boolean };

export function PhotoFieldTile({ photos, item, index, hasCover }: PhotoFieldTileProps) {
  const styles = useStyles();
  const position = index + 1;
  const title = describePhoto(index, photos.items.length);
  const isCover = hasCover && index === 0;

  /** The alternative to dragging. */
  function showOptions() {
    const moves = [
      { label: hasCover ? 'Make cover photo' : 'Move to start', icon: 'star-outline', toIndex: 0 },
      { label: 'Move earlier', icon: 'arrow-back', toIndex: index - 1 },
      { label: 'Move later', icon: 'arrow-forward', toIndex: index + 1 },
    ] as const;
    showActionSheet(
      [
        ...moves
          .filter(({ toIndex }) => toIndex !== index && toIndex in photos.items)
          .map(({ toIndex, ...move }) => ({ ...move, onPress: () => photos.movePhoto(index, toIndex) })),
        {
          label: 'Remove photo',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => photos.removePhoto(item),
        },
      ],
      title,
    );
  }

  const tileProps = item.errorMessage
    ? { 'aria-label': `Retry photo ${position}`, onPress: () => photos.retryPhoto(item) }
    : {
        'aria-label': [title, isCover && 'cover', !item.key && 'uploading'].filter(Boolean).join(', '),
        accessibilityHint: 'Shows options to move or remove it',
        onPress: showOptions,
      };

  return (
    <View>
      {/* A long press starts the drag. Handling it keeps the drop from counting as a press. */}
      <AppPressable delayLongPress={DRAG_DELAY_MS} onLongPress={() => {}} {...tileProps}>
        <PhotoPreview item={item} />
        {isCover && item.key && (
          <View style={styles.coverLabel}>
            <AppText variant="tag" maxScale={1.3}>
              Cover
            </AppText>
          </View>
        )}
      </AppPressable>
      <AppPressable
        aria-label={`Remove photo ${position}`}
        onPress={() => photos.removePhoto(item)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} />
        </View>
      </AppPressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  coverLabel: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
