import type { ErrorMessages } from './types';

export const staysMessages = {} satisfies ErrorMessages;
