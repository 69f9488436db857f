import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Avatar, type AvatarMember } from './Avatar';

type MemberRowProps = {
  member: AvatarMember;
  /** Defaults to the member's name. */
  title?: string;
  subtitle?: string;
  avatarSize?: number;
  /** Rendered outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
};

export function MemberRow({
  member,
  title = member.name,
  subtitle,
  avatarSize,
  trailing,
  children,
  onPress,
}: MemberRowProps) {
  const styles = useStyles();
  const lineCount = useTheme().isLargeText ? 3 : 2;
  const Identity = onPress ? AppPressable : View;
  return (
    <View style={styles.row}>
      <Identity onPress={onPress} style={styles.identity}>
        <Avatar member={member} size={avatarSize} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={lineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
      </Identity>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
}));
