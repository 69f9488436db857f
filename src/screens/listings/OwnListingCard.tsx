import { View } from 'react-native';

import type { ListingStatus, OwnListingSummary } from '@/api/generated';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { AvailabilityTag } from '@/components/AvailabilityTag';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListingCardSkeleton } from '@/components/ListingCard';
import { MediaImage } from '@/components/MediaImage';
import { RatingLabel } from '@/components/RatingLabel';
import { SkeletonBlock } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import type { Tone } from '@/components/tone';
import { useOpenListing } from '@/hooks/use-open-listing';
import { formatCount } from '@/lib/format';
import { formatListingDetails } from '@/lib/listing-format';
import { useStackNavigation } from '@/navigation/stack';
import { buildOwnSummary } from '@/screens/members/member-summary';
import { useViewer } from '@/stores/session';
import { createStyles } from '@/theme';

import { OwnListingActions } from './OwnListingActions';

const PHOTO_ASPECT_RATIO = 2.1;

const statusTags: Record<ListingStatus, { label: string; icon: IconName; tone: Tone }> = {
  published: { label: 'Published', icon: 'checkmark-circle', tone: 'success' },
  paused: { label: 'Paused', icon: 'pause-circle', tone: 'warning' },
  draft: { label: 'Draft', icon: 'create', tone: 'info' },
  removed: { label: 'Removed', icon: 'alert-circle', tone: 'error' },
};

const statusExplanations: Record<Exclude<ListingStatus, 'published'>, string> = {
  paused: 'Hidden from Explore. Your stays are kept.',
  draft: 'Only you can see it until you publish.',
  removed: 'An admin removed this listing. It can’t be published again.',
};

type OwnListingCardProps = { listing: OwnListingSummary; onDelete: () => void };

export function OwnListingCard({ listing, onDelete }: OwnListingCardProps) {
  const navigation = useStackNavigation();
  const styles = useStyles();
  const openListing = useOpenListing();
  const viewer = useViewer();
  const { status, photoKey, city, pendingRequestCount } = listing;

  function handlePress() {
    // Only a draft can lack a photo or a city.
    if (status === 'draft' || !photoKey || !city)
      navigation.navigate('ListingEditor', { listingId: listing.id });
    else openListing({ ...listing, photoKey, city, host: buildOwnSummary(viewer) });
  }

  return (
    <Card padding="sm">
      <AppPressable disabled={status === 'removed'} onPress={handlePress} style={styles.summary}>
        <View>
          <MediaImage mediaKey={photoKey} size="medium" style={styles.photo} />
          <Tag {...statusTags[status]} style={styles.status} />
        </View>
        <Column gap="sm" style={styles.details}>
          <Column gap="xxs">
            <Row gap="sm" align="flex-start">
              <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
                {listing.title}
              </AppText>
              {listing.rating && <RatingLabel rating={listing.rating} />}
            </Row>
            <AppText variant="secondary" color="textMuted">
              {formatListingDetails(listing)}
            </AppText>
          </Column>
          <Row wrap gap="sm">
            {status === 'published' ? (
              <AvailabilityTag nights={listing.nextAvailable} />
            ) : (
              <AppText variant="secondary">{statusExplanations[status]}</AppText>
            )}
            {pendingRequestCount > 0 && (
              <Tag
                tone="warning"
                icon="time"
                label={`${formatCount(pendingRequestCount, 'request')} waiting`}
              />
            )}
          </Row>
        </Column>
      </AppPressable>
      <View style={styles.details}>
        {/* The key keeps a recycled row from showing another listing's pending action. */}
        <OwnListingActions key={listing.id} listing={listing} onDelete={onDelete} />
      </View>
    </Card>
  );
}

export function OwnListingCardSkeleton() {
  return (
    <ListingCardSkeleton aspectRatio={PHOTO_ASPECT_RATIO}>
      <SkeletonBlock height={44} radius="pill" />
    </ListingCardSkeleton>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  // A removed listing opens nothing, but its explanation must not be dimmed.
  summary: { opacity: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.photo },
  status: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  details: { paddingHorizontal: spacing.sm, paddingTop: 10, paddingBottom: spacing.xs },
  title: { flex: 1 },
}));
