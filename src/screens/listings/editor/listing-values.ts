import { z } from 'zod';

import type { ListingInput, OwnListing } from '@/api/generated';
import { zLatitude, zListingInput, zLongitude, zPlace } from '@/api/generated/zod.gen';
import type { ZodForm } from '@/components/form';
import { getToday } from '@/lib/calendar-date';

/** The rules of a draft. The form keeps the whole `Place`, whose label and time zone it shows. */
export const zListingValues = zListingInput
  .omit({ clientId: true, publish: true, placeId: true, lat: true, lng: true })
  .required({ placeType: true, capacity: true, availability: true })
  .extend({ location: z.object({ place: zPlace, lat: zLatitude, lng: zLongitude }).optional() });

export type ListingValues = z.infer<typeof zListingValues>;

export type StepProps = { form: ZodForm<ListingValues> };

export function buildDefaultValues({ place, lat, lng, ...listing }: Partial<OwnListing> = {}): ListingValues {
  const today = getToday(place?.timeZone);
  return {
    title: listing.title ?? '',
    placeType: listing.placeType ?? 'room',
    description: listing.description ?? '',
    capacity: listing.capacity ?? 2,
    rules: listing.rules ?? '',
    location: place && { place, lat: lat ?? place.lat, lng: lng ?? place.lng },
    address: listing.address ?? '',
    arrivalInstructions: listing.arrivalInstructions ?? '',
    checkInTime: listing.checkInTime ?? '',
    availability: listing.availability?.filter((range) => range.end >= today) ?? [],
  };
}

export function buildListingInput({ location, ...fields }: ListingValues): ListingInput {
  return { ...fields, placeId: location?.place.id, lat: location?.lat, lng: location?.lng };
}
