import type { OwnListingSummary } from '@/api/generated';

import { joinDetails } from './format';
import { placeTypes } from './place-types';

type ListingDetails = Pick<OwnListingSummary, 'city' | 'placeType' | 'capacity'>;

/** "Lisbon · Private room · Sleeps 2" */
export function formatListingDetails({ city, placeType, capacity }: ListingDetails) {
  return joinDetails(city, placeTypes[placeType].label, `Sleeps ${capacity}`);
}
