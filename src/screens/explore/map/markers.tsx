import type { MapMarker } from '@/api/generated';
import { MarkerBadge } from '@/components/map/MarkerBadge';
import { formatCount } from '@/lib/format';
import { placeTypes } from '@/lib/place-types';
import type { MapViewMarker } from '@/platform/map';

export function buildMapViewMarker(
  marker: MapMarker,
  isSelected: boolean,
  onPress: () => void,
): MapViewMarker {
  const { lat, lng, count, listing } = marker;
  const icon = listing && placeTypes[listing.placeType].filledIcon;
  return {
    key: [lat, lng, icon ?? count, isSelected].join(),
    point: { lat, lng },
    label: listing?.title ?? formatCount(count, 'stay'),
    content: <MarkerBadge icon={icon} count={count} selected={isSelected} />,
    onPress,
  };
}
