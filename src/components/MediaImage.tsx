import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource, type MediaSize } from '@/api';
import { createStyles } from '@/theme';

import { Icon } from './Icon';

const FADE_DURATION_MS = 150;

type MediaImageProps = Pick<ImageProps, 'contentFit' | 'onLoad' | 'priority'> & {
  /** Without a key, only the placeholder shows. */
  mediaKey: string | undefined;
  size: MediaSize;
  /** Omit for a decorative image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function MediaImage({ mediaKey, style, ...imageProps }: MediaImageProps) {
  const styles = useStyles();
  // Storing the key instead of a flag keeps a recycled row from inheriting the failure.
  const [failedKey, setFailedKey] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {(!mediaKey || mediaKey === failedKey) && <Icon name="image-outline" size={26} color="textDisabled" />}
      {mediaKey ? (
        <RemoteImage mediaKey={mediaKey} onError={() => setFailedKey(mediaKey)} {...imageProps} />
      ) : null}
    </View>
  );
}

type RemoteImageProps = ImageProps & { mediaKey: string; size: MediaSize; label?: string };

/** Fills its parent, and is transparent until the image loads. */
export function RemoteImage({ mediaKey, size, label = '', ...imageProps }: RemoteImageProps) {
  const source = useMediaSource(mediaKey, size);
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
