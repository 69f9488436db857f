import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

type MenuGroupProps = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A card of `MenuRow` or `SwitchRow` children, with dividers between them. */
export function MenuGroup({ title, footnote, children }: MenuGroupProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card padding="none">
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  title: { marginTop: spacing.xs, marginBottom: spacing.xxs, marginHorizontal: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { marginHorizontal: spacing.xs },
}));
