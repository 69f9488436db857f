import { invalidateTags } from '@/api';
import { type ConfirmedAction, useConfirmedAction } from '@/hooks/use-confirmed-action';

/** Decisions and roster changes also affect the admins' member list and the directory. */
export function refreshAdmission() {
  void invalidateTags('moderation', 'member');
  return invalidateTags('admission');
}

export function useAdmissionAction(action: ConfirmedAction) {
  const [runAction, isRunning] = useConfirmedAction(refreshAdmission);
  return [() => runAction(action), isRunning] as const;
}
