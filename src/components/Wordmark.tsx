import { Text } from 'react-native';

import { fixedColors, useTheme } from '@/theme';

import { AppText } from './AppText';

type WordmarkProps = {
  large?: boolean;
  /** For use on the brand gradient. */
  inverse?: boolean;
};

export function Wordmark({ large = false, inverse = false }: WordmarkProps) {
  const { colors } = useTheme();
  return (
    <AppText
      role="heading"
      variant={large ? 'display' : 'title'}
      maxScale={1}
      numberOfLines={1}
      style={inverse && { color: fixedColors.white }}
    >
      Porch
      <Text allowFontScaling={false} style={{ color: inverse ? fixedColors.teal : colors.accent }}>
        light
      </Text>
    </AppText>
  );
}
