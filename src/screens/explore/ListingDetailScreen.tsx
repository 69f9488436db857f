import { hasErrorCode } from '@/api';
import { Header } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonBlock, SkeletonLine, SkeletonRows } from '@/components/Skeleton';
import { useListingDetail } from '@/hooks/use-listing-detail';
import { useOpenedListing } from '@/hooks/use-open-listing';
import type { ScreenProps } from '@/navigation/stack';

import { HeroScrollView } from './detail/HeroScrollView';
import { HostCard } from './detail/HostCard';
import { ListingFooter } from './detail/ListingFooter';
import { ListingHeadline } from './detail/ListingHeadline';
import { ListingMenuButton } from './detail/ListingMenuButton';
import { ListingSections } from './detail/ListingSections';
import { useStaySelection } from './detail/use-stay-selection';

const textSkeleton = (
  <>
    <SkeletonLine />
    <SkeletonLine />
    <SkeletonLine width="60%" />
  </>
);

const screenSkeleton = (
  <>
    <SkeletonBlock aspectRatio={3 / 2} radius="card" />
    <SkeletonBlock width="75%" height={28} />
    <SkeletonLine width="50%" />
    <SkeletonRows count={1} />
    {textSkeleton}
  </>
);

export function ListingDetailScreen({ route, navigation }: ScreenProps<'ListingDetail'>) {
  const { listingId } = route.params;
  const query = useListingDetail(listingId);
  const detail = query.data;
  const openedListing = useOpenedListing(listingId);
  const listing = detail ?? openedListing;
  const [selection, setSelection] = useStaySelection(detail);

  if (!listing || hasErrorCode(query.error, 'not_found')) {
    const unavailable = {
      title: 'This home is no longer available',
      message: 'Its host may have paused or removed it.',
      action: {
        label: 'Explore other stays',
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      },
    };
    return (
      <Screen header={<Header back title="Stay" />}>
        <ScrollContent>
          <QueryFallback query={query} skeleton={screenSkeleton} unavailable={unavailable} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      edgeToEdge
      footer={
        <ListingFooter
          listing={listing}
          unavailableReason={detail?.unavailableReason}
          selection={selection}
        />
      }
    >
      <HeroScrollView
        title={listing.title}
        photoKeys={detail?.photoKeys ?? [listing.photoKey]}
        trailing={<ListingMenuButton listing={listing} />}
      >
        <ListingHeadline listing={listing} maxNights={detail?.maxNights} />
        <HostCard host={listing.host} staysHosted={detail?.staysHosted} note={detail?.hostNote} />
        <QueryContent inline query={query} skeleton={textSkeleton}>
          {(loadedDetail) => (
            <ListingSections listing={loadedDetail} selection={selection} onSelectionChange={setSelection} />
          )}
        </QueryContent>
      </HeroScrollView>
    </Screen>
  );
}
