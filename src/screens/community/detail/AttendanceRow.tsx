import { View } from 'react-native';

import type { MemberSummary, Post } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { AttendanceChip } from '../AttendanceChip';
import { useAttendance } from '../use-attendance';

const AVATAR_OVERLAP = 7;

export function AttendanceRow({ event, attendees = [] }: { event: Post; attendees?: MemberSummary[] }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const attendance = useAttendance(event);
  const verb = event.ended ? 'went' : 'going';

  return (
    <Row wrap gap="sm">
      <AppPressable
        accessibilityHint="Shows the list"
        onPress={() => navigation.navigate('Attendees', { postId: event.id })}
        style={styles.attendees}
      >
        {attendees.length > 0 && (
          <Row style={styles.avatars}>
            {attendees.map((member) => (
              <View key={member.id} style={styles.avatar}>
                <Avatar member={member} size={30} />
              </View>
            ))}
          </Row>
        )}
        <AppText variant="secondaryBold">{formatCount(attendance.attendeeCount, verb, verb)}</AppText>
      </AppPressable>
      {event.ended ? <Tag label="Ended" tone="neutral" /> : <AttendanceChip attendance={attendance} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  attendees: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  avatars: { paddingRight: AVATAR_OVERLAP },
  avatar: {
    marginRight: -AVATAR_OVERLAP,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
}));
