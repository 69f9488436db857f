import { View } from 'react-native';

import { createStyles } from '@/theme';

import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tone';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
};

export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile large icon={icon} tone={tone} />
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: isLargeText ? 0 : spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: '100%', marginTop: spacing.xxs },
  message: { maxWidth: '100%' },
  action: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: isLargeText ? spacing.lg : spacing.xl,
  },
}));
