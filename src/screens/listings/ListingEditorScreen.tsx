import { useQuery } from '@tanstack/react-query';

import { uncachedQueryOptions } from '@/api';
import { getOwnListingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { Column, Row } from '@/components/Layout';
import { QueryScreen } from '@/components/QueryScreen';
import { SkeletonBlock, SkeletonLine } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/stack';

import { ListingForm } from './editor/ListingForm';
import type { StepName } from './editor/steps';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const { listingId, step } = route.params ?? {};
  return listingId ? (
    <SavedListingEditor listingId={listingId} initialStep={step} />
  ) : (
    <ListingForm initialStep={step} />
  );
}

function SavedListingEditor({ listingId, initialStep }: { listingId: string; initialStep?: StepName }) {
  // The response holds the exact address, so it stays off the disk and leaves memory with this screen.
  const query = useQuery({
    ...getOwnListingOptions({ path: { listingId } }),
    ...uncachedQueryOptions,
  });
  return (
    <QueryScreen
      query={query}
      header={<Header back="close" title="Edit listing" />}
      skeleton={<EditorSkeleton />}
      unavailable={{ message: 'This listing has been deleted.' }}
    >
      {(listing) => <ListingForm listing={listing} initialStep={initialStep} />}
    </QueryScreen>
  );
}

function EditorSkeleton() {
  return (
    <>
      <SkeletonLine width="30%" />
      <Row gap="md">
        {[0, 1, 2].map((index) => (
          <Column key={index} fill>
            <SkeletonBlock aspectRatio={1} />
          </Column>
        ))}
      </Row>
      <SkeletonBlock height={44} radius="pill" />
      <SkeletonLine width="20%" />
      <SkeletonBlock height={52} radius="input" />
      <SkeletonLine width="40%" />
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} height={64} radius="input" />
      ))}
    </>
  );
}
