import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const MAX_INLINE_SCALE = 1.5;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Scales the icon with the text beside it. */
  inline?: boolean;
  style?: StyleProp<TextStyle>;
};

/** Hidden from screen readers: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, color = 'text', inline = false, style }: IconProps) {
  const theme = useTheme();
  const scale = inline ? Math.min(theme.fontScale, MAX_INLINE_SCALE) : 1;
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      color={theme.colors[color]}
      style={style}
    />
  );
}
