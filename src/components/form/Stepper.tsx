import { AccessibilityInfo, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { RowLabel } from '../RowLabel';
import { FieldError } from './Field';

const LONG_PRESS_STEP = 10;

type StepperProps = {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
};

export function Stepper({ label, description, value, min, max, onChange, error }: StepperProps) {
  const styles = useStyles();

  function addToValue(step: number) {
    const nextValue = Math.min(max, Math.max(min, value + step));
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <View style={styles.label}>
          <RowLabel label={label} description={description} />
        </View>
        <Row>
          <IconButton
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            disabled={value <= min}
            onPress={() => addToValue(-1)}
            onLongPress={() => addToValue(-LONG_PRESS_STEP)}
          />
          <AppText variant="section" align="center" style={styles.value}>
            {value}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            disabled={value >= max}
            onPress={() => addToValue(1)}
            onLongPress={() => addToValue(LONG_PRESS_STEP)}
          />
        </Row>
      </Card>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ fontScale, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale, flexDirection: 'row' },
  value: { minWidth: 38 * fontScale, fontVariant: ['tabular-nums'] },
}));
