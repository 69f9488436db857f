import type { ReportGroup } from '@/api/generated';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useStackNavigation } from '@/navigation/stack';
import { refreshContent } from '@/screens/moderation/refresh-content';

import { buildDismissal, prepareRemoval } from './report-decisions';

export function ReportActions({ group }: { group: ReportGroup }) {
  const { navigate } = useStackNavigation();
  const [runDismissal, isDismissing] = useConfirmedAction(refreshContent);
  const [runRemoval, isRemoving] = useConfirmedAction(refreshContent);
  const isMember = group.targetType === 'member';

  function removeTarget() {
    if (isMember) navigate('SuspendMember', { memberId: group.targetId, reportId: group.id });
    else void runRemoval(prepareRemoval(group));
  }

  return (
    <>
      {!group.removable && (
        <Notice
          message={
            isMember ? 'This member is suspended or has left.' : `This ${group.targetType} is already gone.`
          }
        />
      )}
      <ButtonRow>
        <Button
          compact
          variant="outline"
          label="Dismiss"
          busy={isDismissing}
          disabled={isRemoving}
          onPress={() => runDismissal(buildDismissal(group))}
        />
        {group.removable && (
          <Button
            compact
            variant="dangerFilled"
            label={isMember ? 'Suspend' : 'Remove'}
            busy={isRemoving}
            disabled={isDismissing}
            onPress={removeTarget}
          />
        )}
      </ButtonRow>
    </>
  );
}
