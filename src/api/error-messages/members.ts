import type { ErrorMessages } from './types';

export const membersMessages = {} satisfies ErrorMessages;
