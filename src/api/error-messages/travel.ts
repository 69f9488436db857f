import type { ErrorMessages } from './types';

export const travelMessages = {} satisfies ErrorMessages;
