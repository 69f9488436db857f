import { Text, type TextProps } from 'react-native';

import { useTheme, type ColorName, type TextVariant } from '@/theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right' | 'auto';
  /** Upper bound of the font scale, for text in a container that cannot grow. */
  maxScale?: number;
};

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[theme.getTextStyle(variant, maxScale), { color: theme.colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
