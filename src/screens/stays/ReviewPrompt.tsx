import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { RowLabel } from '@/components/RowLabel';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { formatDate, preventLineBreaks } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';
import { useStackNavigation } from '@/navigation/stack';
import { useTheme } from '@/theme';

export function ReviewPrompt({ request }: { request: CachedStayRequest }) {
  const navigation = useStackNavigation();
  const { isLargeText } = useTheme();
  const { id: requestId, actions, role, otherMember, lastReviewDate } = request;
  if (!actions.includes('review') || !lastReviewDate) return null;

  return (
    <Card onPress={() => navigation.navigate('ReviewForm', { requestId })}>
      <Row gap="md">
        {!isLargeText && <IconTile icon="star" tone="warning" />}
        <RowLabel
          label={role === 'guest' ? 'How was your stay?' : `How was hosting ${getShortName(otherMember)}?`}
          description={`You can review it until ${preventLineBreaks(formatDate(lastReviewDate, 'long'))}.`}
        />
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
    </Card>
  );
}
