import type { ReactNode } from 'react';

import type { StayRequestSummary } from '@/api/generated';
import { formatStayDetails, getShortName, getStayTitle } from '@/lib/stay-format';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { MediaImage } from './MediaImage';
import { awaitsAnswer, statusAppearances } from './stay-status';
import { Tag } from './Tag';

const IMAGE_SIZE = 68;

type StayRequestCardProps = {
  request: StayRequestSummary;
  /** Names the other party, for a list in which they differ from card to card. */
  showMember?: boolean;
};

/** Opens the request's status screen. */
export function StayRequestCard({ request, showMember = false }: StayRequestCardProps) {
  const navigation = useStackNavigation();
  const { role, otherMember } = request;
  // A host's requests mostly share one listing, so the guest tells them apart.
  const SummaryRow = showMember && role === 'host' ? GuestRow : StayRequestRow;

  return (
    <Card
      padding="md"
      variant={awaitsAnswer(request) ? 'selected' : 'surface'}
      onPress={() => navigation.navigate('RequestStatus', { requestId: request.id })}
    >
      <SummaryRow request={request}>
        {showMember && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {role === 'host' ? getStayTitle(request) : `With ${getShortName(otherMember)} in ${request.city}`}
          </AppText>
        )}
        <StatusTags request={request} />
      </SummaryRow>
    </Card>
  );
}

function StatusTags({ request: { status, task, inProgress, hasConflict } }: { request: StayRequestSummary }) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={styles.tags}>
      <Tag {...statusAppearances[status]} />
      {inProgress && <Tag label="Staying now" icon="home" />}
      {hasConflict && <Tag label="Dates taken" icon="alert-circle" tone="error" />}
      {task === 'answer_dates' && <Tag label="New dates" icon="calendar" tone="warning" />}
      {task === 'review' && <Tag label="To review" icon="star" tone="warning" />}
    </Row>
  );
}

type SummaryRowProps = { request: StayRequestSummary; children?: ReactNode };

/** The photo, title and dates of a request. `children` are further lines below the dates. */
export function StayRequestRow({ request, children }: SummaryRowProps) {
  const styles = useStyles();
  const photo = <MediaImage mediaKey={request.listing?.photoKey} size="small" style={styles.photo} />;
  return (
    <SummaryLayout request={request} image={photo} title={getStayTitle(request)}>
      {children}
    </SummaryLayout>
  );
}

function GuestRow({ request, children }: SummaryRowProps) {
  const avatar = <Avatar member={request.otherMember} size={IMAGE_SIZE} />;
  return (
    <SummaryLayout request={request} image={avatar} title={request.otherMember.name}>
      {children}
    </SummaryLayout>
  );
}

function SummaryLayout({
  request,
  image,
  title,
  children,
}: SummaryRowProps & { image: ReactNode; title: string }) {
  const { isLargeText } = useTheme();

  return (
    <Row gap="md" align="stretch">
      {!isLargeText && image}
      <Column fill gap="xxs" justify="center">
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatStayDetails(request)}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  photo: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.photo },
  tags: { marginTop: spacing.xs },
}));
