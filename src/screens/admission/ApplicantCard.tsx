import { type Applicant, approveMember, rejectMember } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Notice } from '@/components/Notice';
import { SkeletonBlock, SkeletonCircle, SkeletonLine } from '@/components/Skeleton';
import { formatTimeAgo, getFirstName, joinDetails } from '@/lib/format';
import { formatCohort } from '@/screens/members/format-cohort';
import { useTheme } from '@/theme';

import { useAdmissionAction } from './use-admission-action';

export function ApplicantCard({ applicant }: { applicant: Applicant }) {
  const { organization, appliedAt, reason, email, rosterName, rosterCohort } = applicant;
  return (
    <Card testID={`applicant-${applicant.id}`}>
      <Column gap="md">
        <MemberRow member={applicant} subtitle={organization} />
        <Card variant="muted">
          <AppText>{reason}</AppText>
        </Card>
        <Column gap="xs">
          <DetailRow icon="time-outline" text={`Applied ${formatTimeAgo(appliedAt)}`} />
          <DetailRow icon="mail-outline" text={email} />
          {applicant.verified && (
            <DetailRow
              isEmphasized
              icon="shield-checkmark"
              text={joinDetails(
                rosterName ? `Verified as ${rosterName}` : 'Verified by the roster',
                rosterCohort && formatCohort(rosterCohort),
              )}
            />
          )}
        </Column>
        {applicant.previouslySuspended && (
          <Notice tone="warning" message="An account with this address was deleted while it was suspended." />
        )}
        <DecisionButtons applicant={applicant} />
      </Column>
    </Card>
  );
}

function DetailRow({
  icon,
  text,
  isEmphasized = false,
}: {
  icon: IconName;
  text: string;
  isEmphasized?: boolean;
}) {
  const color = isEmphasized ? 'accent' : 'textMuted';
  return (
    <Row gap="sm">
      <Icon inline name={icon} size={16} color={color} />
      <Column fill>
        <AppText selectable variant={isEmphasized ? 'secondaryBold' : 'secondary'} color={color}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

function DecisionButtons({ applicant }: { applicant: Applicant }) {
  const path = { memberId: applicant.id };
  const firstName = getFirstName(applicant.name);
  const [approveApplicant, isApproving] = useAdmissionAction({
    confirmation: applicant.previouslySuspended
      ? {
          title: `Approve ${applicant.name}?`,
          message:
            'This address belonged to a suspended account. Approving lets them back in and clears the warning.',
          confirmLabel: 'Approve anyway',
        }
      : undefined,
    sendRequest: () => approveMember({ path }),
    successMessage: `${firstName} is approved`,
  });
  const [rejectApplicant, isRejecting] = useAdmissionAction({
    confirmation: {
      title: `Reject ${applicant.name}?`,
      message: 'We’ll tell them by email. You can still approve them later, under Members.',
      confirmLabel: 'Reject application',
      destructive: true,
    },
    sendRequest: () => rejectMember({ path }),
    successMessage: `${firstName}’s application is rejected`,
  });

  return (
    <ButtonRow>
      <Button
        compact
        label="Reject"
        variant="danger"
        busy={isRejecting}
        disabled={isApproving}
        onPress={rejectApplicant}
      />
      <Button
        compact
        label="Approve"
        variant="accent"
        busy={isApproving}
        disabled={isRejecting}
        onPress={approveApplicant}
      />
    </ButtonRow>
  );
}

export function ApplicantCardSkeleton() {
  const { sizes } = useTheme();
  const button = (
    <Column fill>
      <SkeletonBlock height={sizes.touchTarget} radius="pill" />
    </Column>
  );
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <SkeletonCircle size={44} />
          <Column fill gap="sm">
            <SkeletonLine width="45%" />
            <SkeletonLine width="75%" />
          </Column>
        </Row>
        <SkeletonBlock height={70} />
        <Row gap="md">
          {button}
          {button}
        </Row>
      </Column>
    </Card>
  );
}
