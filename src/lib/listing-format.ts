import type { OwnListingSummary } from '@/api/generated';

import { joinDetails, preventLineBreaks } from './format';
import { placeTypes } from './place-types';

type ListingDetails = Pick<OwnListingSummary, 'city' | 'placeType' | 'capacity'>;

/** "Lisbon · Private room · Sleeps 2" */
export function formatListingDetails({ city, placeType, capacity }: ListingDetails) {
  return joinDetails(city, placeTypes[placeType].label, preventLineBreaks(`Sleeps ${capacity}`));
}
