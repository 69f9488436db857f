import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, fixedColors } from '@/theme';

import { IconButton } from '../IconButton';
import { ScreenModal } from '../overlay/ScreenModal';
import { describePhoto, PhotoCounter } from './PhotoCounter';
import { useViewerGestures } from './use-viewer-gestures';
import { ViewerPage } from './ViewerPage';

type PhotoViewerProps = { photoKeys: readonly string[]; initialIndex?: number; onClose: () => void };

/** Full screen for as long as it is mounted. Every gesture has a button. */
export function PhotoViewer({ photoKeys, initialIndex = 0, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [aspectRatiosByKey, setAspectRatiosByKey] = useState<Record<string, number>>({});
  const { gesture, index, pagePosition, zoom, dismissOffset, showPage, toggleZoom } = useViewerGestures({
    initialIndex,
    aspectRatios: photoKeys.map((key) => aspectRatiosByKey[key]),
    viewport: { width, height },
    onDismiss: onClose,
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - dismissOffset.get() / height }));
  const count = photoKeys.length;
  useAnnouncement(describePhoto(index, count));

  return (
    <ScreenModal animationType="fade" aria-label="Photo viewer" onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            {photoKeys.map(
              (key, pageIndex) =>
                Math.abs(pageIndex - index) <= 1 && (
                  <ViewerPage
                    key={key}
                    mediaKey={key}
                    label={describePhoto(pageIndex, count)}
                    index={pageIndex}
                    isActive={pageIndex === index}
                    width={width}
                    pagePosition={pagePosition}
                    zoom={zoom}
                    dismissOffset={dismissOffset}
                    onLoad={(aspectRatio) =>
                      setAspectRatiosByKey((known) => ({ ...known, [key]: aspectRatio }))
                    }
                  />
                ),
            )}
          </View>
        </GestureDetector>
        <View style={[styles.toolbar, { top: insets.top }]}>
          <IconButton icon="close" label="Close" variant="inverse" onPress={onClose} />
          <IconButton
            icon="expand-outline"
            label="Zoom in or out"
            variant="inverse"
            onPress={() => toggleZoom({ x: 0, y: 0 })}
          />
        </View>
        {count > 1 && (
          <View style={[styles.toolbar, { bottom: insets.bottom }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="inverse"
              disabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <PhotoCounter index={index} count={count} />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="inverse"
              disabled={index >= count - 1}
              onPress={() => showPage(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: fixedColors.black },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
}));
