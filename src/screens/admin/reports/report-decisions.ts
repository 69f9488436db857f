import { dismissReport, getRemovalPreview, removeReportTarget, type ReportGroup } from '@/api/generated';
import type { ConfirmedAction } from '@/hooks/use-confirmed-action';
import { capitalizeFirstLetter, getFirstName } from '@/lib/format';

import { describeCancellations, describeStaysInProgress } from '../describe-cancellations';

export function buildDismissal({ id: reportId, reports }: ReportGroup): ConfirmedAction {
  const isSingle = reports.length === 1;
  return {
    confirmation: {
      title: isSingle ? 'Dismiss this report?' : `Dismiss these ${reports.length} reports?`,
      message: 'Nothing is removed and nobody is notified. The decision goes in the audit log.',
      confirmLabel: isSingle ? 'Dismiss report' : 'Dismiss reports',
    },
    sendRequest: () => dismissReport({ path: { reportId } }),
    successMessage: isSingle ? 'Report dismissed' : 'Reports dismissed',
  };
}

/** Fetches what the removal would cancel, so that the confirmation can name it. */
export async function prepareRemoval({
  id: reportId,
  targetType,
  member,
}: ReportGroup): Promise<ConfirmedAction> {
  const { data: preview } = await getRemovalPreview({ path: { reportId } });
  const cancellations = describeCancellations(preview);
  const sentences = [
    describeStaysInProgress(getFirstName(member.name), preview.staysInProgress),
    cancellations && `This cancels ${cancellations}.`,
    `Members will no longer see the ${targetType}, and you can’t undo this.`,
  ];
  const cancelsStaysInProgress = preview.staysInProgress.length > 0;

  return {
    confirmation: {
      title: `Remove this ${targetType}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: `Remove ${targetType}`,
      destructive: true,
    },
    sendRequest: () => removeReportTarget({ path: { reportId }, body: { cancelsStaysInProgress } }),
    successMessage: `${capitalizeFirstLetter(targetType)} removed`,
  };
}
