import type { ErrorMessages } from './types';

export const moderationMessages = {
  own_report_target: 'You can’t report yourself or something that you wrote.',
  report_already_resolved: 'Another admin has already decided on this report.',
  member_already_changed: 'Another admin has already changed this member’s status or role.',
  last_admin: 'The community needs an admin. Make another member an admin first.',
  stay_in_progress: 'A stay has just started, and this would cancel it. Read the warning, then try again.',
} satisfies ErrorMessages;
