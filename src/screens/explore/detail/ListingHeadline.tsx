import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RatingLabel } from '@/components/RatingLabel';
import { Tag } from '@/components/Tag';
import type { ListingPreview } from '@/hooks/use-open-listing';
import { formatCount } from '@/lib/format';
import { placeTypes } from '@/lib/place-types';
import { useTheme } from '@/theme';

export function ListingHeadline({ listing, maxNights }: { listing: ListingPreview; maxNights?: number }) {
  const { spacing } = useTheme();
  const { label, icon } = placeTypes[listing.placeType];
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="title" maxScale={1.6}>
          {listing.title}
        </AppText>
        <Row wrap style={{ columnGap: spacing.sm }}>
          <AppText variant="secondary" color="textMuted">
            {[listing.city, listing.country].filter(Boolean).join(', ')}
          </AppText>
          <RatingLabel showCount rating={listing.rating} />
        </Row>
      </Column>
      <Row wrap gap="xs">
        <Tag icon={icon} label={label} />
        <Tag icon="people-outline" label={`Sleeps ${listing.capacity}`} />
        {maxNights !== undefined && (
          <Tag icon="moon-outline" label={`Up to ${formatCount(maxNights, 'night')}`} />
        )}
      </Row>
    </>
  );
}
