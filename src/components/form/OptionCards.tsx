import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, useTheme } from '@/theme';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { RowLabel } from '../RowLabel';
import { Field, type FieldProps } from './Field';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
};

type OptionCardsProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionCards<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionCardsProps<Value>) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Column role="radiogroup" aria-label={fieldProps.label} gap="sm">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Card
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              disabled={option.disabled}
              variant={isSelected ? 'selected' : 'surface'}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              style={styles.option}
            >
              {option.icon && !isLargeText && <Icon name={option.icon} />}
              <RowLabel label={option.label} description={option.description} />
              <Icon inline name={isSelected ? 'radio-button-on' : 'radio-button-off'} color="primary" />
            </Card>
          );
        })}
      </Column>
    </Field>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  option: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
}));
