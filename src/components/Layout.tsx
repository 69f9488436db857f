import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme, type Theme } from '@/theme';

type ColumnProps = ViewProps & {
  gap?: keyof Theme['spacing'];
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({ gap, align, justify, fill = false, style, ...viewProps }: ColumnProps) {
  const { spacing } = useTheme();
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...columnProps
}: ColumnProps & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...columnProps}
    />
  );
}
