import { useEffect, type PropsWithChildren } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme, type Theme } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

/** Pulses its children and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { spacing } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: keyof Theme['radii'];
};

export function SkeletonBlock({ width = '100%', radius = 'photo', ...size }: SkeletonBlockProps) {
  const { colors, radii } = useTheme();
  return (
    <View style={{ width, ...size, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted }} />
  );
}

export function SkeletonLine({ width }: { width?: DimensionValue }) {
  return <SkeletonBlock width={width} height={14 * useTheme().fontScale} radius="pill" />;
}

export function SkeletonCircle({ size }: { size: number }) {
  return <SkeletonBlock width={size} height={size} radius="pill" />;
}

/** Cards with an avatar and `lineCount` lines, the shape of most lists. */
export function SkeletonRows({ count = 6, lineCount = 2 }: { count?: number; lineCount?: 2 | 3 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} padding="md">
      <Row gap="md">
        <SkeletonCircle size={52} />
        <Column fill gap="sm">
          <SkeletonLine width="50%" />
          <SkeletonLine width="80%" />
          {lineCount === 3 && <SkeletonLine width="35%" />}
        </Column>
      </Row>
    </Card>
  ));
}

/** The shape of a titled `MenuGroup` whose rows have descriptions. */
export function SkeletonMenuGroup({ rowCount }: { rowCount: number }) {
  return (
    <>
      <SkeletonLine width="35%" />
      <Card>
        <Column gap="xl">
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md">
              <SkeletonBlock width={40} height={40} radius="tile" />
              <Column fill gap="sm">
                <SkeletonLine width="55%" />
                <SkeletonLine width="90%" />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </>
  );
}
