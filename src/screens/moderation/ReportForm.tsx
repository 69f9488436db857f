import type { ReactNode } from 'react';

import type { ReportInput, ReportTargetType } from '@/api/generated';
import { zReportInput } from '@/api/generated/zod.gen';
import { FormScreen, FormTextField, OptionCards, useFormField, useZodForm } from '@/components/form';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';

const UNSAFE_REASON = 'Unsafe or threatening';
const OTHER_REASON = 'Something else';

const iconsByReason: Record<string, IconName> = {
  [UNSAFE_REASON]: 'warning-outline',
  'Harassment or hate': 'hand-left-outline',
  'Asking for payment': 'cash-outline',
  'Spam or misleading': 'megaphone-outline',
  'Shares private details': 'eye-outline',
  [OTHER_REASON]: 'ellipsis-horizontal-circle-outline',
};

const reasonOptions = Object.entries(iconsByReason).map(([label, icon]) => ({ value: label, label, icon }));

const schema = zReportInput
  .pick({ reason: true, details: true })
  .refine(({ reason, details }) => reason !== OTHER_REASON || Boolean(details), {
    path: ['details'],
    error: 'Tell the admins what happened.',
  });

type ReportFormProps = {
  header: ReactNode;
  targetType: ReportTargetType;
  onSubmit: (values: Pick<ReportInput, 'reason' | 'details'>) => Promise<unknown>;
};

export function ReportForm({ header, targetType, onSubmit }: ReportFormProps) {
  const form = useZodForm(schema, { reason: '', details: '' }, { reason: 'Choose a reason.' });
  const reason = useFormField(form, 'reason');

  return (
    <FormScreen form={form} header={header} submitLabel="Send report" onSubmit={onSubmit}>
      <OptionCards label="What’s wrong?" options={reasonOptions} {...reason} />
      {reason.value === UNSAFE_REASON && (
        <Notice
          tone="warning"
          message="If anyone is in danger now, call the local emergency number first. Admins may not read this right away."
        />
      )}
      <FormTextField
        form={form}
        name="details"
        label="What happened?"
        hint={reason.value === OTHER_REASON ? undefined : 'Optional. Details help the admins decide.'}
        privacyNote={
          targetType === 'message'
            ? 'Admins see this one message, never the rest of your conversation.'
            : 'The member isn’t told who reported, even if they’re an admin.'
        }
        minLines={3}
        multiline
      />
    </FormScreen>
  );
}
