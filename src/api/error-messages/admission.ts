import type { ErrorMessages } from './types';

export const admissionMessages = {
  application_already_decided: 'This application has already been decided.',
} satisfies ErrorMessages;
