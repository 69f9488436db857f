import { View, type ViewProps } from 'react-native';

import { createStyles, type Theme } from '@/theme';

import { AppPressable } from './AppPressable';

type CardProps = ViewProps & {
  /** `selected` also marks unread rows, `highlight` is a hero card, and `muted` a quotation. */
  variant?: 'surface' | 'selected' | 'highlight' | 'muted';
  padding?: keyof Theme['spacing'] | 'none';
  /** Makes the whole card one control, so it must not contain another. */
  onPress?: () => void;
  disabled?: boolean;
};

export function Card({ variant = 'surface', padding, onPress, disabled, style, ...viewProps }: CardProps) {
  const paddingStyles = usePaddingStyles();
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padding && paddingStyles[padding], style];
  return onPress ? (
    <AppPressable onPress={onPress} disabled={disabled} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors, isHighContrast, radii }) => {
  const subtleBorderColor = isHighContrast ? colors.border : 'transparent';
  return {
    card: { padding: 14, borderWidth: 1, borderRadius: radii.card },
    surface: { backgroundColor: colors.surface, borderColor: colors.border },
    selected: { backgroundColor: colors.selectedBackground, borderColor: colors.primary },
    highlight: { backgroundColor: colors.selectedBackground, borderColor: subtleBorderColor },
    muted: {
      backgroundColor: colors.surfaceMuted,
      borderColor: subtleBorderColor,
      borderRadius: radii.photo,
      padding: 11,
    },
  };
});

const usePaddingStyles = createStyles(({ spacing }) =>
  Object.fromEntries(Object.entries({ ...spacing, none: 0 }).map(([name, padding]) => [name, { padding }])),
);
