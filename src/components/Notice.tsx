import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { getToneColors, type StatusTone } from './tone';

const iconsByTone: Record<StatusTone, IconName> = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

type NoticeProps = {
  tone?: StatusTone;
  /** With a title, the notice is a prominent status banner. */
  title?: string;
  message?: string;
  icon?: IconName;
  /** Actions below the text. */
  children?: ReactNode;
};

/** An `error` notice is announced to screen readers when it appears or its message changes. */
export function Notice({ tone = 'info', title, message, icon = iconsByTone[tone], children }: NoticeProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { fill, border, text: color } = getToneColors(theme, tone);
  const isError = tone === 'error';
  useAnnouncement(isError ? (message ?? title) : undefined);

  return (
    <View
      style={[
        styles.notice,
        Boolean(title) && styles.prominent,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Row accessible role={isError ? 'alert' : undefined} gap={title ? 'md' : 'sm'}>
        {!theme.isLargeText && <Icon name={icon} size={title ? 32 : 20} style={{ color }} />}
        <Column fill>
          {title ? (
            <AppText variant="section" style={{ color }}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" style={{ color }}>
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radii.input },
  prominent: { paddingHorizontal: 14, paddingVertical: 15, borderRadius: radii.card },
}));
