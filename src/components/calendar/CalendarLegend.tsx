import { View } from 'react-native';

import { capitalizeFirstLetter } from '@/lib/format';
import { createStyles, useTheme } from '@/theme';

import { AppText } from '../AppText';
import { Row } from '../Layout';
import { getMarkColors, markKinds } from './marks';

const SWATCH_SIZE = 14;

/** Hidden from screen readers, because each day's label names its mark. */
export function CalendarLegend() {
  const styles = useStyles();
  const markColors = getMarkColors(useTheme());
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {markKinds.map((kind) => (
        <Row key={kind} gap="xs">
          <View style={[styles.swatch, { backgroundColor: markColors[kind] }]} />
          <AppText variant="caption" color="textMuted" maxScale={1.4}>
            {capitalizeFirstLetter(kind)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  legend: { justifyContent: 'center', columnGap: spacing.lg, paddingTop: spacing.sm },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
}));
