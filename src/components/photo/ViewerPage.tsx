import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RemoteImage } from '../MediaImage';
import { NO_ZOOM, type Zoom } from './viewer-geometry';

const PAGE_GAP = 16;

type ViewerPageProps = {
  mediaKey: string;
  label: string;
  index: number;
  isActive: boolean;
  width: number;
  pagePosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  dismissOffset: SharedValue<number>;
  onLoad: (aspectRatio: number) => void;
};

export function ViewerPage({
  mediaKey,
  label,
  index,
  isActive,
  width,
  pagePosition,
  zoom,
  dismissOffset,
  onLoad,
}: ViewerPageProps) {
  const pageStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isActive ? zoom.get() : NO_ZOOM;
    const pageOffset = (index - pagePosition.get()) * (width + PAGE_GAP);
    return {
      transform: [{ translateX: pageOffset + x }, { translateY: dismissOffset.get() + y }, { scale }],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      {/* The medium variant is usually cached, so it shows at once and offline. */}
      <RemoteImage
        mediaKey={mediaKey}
        size="medium"
        contentFit="contain"
        onLoad={({ source }) => onLoad(source.width / source.height)}
      />
      {isActive && (
        <RemoteImage mediaKey={mediaKey} size="large" contentFit="contain" allowDownscaling={false} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { pointerEvents: 'none' } });
