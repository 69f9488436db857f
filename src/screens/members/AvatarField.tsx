import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar, type AvatarMember } from '@/components/Avatar';
import { FieldError } from '@/components/form';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { showActionSheet } from '@/components/overlay';
import { PhotoAccessNotice } from '@/components/photo/PhotoAccessNotice';
import { PhotoPreview } from '@/components/photo/PhotoPreview';
import type { PhotoUpload } from '@/hooks/use-photo-upload';
import { createStyles } from '@/theme';

const AVATAR_SIZE = 104;

type AvatarFieldProps = {
  /** Supplies the initials that show while there is no photo. */
  member: Pick<AvatarMember, 'id' | 'name'>;
  photo: PhotoUpload;
};

export function AvatarField({ member: { id, name }, photo }: AvatarFieldProps) {
  const styles = useStyles();
  const { item } = photo;
  const label = item ? 'Change photo' : 'Add a photo';

  function showPhotoMenu() {
    const retryAction = { label: 'Retry upload', icon: 'refresh', onPress: photo.retryPhoto } as const;
    showActionSheet([
      ...(item?.errorMessage ? [retryAction] : []),
      { label: 'Choose another photo', icon: 'images-outline', onPress: photo.choosePhoto },
      { label: 'Remove photo', icon: 'trash-outline', destructive: true, onPress: photo.removePhoto },
    ]);
  }

  return (
    <Column gap="sm">
      <AppPressable
        aria-label={label}
        onPress={item ? showPhotoMenu : photo.choosePhoto}
        style={styles.button}
      >
        <View>
          {item ? (
            <PhotoPreview item={item} style={styles.preview} />
          ) : (
            <Avatar member={{ id, name }} size={AVATAR_SIZE} />
          )}
          <View style={styles.badge}>
            <Icon name="camera" size={17} color="primaryText" />
          </View>
        </View>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      </AppPressable>
      <FieldError message={item?.errorMessage} />
      {photo.isAccessDenied && <PhotoAccessNotice />}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  preview: { width: AVATAR_SIZE, justifyContent: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
