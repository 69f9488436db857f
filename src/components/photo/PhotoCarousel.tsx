import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

import { AppPressable } from '../AppPressable';
import { MediaImage } from '../MediaImage';
import { describePhoto, PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';

type PhotoCarouselProps = {
  photoKeys: readonly string[];
  aspectRatio?: number;
  /** The height of the bottom strip that other content covers. The counter stays above it. */
  bottomOverlap?: number;
};

/** Pages through photos at the window's width. A tap opens the viewer, whose buttons replace the swipe. */
export function PhotoCarousel({ photoKeys, aspectRatio = 6 / 5, bottomOverlap = 0 }: PhotoCarouselProps) {
  const { spacing } = useTheme();
  const { width } = useWindowDimensions();
  const [scrollIndex, setScrollIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const count = photoKeys.length;
  const activeIndex = Math.max(0, Math.min(scrollIndex, count - 1));

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setScrollIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoKeys.map((key, index) => (
          <AppPressable
            key={key}
            aria-label={describePhoto(index, count)}
            onPress={() => setViewerIndex(index)}
          >
            {/* Photos download one page ahead. */}
            <MediaImage
              mediaKey={index <= activeIndex + 1 ? key : undefined}
              size="medium"
              style={{ width, height: width / aspectRatio }}
            />
          </AppPressable>
        ))}
      </ScrollView>
      {count > 1 && (
        <PhotoCounter
          index={activeIndex}
          count={count}
          style={{ position: 'absolute', right: spacing.gutter, bottom: bottomOverlap + spacing.md }}
        />
      )}
      {viewerIndex !== undefined && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}
