import type { StyleProp, ViewStyle } from 'react-native';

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

type ListingRowProps = {
  listing: ListingSummary;
  /** Upper bound of the font scale, for a row that floats over other content. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
};

/** The compact form of `ListingCard`. With large text it omits the photo, to leave the text its width. */
export function ListingRow({ listing, maxScale, style }: ListingRowProps) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const openListing = useOpenListing();
  return (
    <Card padding="sm" onPress={() => openListing(listing)} style={[styles.card, style]}>
      {!isLargeText && <MediaImage mediaKey={listing.photoKey} size="small" style={styles.photo} />}
      <Column fill gap="xs" justify="center" style={styles.details}>
        <AppText variant="row" maxScale={maxScale} numberOfLines={2}>
          {listing.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" maxScale={maxScale} numberOfLines={2}>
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

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm },
  photo: { width: 88, minHeight: 92, borderRadius: radii.photo },
  details: { paddingLeft: spacing.xs },
  tags: { columnGap: spacing.sm, rowGap: spacing.xs },
}));
