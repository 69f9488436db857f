import type { core } from 'zod';

import { formatCount } from '@/lib/format';

export const INVALID_VALUE_MESSAGE = 'That doesn’t look right. Please check it.';

/** Words a zod issue for users. A message that the schema itself declares takes precedence. */
export function describeIssue(issue: core.$ZodRawIssue) {
  if (issue.code === 'invalid_value') return 'Choose one of the options.';
  if (issue.input === undefined || issue.input === '') return 'Please fill this in.';

  if (issue.code === 'too_small') {
    const minimum = Number(issue.minimum);
    if (issue.origin === 'string') return `Write at least ${formatCount(minimum, 'character')}.`;
    return issue.origin === 'array' ? `Add at least ${minimum}.` : `Choose ${minimum} or more.`;
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    if (issue.origin === 'string') return `Keep it to ${formatCount(maximum, 'character')} or fewer.`;
    return `Choose no more than ${maximum}.`;
  }
  return INVALID_VALUE_MESSAGE;
}
