import type { Thread } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { type SheetAction, showActionSheet } from '@/components/overlay';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

const MAX_FONT_SCALE = 1.25;

export function ChatHeader({ thread }: { thread: Thread | undefined }) {
  const { navigate } = useStackNavigation();
  const openProfile = useOpenProfile();
  if (!thread) return <Header back title="Chat" />;

  const { member, readOnlyReason } = thread;
  const viewProfile: SheetAction = {
    label: 'View profile',
    icon: 'person-outline',
    onPress: () => openProfile(member),
  };
  const reportMember: SheetAction = {
    label: `Report ${getFirstName(member.name)}`,
    icon: 'flag-outline',
    onPress: () => navigate('Report', { targetType: 'member', targetId: member.id }),
  };
  const blockMember: SheetAction = {
    label: `Block ${getFirstName(member.name)}`,
    icon: 'ban-outline',
    destructive: true,
    onPress: () => navigate('BlockMember', { memberId: member.id }),
  };
  const actions = readOnlyReason ? [reportMember] : [viewProfile, reportMember, blockMember];

  return (
    <Header
      back
      trailing={
        !member.deleted && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => showActionSheet(actions, member.name)}
          />
        )
      }
    >
      {readOnlyReason ? (
        <MemberTitle member={member} />
      ) : (
        <AppPressable accessibilityHint="Opens the profile" onPress={viewProfile.onPress}>
          <MemberTitle member={member} />
        </AppPressable>
      )}
    </Header>
  );
}

function MemberTitle({ member }: Pick<Thread, 'member'>) {
  return (
    <Row gap="sm">
      <Avatar member={member} size={40} />
      <Column fill>
        <AppText role="heading" variant="row" maxScale={MAX_FONT_SCALE} numberOfLines={1}>
          {member.name}
        </AppText>
        {member.organization ? (
          <AppText variant="secondary" color="textMuted" maxScale={MAX_FONT_SCALE} numberOfLines={1}>
            {member.organization}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}
