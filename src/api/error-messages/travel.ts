import type { ErrorMessages } from './types';

export const travelMessages = {
  listing_not_offerable:
    'This place is no longer open on their dates. Check its calendar, or choose another.',
} satisfies ErrorMessages;
