import { View } from 'react-native';

import type { Notification } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { getToneColors } from '@/components/tone';
import { capitalizeFirstLetter, formatTimeAgo } from '@/lib/format';
import { createStyles, useTheme } from '@/theme';

import { notificationIcons } from './notification-icons';

const AVATAR_SIZE = 48;

type NotificationRowProps = { notification: Notification; onPress: () => void };

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { isLargeText } = useTheme();
  const { title, body, read, createdAt } = notification;
  const age = formatTimeAgo(createdAt);

  return (
    <Card
      padding="md"
      variant={read ? 'surface' : 'selected'}
      aria-label={`${read ? '' : 'Unread, '}${title}, ${body}, ${age}`}
      onPress={onPress}
    >
      <Row gap="md">
        {!isLargeText && <NotificationAvatar notification={notification} />}
        <Column fill gap="xxs">
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {body}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {capitalizeFirstLetter(age)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** The member's avatar with the type's icon on its corner, or the icon alone. */
function NotificationAvatar({ notification: { type, member } }: { notification: Notification }) {
  const styles = useStyles();
  const { icon, tone } = notificationIcons[type];
  const { fill, text } = getToneColors(useTheme(), tone);

  return (
    <View>
      {member && <Avatar member={member} size={AVATAR_SIZE} />}
      <View style={[styles.disc, member && styles.cornerDisc, { backgroundColor: fill }]}>
        <Icon name={icon} size={member ? 12 : 22} style={{ color: text }} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  disc: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerDisc: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
