import { useIsOnline } from '@/api';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { confirmAction } from '@/components/overlay';
import { formatTime, joinDetails } from '@/lib/format';
import { outbox } from '@/stores/outbox';
import { type ColorName, createStyles } from '@/theme';

import type { MessageItem } from './timeline';

/** The time and the delivery status below a message. */
export function MessageCaption({ status, time, clientId }: MessageItem) {
  switch (status) {
    case 'received':
      return <Caption label={formatTime(time)} />;
    case 'sent':
      return <Caption label={joinDetails(formatTime(time), 'Sent')} icon="checkmark" />;
    case 'read':
      return (
        <Caption label={joinDetails(formatTime(time), 'Read')} icon="checkmark-done" iconColor="accent" />
      );
    case 'pending':
      return <PendingCaption />;
    case 'failed':
      return <FailedCaption clientId={clientId} />;
  }
}

function PendingCaption() {
  return <Caption label={useIsOnline() ? 'Sending' : 'Waiting to send'} icon="time-outline" />;
}

function FailedCaption({ clientId }: { clientId: string }) {
  async function deleteMessage() {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: 'It hasn’t been sent, and you can’t get it back.',
      confirmLabel: 'Delete message',
      destructive: true,
    });
    if (isConfirmed) await outbox.removeEntry(clientId);
  }

  return (
    <Column gap="xs" align="flex-end">
      <Caption label="Not sent" color="errorText" icon="alert-circle" />
      <Row wrap gap="sm" justify="flex-end">
        <Button compact variant="danger" label="Delete" onPress={deleteMessage} />
        <Button
          compact
          variant="outline"
          icon="refresh"
          label="Retry"
          onPress={() => outbox.retryEntry(clientId)}
        />
      </Row>
    </Column>
  );
}

type CaptionProps = { label: string; color?: ColorName; icon?: IconName; iconColor?: ColorName };

function Caption({ label, color = 'textMuted', icon, iconColor = color }: CaptionProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.caption}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      {icon && <Icon inline name={icon} size={14} color={iconColor} />}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ caption: { paddingHorizontal: spacing.xxs } }));
