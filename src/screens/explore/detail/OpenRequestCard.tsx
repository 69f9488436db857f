import type { OpenRequest } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RowLabel } from '@/components/RowLabel';
import { formatDateRange, joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

export function OpenRequestCard({ request }: { request: OpenRequest }) {
  const navigation = useStackNavigation();
  const isAccepted = request.status === 'accepted';
  return (
    <Card variant="highlight" onPress={() => navigation.navigate('RequestStatus', { requestId: request.id })}>
      <Row gap="md">
        <Icon name={isAccepted ? 'checkmark-circle' : 'time-outline'} size={28} />
        <RowLabel
          label={isAccepted ? 'You’re staying here' : 'You asked to stay here'}
          description={joinDetails(
            formatDateRange(request.checkIn, request.checkOut),
            isAccepted ? 'See the address' : 'Waiting for an answer',
          )}
        />
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
