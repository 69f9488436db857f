import Sortable from 'react-native-sortables';

import type { PhotoList } from '@/hooks/use-photo-list';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, useTheme } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Field } from '../form';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { DRAG_DELAY_MS, PhotoFieldTile } from './PhotoFieldTile';

const COLUMN_COUNT = 3;

type PhotoFieldProps = {
  /** The result of `usePhotoList`. */
  photos: PhotoList;
  /** Labels the first photo as the cover, and gives an empty field a cover-sized button. */
  hasCover?: boolean;
  privacyNote?: string;
  error?: string;
};

function describeCount({ items, maxCount }: PhotoList) {
  if (items.length === 0) return `Add up to ${maxCount}.`;
  return `${items.length} of ${maxCount}.${items.length > 1 ? ' Hold and drag to reorder.' : ''}`;
}

export function PhotoField({ photos, hasCover = false, privacyNote, error }: PhotoFieldProps) {
  const { spacing } = useTheme();
  const { items, maxCount, addPhotos } = photos;
  const uploadError = items.find((item) => item.errorMessage)?.errorMessage;
  const AddButton = hasCover && items.length === 0 ? AddCoverButton : AddPhotosButton;

  return (
    <Field label="Photos" hint={describeCount(photos)} privacyNote={privacyNote} error={uploadError ?? error}>
      <Column gap="md">
        {items.length > 0 && (
          <Sortable.Grid
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <PhotoFieldTile photos={photos} item={item} index={index} hasCover={hasCover} />
            )}
            columns={COLUMN_COUNT}
            columnGap={spacing.md}
            rowGap={spacing.md}
            dragActivationDelay={DRAG_DELAY_MS}
            onDragStart={playSelectionHaptic}
            onDragEnd={({ fromIndex, toIndex }) => photos.movePhoto(fromIndex, toIndex)}
          />
        )}
        {items.length < maxCount && <AddButton onPress={addPhotos} />}
        {photos.isAccessDenied && <PhotoAccessNotice />}
      </Column>
    </Field>
  );
}

function AddPhotosButton({ onPress }: { onPress: () => void }) {
  return <Button compact variant="outline" icon="images-outline" label="Add photos" onPress={onPress} />;
}

function AddCoverButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <AppPressable aria-label="Add photos" onPress={onPress} style={styles.addCover}>
      <IconTile icon="images-outline" />
      <Column align="center">
        <AppText variant="row">Add photos</AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          The first one is the cover.
        </AppText>
      </Column>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  addCover: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
