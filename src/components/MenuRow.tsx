import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { AppPressable } from './AppPressable';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';

type MenuRowProps = {
  label: string;
  description?: string;
  icon?: IconName;
  badgeCount?: number;
  destructive?: boolean;
  /** Replaces the chevron; `null` removes it. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function MenuRow({
  label,
  description,
  icon,
  badgeCount = 0,
  destructive = false,
  trailing,
  onPress,
}: MenuRowProps) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const rowStyle = [styles.row, Boolean(description) && styles.describedRow];
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={destructive ? 'error' : 'info'} />}
      <RowLabel label={label} description={description} color={destructive ? 'errorText' : 'text'} />
      <CountBadge count={badgeCount} />
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;

  const accessibleLabel = [label, description, badgeCount > 0 && `${badgeCount} new`]
    .filter(Boolean)
    .join(', ');
  return (
    <AppPressable aria-label={accessibleLabel} onPress={onPress} style={rowStyle}>
      {content}
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  describedRow: { paddingVertical: spacing.md },
}));
