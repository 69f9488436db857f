import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, fixedColors } from '@/theme';

import { AppText } from '../AppText';

export function describePhoto(index: number, count: number) {
  return `Photo ${index + 1} of ${count}`;
}

type PhotoCounterProps = { index: number; count: number; style?: StyleProp<ViewStyle> };

export function PhotoCounter({ index, count, style }: PhotoCounterProps) {
  const styles = useStyles();
  return (
    <View style={[styles.counter, style]}>
      <AppText variant="tag" maxScale={1.4} style={styles.text}>
        {index + 1} / {count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoLabel,
    pointerEvents: 'none',
  },
  text: { color: fixedColors.white },
}));
