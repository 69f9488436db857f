import type { ErrorMessages } from './types';

export const staysMessages = {
  check_out_not_after_check_in: 'Choose a check-out date after your check-in.',
  own_listing: 'This is your own home, so you can’t request a stay here.',
  listing_not_published: 'This home is paused. Its host needs to resume it first.',
  host_not_accepting_guests: 'This home isn’t accepting guests right now.',
  too_many_guests: 'That’s more guests than this home sleeps.',
  too_many_nights: 'That’s longer than this home’s maximum stay. Choose fewer nights.',
  notice_too_short: 'This home needs more notice. Choose a later check-in.',
  dates_not_available: 'Dates not available. The calendar is up to date now, so choose other nights.',
  dates_no_longer_available: 'Dates no longer available. You can suggest other dates instead.',
  dates_unchanged: 'These are the current dates. Choose different ones.',
  request_expired: 'This request has expired.',
  request_action_not_allowed: 'This request has just changed. Take another look before you continue.',
} satisfies ErrorMessages;
