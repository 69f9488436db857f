import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tone';

type TagProps = { label: string; icon?: IconName; tone?: Tone; style?: StyleProp<ViewStyle> };

export function Tag({ label, icon, tone = 'info', style }: TagProps) {
  const styles = useStyles();
  const { fill, text } = getToneColors(useTheme(), tone);
  return (
    // The outer row keeps the tag at its content width in both row and column parents.
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: fill, borderColor: text }]}>
        {icon && <Icon inline name={icon} size={14} style={{ color: text }} />}
        <AppText variant="tag" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isHighContrast, radii, spacing }) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: isHighContrast ? 1 : 0,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
}));
