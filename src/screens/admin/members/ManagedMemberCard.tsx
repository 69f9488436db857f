import { memo } from 'react';

import type { ManagedMember, MemberStatus } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmailText } from '@/components/EmailText';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Tag } from '@/components/Tag';
import type { Tone } from '@/components/tone';
import { useViewer } from '@/stores/session';
import { createStyles } from '@/theme';

import { useMemberMenu } from './use-member-menu';

type TagAppearance = { label: string; icon: IconName; tone: Tone };

const adminTag: TagAppearance = { label: 'Admin', icon: 'shield-checkmark', tone: 'success' };

const statusTags: Partial<Record<MemberStatus, TagAppearance>> = {
  pending: { label: 'Applicant', icon: 'time', tone: 'warning' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'neutral' },
  suspended: { label: 'Suspended', icon: 'ban', tone: 'error' },
};

/** Memoized, so that typing in the search field renders no row. */
export const ManagedMemberCard = memo(function ManagedMemberCard({ member }: { member: ManagedMember }) {
  const styles = useStyles();
  const isViewer = useViewer().id === member.id;
  // An admin from the grant-admin command has no name until their first sign-in.
  const name = member.name || member.email;
  const { showMenu, isBusy } = useMemberMenu({ ...member, name });
  const tag = member.role === 'admin' ? adminTag : statusTags[member.status];

  return (
    <Card
      padding="md"
      accessibilityHint="Opens the actions for this member"
      disabled={isBusy}
      onPress={showMenu}
    >
      <Column gap="md">
        <MemberRow
          member={member}
          title={isViewer ? `${name} (you)` : name}
          trailing={<Icon name="ellipsis-horizontal" size={20} color="textMuted" />}
        >
          <EmailText email={member.email} />
          {tag && <Tag {...tag} style={styles.tag} />}
        </MemberRow>
        {member.suspensionReason ? (
          <Card variant="muted">
            <AppText variant="secondary">{member.suspensionReason}</AppText>
          </Card>
        ) : null}
      </Column>
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({ tag: { marginTop: spacing.xs } }));
