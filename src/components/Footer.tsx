import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';

export type FooterSummary = { title: string; subtitle?: string };

type FooterProps = ViewProps & {
  /** Text beside the action, such as the selected dates. */
  summary?: FooterSummary;
};

/** Holds a screen's primary action above the keyboard and the home indicator. */
export function Footer({ summary, children, ...viewProps }: FooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <FooterBar {...viewProps}>
        {summary ? <FooterSummaryRow {...summary}>{children}</FooterSummaryRow> : children}
      </FooterBar>
    </KeyboardStickyView>
  );
}

export function FooterBar({ style, ...viewProps }: ViewProps) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.md) }, style]}
      {...viewProps}
    />
  );
}

export function FooterSummaryRow({ title, subtitle, children }: FooterSummary & Pick<ViewProps, 'children'>) {
  const styles = useStyles();
  return (
    <View style={styles.summaryRow}>
      <View style={styles.summary}>
        <AppText variant="row" maxScale={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted" maxScale={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { minWidth: '44%' },
  summaryRow: isLargeText
    ? { gap: spacing.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm }
    : { flex: 1 },
}));
