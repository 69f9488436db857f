import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.25;

type HeaderProps = {
  title?: string;
  subtitle?: string;
  /** Omit on a tab's root screen. */
  back?: boolean | 'close';
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Replaces the title and the subtitle. */
  children?: ReactNode;
  showRule?: boolean;
};

export function Header({
  title,
  subtitle,
  back = false,
  onBack,
  leading,
  trailing,
  children,
  showRule = true,
}: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, showRule && styles.rule]}>
      {back && <BackButton kind={back === 'close' ? 'close' : 'back'} onPress={onBack} />}
      {leading}
      <View style={styles.titles}>
        {children}
        {title ? (
          <AppText role="heading" variant="title" maxScale={MAX_FONT_SCALE} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="secondary" color="textMuted" maxScale={MAX_FONT_SCALE} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  // The minimum fits a subtitle, so that the rule does not move when one loads.
  rule: { minHeight: 72, paddingBottom: spacing.md, borderBottomWidth: 2, borderBottomColor: colors.primary },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
