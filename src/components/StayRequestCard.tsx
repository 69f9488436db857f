import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StayRequestSummary, StayTask } from '@/api/generated';
import { formatStayDetails, getStayTitle } from '@/lib/stay-format';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { MediaImage } from './MediaImage';
import { awaitsAnswer, type StatusAppearance, statusAppearances } from './stay-status';
import { Tag } from './Tag';

const taskAppearances: Record<StayTask, StatusAppearance> = {
  answer_request: { label: 'Needs your answer', icon: 'time', tone: 'warning' },
  answer_dates: { label: 'New dates', icon: 'calendar', tone: 'warning' },
  review: { label: 'Leave a review', icon: 'star', tone: 'warning' },
};

type StayRequestCardProps = {
  request: StayRequestSummary;
  /** Names the other party, for a list in which they differ from card to card. */
  showMember?: boolean;
};

/** Opens the request's status screen. */
export function StayRequestCard({ request, showMember = false }: StayRequestCardProps) {
  const navigation = useStackNavigation();
  const styles = useStyles();
  const { task, otherMember } = request;

  return (
    <Card
      padding="md"
      variant={awaitsAnswer(request) ? 'selected' : 'surface'}
      onPress={() => navigation.navigate('RequestStatus', { requestId: request.id })}
    >
      <StayRequestRow request={request}>
        {showMember && (
          <Row gap="sm" style={styles.line}>
            <Avatar member={otherMember} size={24} />
            <AppText variant="secondaryBold" numberOfLines={1} style={styles.memberName}>
              {otherMember.name}
            </AppText>
          </Row>
        )}
        <Row wrap gap="xs" style={styles.line}>
          {task !== 'answer_request' && <Tag {...statusAppearances[request.status]} />}
          {task && <Tag {...taskAppearances[task]} />}
          {request.inProgress && <Tag label="Staying now" icon="home" />}
          {request.hasConflict && <Tag label="Dates taken" icon="alert-circle" tone="error" />}
        </Row>
      </StayRequestRow>
    </Card>
  );
}

/** The photo, title and dates of a request. `children` are further lines below the dates. */
export function StayRequestRow({ request, children }: { request: StayRequestSummary; children?: ReactNode }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();

  return (
    <View style={[styles.content, !isLargeText && styles.horizontal]}>
      <MediaImage mediaKey={request.listing?.photoKey} size="small" style={styles.photo} />
      <Column fill={!isLargeText} gap="xxs" justify="center">
        <AppText variant="row" numberOfLines={2}>
          {getStayTitle(request)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatStayDetails(request)}
        </AppText>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  content: { gap: spacing.md },
  horizontal: { flexDirection: 'row' },
  photo: { width: 68, height: 68, borderRadius: radii.photo },
  line: { marginTop: spacing.xs },
  memberName: { flexShrink: 1 },
}));
