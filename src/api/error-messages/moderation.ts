import type { ErrorMessages } from './types';

export const moderationMessages = {} satisfies ErrorMessages;
