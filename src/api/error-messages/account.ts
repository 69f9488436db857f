import type { ErrorMessages } from './types';

export const accountMessages = {} satisfies ErrorMessages;
