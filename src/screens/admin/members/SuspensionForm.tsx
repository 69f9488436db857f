import type { ReactNode } from 'react';

import type { SuspensionInput, SuspensionPreview } from '@/api/generated';
import { zSuspensionInput } from '@/api/generated/zod.gen';
import { Checkbox, FormScreen, FormTextField, useFormField, useZodForm } from '@/components/form';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { getFirstName } from '@/lib/format';

import { describeCancellations, describeStaysInProgress } from '../describe-cancellations';

const zSuspensionDuringStay = zSuspensionInput.refine((input) => input.cancelsStaysInProgress, {
  path: ['cancelsStaysInProgress'],
  error: 'Confirm this, or wait until the stay is over.',
});

type SuspensionFormProps = {
  header: ReactNode;
  preview: SuspensionPreview;
  onSubmit: (input: SuspensionInput) => Promise<unknown>;
};

export function SuspensionForm({ header, preview, onSubmit }: SuspensionFormProps) {
  const firstName = getFirstName(preview.name);
  const cancellations = describeCancellations(preview.cancellations);
  const stayWarning = describeStaysInProgress(firstName, preview.cancellations.staysInProgress);
  const form = useZodForm(stayWarning ? zSuspensionDuringStay : zSuspensionInput, {
    reason: '',
    cancelsStaysInProgress: false,
  });
  const { value: isConfirmed = false, ...confirmation } = useFormField(form, 'cancelsStaysInProgress');

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={`Suspend ${firstName}`}
      submitVariant="dangerFilled"
      onSubmit={onSubmit}
    >
      {stayWarning ? (
        <Notice
          tone="warning"
          title="A stay is in progress"
          message={`${stayWarning} The guest may need somewhere else to sleep.`}
        >
          <Checkbox label="Cancel it anyway" value={isConfirmed} {...confirmation} />
        </Notice>
      ) : null}
      <MenuGroup title="What happens">
        <MenuRow
          icon="log-out-outline"
          label="Signed out at once"
          description="They have no access until an admin reinstates them."
        />
        <MenuRow
          icon="eye-off-outline"
          label="Hidden from everyone"
          description="Their profile, listings and posts are hidden, not deleted."
        />
        {preview.role === 'admin' && (
          <MenuRow
            icon="shield-outline"
            label="No longer an admin"
            description="Reinstating doesn’t restore the role."
          />
        )}
        {cancellations ? (
          <MenuRow
            destructive
            icon="calendar-clear-outline"
            label="Stays are cancelled"
            description={`${cancellations}. The other members are told, but not why.`}
          />
        ) : null}
      </MenuGroup>
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="What should the other admins know?"
        privacyNote="Only admins can read this."
        multiline
      />
    </FormScreen>
  );
}
