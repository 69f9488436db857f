import type { ErrorMessages } from './types';

export const notificationsMessages = {} satisfies ErrorMessages;
