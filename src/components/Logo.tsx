import { Image } from 'expo-image';
import { View } from 'react-native';

import { fixedColors, useTheme } from '@/theme';

const CORNER_RADIUS_PERCENT = 27;

/** The splash screen's mark, on its tile. */
export function Logo({ size = 44, glow = false }: { size?: number; glow?: boolean }) {
  const { shadows } = useTheme();
  const dimensions = { width: size, height: size };
  const tile = { borderRadius: (size * CORNER_RADIUS_PERCENT) / 100, backgroundColor: fixedColors.navy };
  return (
    <View aria-hidden style={[dimensions, tile, glow && { boxShadow: shadows.glow }]}>
      <Image source={require('../../assets/splash-icon.png')} alt="" style={dimensions} />
    </View>
  );
}
