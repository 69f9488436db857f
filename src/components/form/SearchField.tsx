import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

type SearchFieldProps = Omit<AppTextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChange: (text: string) => void;
};

export function SearchField({ label, value, onChange, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, getTextStyle, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  // The placeholder cannot wrap, so the text grows less than the content's.
  input: { ...getTextStyle('body', 1.4), flex: 1, minHeight: sizes.input - 2, paddingHorizontal: 10 },
}));
