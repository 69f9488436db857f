import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PhotoItem } from '@/hooks/use-photo-list';
import { createStyles, fixedColors } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MediaImage } from '../MediaImage';

/** Keeps the bar recognizable before the first byte is sent. */
const MIN_PROGRESS_PERCENT = 8;

type PhotoPreviewProps = { item: PhotoItem; style?: StyleProp<ViewStyle> };

/** A photo of a form, under its upload progress or its retry chip. The parent handles presses. */
export function PhotoPreview({ item, style }: PhotoPreviewProps) {
  const styles = useStyles();
  const percent = Math.max(MIN_PROGRESS_PERCENT, Math.round((item.progress ?? 0) * 100));

  return (
    <View style={[styles.frame, style]}>
      {item.source ? (
        <Image
          source={item.source.uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <MediaImage mediaKey={item.key} size="small" style={StyleSheet.absoluteFill} />
      )}
      {item.errorMessage && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <View style={styles.retryChip}>
            <Icon name="refresh" size={14} color="errorText" />
            <AppText variant="tag" color="errorText" maxScale={1.15}>
              Retry
            </AppText>
          </View>
        </View>
      )}
      {!item.key && !item.errorMessage && (
        <View style={styles.progressTrack}>
          <View style={[styles.progressBar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColors.backdrop },
  retryChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.errorFill,
  },
  progressTrack: {
    height: 6,
    margin: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  progressBar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
