import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors, useTheme } from '@/theme';

const CORNER_RADIUS_PERCENT = 27;

/** The same drawing as assets/mark.svg, on its tile. */
export function Logo({ size = 44, glow = false }: { size?: number; glow?: boolean }) {
  const { shadows } = useTheme();
  const borderRadius = (size * CORNER_RADIUS_PERCENT) / 100;
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size, borderRadius }, glow && { boxShadow: shadows.glow }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={CORNER_RADIUS_PERCENT} fill={fixedColors.navy} />
        <Path
          d="M50 23 77 46V77H23V46Z"
          fill="none"
          stroke={fixedColors.white}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={43} r={9.4} fill={fixedColors.amber} opacity={0.3} />
        <Circle cx={50} cy={43} r={5.2} fill={fixedColors.amber} />
        <Path d="M40.6 77V63.4a9.4 9.4 0 0 1 18.8 0V77Z" fill={fixedColors.teal} />
      </Svg>
    </View>
  );
}
