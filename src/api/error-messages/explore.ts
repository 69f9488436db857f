import type { ErrorMessages } from './types';

export const exploreMessages = {} satisfies ErrorMessages;
