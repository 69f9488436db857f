import type { PlaceType } from '@/api/generated';

export const placeTypes = {
  room: { label: 'Private room', icon: 'bed-outline', filledIcon: 'bed' },
  entire_home: { label: 'Entire home', icon: 'home-outline', filledIcon: 'home' },
  couch: { label: 'Couch', icon: 'cafe-outline', filledIcon: 'cafe' },
} as const satisfies Record<PlaceType, object>;
