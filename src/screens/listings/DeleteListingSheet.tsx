import { useMutation, useQuery } from '@tanstack/react-query';

import { getErrorMessage, uncachedQueryOptions } from '@/api';
import type { OwnListingSummary, StayRequestSummary } from '@/api/generated';
import {
  deleteListingMutation,
  getListingDeletionPreviewOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { SubmitButton } from '@/components/form';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Sheet, showToast } from '@/components/overlay';
import { QueryContent } from '@/components/QueryContent';
import { RowLabel } from '@/components/RowLabel';
import { SkeletonRows } from '@/components/Skeleton';
import { statusAppearances } from '@/components/stay-status';
import { formatCount, formatDateRange, joinDetails } from '@/lib/format';

import { invalidateListings } from './invalidate-listings';

type DeleteListingSheetProps = { listing: OwnListingSummary; onClose: () => void };

export function DeleteListingSheet({ listing, onClose }: DeleteListingSheetProps) {
  const path = { listingId: listing.id };
  // The host confirms against the current requests, never a cached list.
  const preview = useQuery({
    ...getListingDeletionPreviewOptions({ path }),
    ...uncachedQueryOptions,
  });
  const deletion = useMutation({
    ...deleteListingMutation(),
    onSuccess() {
      onClose();
      showToast('Listing deleted');
      void invalidateListings();
    },
  });
  const canDelete = preview.data?.requests.every((request) => !request.inProgress);

  return (
    <Sheet
      visible
      title="Delete this listing?"
      busy={deletion.isPending}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outline" label="Keep it" disabled={deletion.isPending} onPress={onClose} />
          <SubmitButton
            variant="dangerFilled"
            label="Delete"
            disabled={!canDelete}
            busy={deletion.isPending}
            onPress={() => deletion.mutate({ path })}
          />
        </ButtonRow>
      }
    >
      <Column gap="md">
        {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
        <AppText color="textMuted">“{listing.title}” and its photos will be deleted for good.</AppText>
        <QueryContent inline query={preview} skeleton={<SkeletonRows count={1} />}>
          {({ requests }) => <AffectedRequests requests={requests} />}
        </QueryContent>
      </Column>
    </Sheet>
  );
}

function AffectedRequests({ requests }: { requests: StayRequestSummary[] }) {
  if (requests.length === 0) return <Notice tone="success" message="It has no requests or upcoming stays." />;

  const currentStays = requests.filter((request) => request.inProgress);
  const hasCurrentStay = currentStays.length > 0;
  const message = hasCurrentStay
    ? 'A guest is staying now. You can delete this listing once they’ve left, and pause it until then.'
    : `This cancels ${formatCount(requests.length, 'request')}. We’ll let each guest know.`;

  return (
    <Column gap="sm">
      <Notice tone="warning" message={message} />
      {(hasCurrentStay ? currentStays : requests).map(({ id, otherMember, checkIn, checkOut, status }) => (
        <Card key={id} padding="md">
          <Row gap="md">
            <Avatar member={otherMember} size={44} />
            <RowLabel
              label={otherMember.name}
              description={joinDetails(formatDateRange(checkIn, checkOut), statusAppearances[status].label)}
            />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
