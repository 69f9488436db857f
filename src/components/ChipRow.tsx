import { ScrollView, View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme';

type ChipRowProps = ViewProps & {
  /** Set inside a container that has the screen gutter, so that the chips scroll to the screen's edges. */
  bleed?: boolean;
};

export function ChipRow({ bleed = false, style, children, ...viewProps }: ChipRowProps) {
  const styles = useStyles();
  return (
    <View style={[bleed && styles.bleed, style]} {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bleed: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
