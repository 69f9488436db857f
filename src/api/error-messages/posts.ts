import type { ErrorMessages } from './types';

export const postsMessages = {} satisfies ErrorMessages;
