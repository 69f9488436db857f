import type { ErrorMessages } from './types';

export const chatMessages = {} satisfies ErrorMessages;
