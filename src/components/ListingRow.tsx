import type { ListingSummary } from '@/api/generated';
import { useOpenListing } from '@/hooks/use-open-listing';
import { formatListingDetails } from '@/lib/listing-format';
import { createStyles, useTheme } from '@/theme';

import { AppText } from './AppText';
import { AvailabilityTag } from './AvailabilityTag';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { MediaImage } from './MediaImage';
import { RatingLabel } from './RatingLabel';

const FLOATING_MAX_FONT_SCALE = 1.4;

type ListingRowProps = {
  listing: ListingSummary;
  /** Adds a shadow and limits the row's height, so that it covers little of the map below. */
  floating?: boolean;
};

/** The compact form of `ListingCard`. With large text it omits the photo, to leave the text its width. */
export function ListingRow({ listing, floating = false }: ListingRowProps) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const openListing = useOpenListing();
  const maxScale = floating ? FLOATING_MAX_FONT_SCALE : undefined;
  return (
    <Card
      padding="sm"
      onPress={() => openListing(listing)}
      style={[styles.card, floating && styles.floating]}
    >
      {!isLargeText && <MediaImage mediaKey={listing.photoKey} size="small" style={styles.photo} />}
      <Column fill gap="xs" justify="center" style={styles.details}>
        <AppText variant="row" maxScale={maxScale} numberOfLines={2}>
          {listing.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" maxScale={maxScale} numberOfLines={floating ? 1 : 2}>
          {formatListingDetails(listing)}
        </AppText>
        <Row wrap style={styles.tags}>
          <AvailabilityTag nights={listing.nextAvailable} />
          <RatingLabel rating={listing.rating} />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm },
  floating: { boxShadow: shadows.floating },
  photo: { width: '25%', minHeight: 92, borderRadius: radii.photo },
  details: { paddingLeft: spacing.xs },
  tags: { columnGap: spacing.sm, rowGap: spacing.xs },
}));
