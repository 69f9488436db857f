import { invalidateTags } from '@/api';

/** Refreshes every screen that can show one of the viewer's listings. */
export function invalidateListings() {
  return invalidateTags('listing', 'explore', 'member', 'stay', 'chat', 'travel');
}
