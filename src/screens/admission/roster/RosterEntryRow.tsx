import type { ReactNode } from 'react';

import type { RosterEntry, RosterRow } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { EmailText } from '@/components/EmailText';
import { Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Tag } from '@/components/Tag';
import { formatCohort } from '@/screens/members/format-cohort';
import { createStyles } from '@/theme';

type RosterEntryRowProps = { entry: RosterEntry | RosterRow; trailing?: ReactNode };

export function RosterEntryRow({ entry, trailing }: RosterEntryRowProps) {
  const styles = useStyles();
  const { name, email, organization, cohort } = entry;
  const isClaimed = 'claimed' in entry && entry.claimed;

  return (
    <MemberRow member={{ id: email, name: name || email }} trailing={trailing}>
      {name ? <EmailText email={email} /> : null}
      {organization ? (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {organization}
        </AppText>
      ) : null}
      {cohort || isClaimed ? (
        <Row wrap gap="xs" style={styles.tags}>
          {cohort ? <Tag label={formatCohort(cohort)} /> : null}
          {isClaimed && <Tag label="Joined" icon="checkmark-circle" tone="success" />}
        </Row>
      ) : null}
    </MemberRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({ tags: { marginTop: spacing.xs } }));
