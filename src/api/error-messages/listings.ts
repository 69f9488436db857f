import type { ErrorMessages } from './types';

export const listingsMessages = {} satisfies ErrorMessages;
