import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

/** Stretches its children across one line, and wraps those that do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
