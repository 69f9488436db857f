import { Fragment } from 'react';

import type { Report, ReportGroup, ReportTargetType } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Tag } from '@/components/Tag';
import type { Tone } from '@/components/tone';
import { formatCount, formatTimeAgo, joinDetails, preventLineBreaks } from '@/lib/format';
import { useTheme } from '@/theme';

import { ReportActions } from './ReportActions';
import { SnapshotCard } from './SnapshotCard';

const targetAppearances: Record<ReportTargetType, { label: string; icon: IconName; tone: Tone }> = {
  member: { label: 'Member', icon: 'person', tone: 'rose' },
  post: { label: 'Post', icon: 'newspaper', tone: 'blue' },
  reply: { label: 'Reply', icon: 'arrow-undo', tone: 'blue' },
  listing: { label: 'Listing', icon: 'home', tone: 'green' },
  message: { label: 'Message', icon: 'chatbubble', tone: 'lilac' },
  review: { label: 'Review', icon: 'star', tone: 'sand' },
};

export function ReportCard({ group }: { group: ReportGroup }) {
  const { isLargeText } = useTheme();
  const tag = <Tag {...targetAppearances[group.targetType]} />;

  return (
    <Card testID={`report-${group.targetId}`}>
      <Column gap="md">
        {isLargeText && tag}
        <MemberRow
          member={group.member}
          subtitle={formatCount(group.reports.length, 'report')}
          trailing={!isLargeText && tag}
        />
        {group.reports.map((report, index) => (
          <Fragment key={report.id}>
            {report.snapshot && <SnapshotCard snapshot={report.snapshot} isEdited={index > 0} />}
            <ReportRow report={report} />
          </Fragment>
        ))}
        <ReportActions group={group} />
      </Column>
    </Card>
  );
}

function ReportRow({ report: { reason, details, reporter, createdAt } }: { report: Report }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon inline name="flag" size={18} color="errorText" />
      <Column fill gap="xxs">
        <AppText variant="label">{reason}</AppText>
        {details ? <AppText variant="secondary">{details}</AppText> : null}
        <AppText variant="secondary" color="textMuted">
          {joinDetails(`Reported by ${reporter.name}`, preventLineBreaks(formatTimeAgo(createdAt)))}
        </AppText>
      </Column>
    </Row>
  );
}
