import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ListingSummary } from '@/api/generated';
import { useOpenListing } from '@/hooks/use-open-listing';
import { getFirstName } from '@/lib/format';
import { formatListingDetails } from '@/lib/listing-format';
import { createStyles } from '@/theme';

import { AppText } from './AppText';
import { AvailabilityTag } from './AvailabilityTag';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { MediaImage } from './MediaImage';
import { RatingLabel } from './RatingLabel';
import { SkeletonBlock, SkeletonLine } from './Skeleton';

const PHOTO_ASPECT_RATIO = 5 / 3;

export const ListingCard = memo(function ListingCard({ listing }: { listing: ListingSummary }) {
  const styles = useStyles();
  const openListing = useOpenListing();
  return (
    <Card padding="sm" onPress={() => openListing(listing)}>
      <View>
        <MediaImage mediaKey={listing.photoKey} size="medium" style={styles.photo} />
        <Row gap="sm" style={styles.host}>
          <Avatar member={listing.host} size={28} />
          <AppText variant="tag" maxScale={1.4} numberOfLines={1} style={styles.hostName}>
            {getFirstName(listing.host.name)}
          </AppText>
        </Row>
      </View>
      <Column gap="sm" style={styles.details}>
        <Column gap="xxs">
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
              {listing.title}
            </AppText>
            <Row style={styles.rating}>
              <RatingLabel rating={listing.rating} />
            </Row>
          </View>
          <AppText variant="secondary" color="textMuted">
            {formatListingDetails(listing)}
          </AppText>
        </Column>
        <AvailabilityTag nights={listing.nextAvailable} />
      </Column>
    </Card>
  );
});

export function ListingCardSkeleton({
  aspectRatio = PHOTO_ASPECT_RATIO,
  children,
}: PropsWithChildren<{ aspectRatio?: number }>) {
  const styles = useStyles();
  return (
    <Card padding="sm">
      <SkeletonBlock aspectRatio={aspectRatio} />
      <Column gap="md" style={styles.details}>
        <SkeletonLine width="70%" />
        <SkeletonLine width="55%" />
        <SkeletonBlock width={140} height={26} radius="pill" />
        {children}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText, radii, spacing }) => ({
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.photo },
  host: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    maxWidth: '70%',
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  hostName: { flexShrink: 1 },
  details: { paddingHorizontal: spacing.sm, paddingTop: 10, paddingBottom: 6 },
  titleRow: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
  rating: { minHeight: 24 },
}));
