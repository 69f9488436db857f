import type { ErrorMessages } from './types';

export const listingsMessages = {
  blob_store_unavailable: 'Photos can’t be stored right now. Try again in a few minutes.',
  image_too_large: 'That photo is too large. Choose a smaller one.',
  listing_has_stay_in_progress: 'A guest is staying now. You can delete this listing once they’ve left.',
  listing_incomplete: 'Add a photo, a description, house rules and the address before publishing.',
  listing_is_draft: 'This listing is still a draft, so there is nothing to pause.',
  listing_removed: 'An admin removed this listing, so it can’t be changed.',
  photo_not_attachable: 'One of the photos has expired. Remove it and add it again.',
  unsupported_image_format: 'That photo couldn’t be read. Choose a JPEG, PNG or HEIC photo.',
} satisfies ErrorMessages;
