import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { PhotoCarousel } from '@/components/photo/PhotoCarousel';
import { createStyles, fixedColors, useTheme } from '@/theme';

const PHOTO_ASPECT_RATIO = 6 / 5;

type HeroScrollViewProps = { title: string; photoKeys: string[]; trailing: ReactNode; children: ReactNode };

/** Content below a full-width carousel. The top bar turns opaque once the photos have scrolled under it. */
export function HeroScrollView({ title, photoKeys, trailing, children }: HeroScrollViewProps) {
  const { radii, sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);

  const barHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const photoHeight = useWindowDimensions().width / PHOTO_ASPECT_RATIO - radii.sheet;

  return (
    <>
      {isFocused && isPhotoVisible && <StatusBar style="light" />}
      <View
        style={[
          styles.bar,
          { height: barHeight, paddingTop: insets.top },
          !isPhotoVisible && styles.opaqueBar,
        ]}
      >
        {isPhotoVisible && (
          <LinearGradient colors={[fixedColors.backdrop, 'transparent']} style={styles.scrim} />
        )}
        <BackButton />
        {!isPhotoVisible && (
          <AppText variant="cardTitle" maxScale={1.25} numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {trailing}
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPhotoVisible(nativeEvent.contentOffset.y < photoHeight - barHeight)
        }
      >
        <PhotoCarousel photoKeys={photoKeys} aspectRatio={PHOTO_ASPECT_RATIO} bottomOverlap={radii.sheet} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  // Keeps the status bar readable over a pale photo.
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
