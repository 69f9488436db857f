import type { PropsWithChildren, ReactNode } from 'react';

import { submitApplication } from '@/api/generated';
import { zApplicationInput } from '@/api/generated/zod.gen';
import { CommunityRules } from '@/components/CommunityRules';
import { Checkbox, Field, FormScreen, FormTextField, useFormField, useZodForm } from '@/components/form';
import { showToast } from '@/components/overlay';
import { setViewer, useViewer } from '@/stores/session';

const applicationSchema = zApplicationInput.extend({
  acceptsRules: zApplicationInput.shape.acceptsRules.refine(Boolean),
});

type ApplicationFormProps = PropsWithChildren<{ header: ReactNode; onSubmitted?: () => void }>;

/** Submits a first application or edits a pending one. `children` follow the fields. */
export function ApplicationForm({ header, onSubmitted, children }: ApplicationFormProps) {
  const { name, organization, applicationReason, appliedAt, community } = useViewer();
  const isEditing = appliedAt !== undefined;
  const form = useZodForm(
    applicationSchema,
    { name, organization, reason: applicationReason ?? '', acceptsRules: isEditing },
    { acceptsRules: 'Accept the rules to apply.' },
  );
  const acceptsRulesField = useFormField(form, 'acceptsRules');

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={isEditing ? 'Save changes' : 'Send application'}
      onSubmit={async (body) => {
        setViewer((await submitApplication({ body })).data);
        showToast(isEditing ? 'Application updated' : 'Application sent');
        onSubmitted?.();
      }}
    >
      <FormTextField
        form={form}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
        nextField="organization"
      />
      <FormTextField
        form={form}
        name="organization"
        label="Organization"
        placeholder="Where you work or study"
        autoCapitalize="words"
        autoComplete="organization"
        nextField="reason"
      />
      <FormTextField
        form={form}
        name="reason"
        label="Why would you like to join?"
        placeholder="Tell us how you’re connected to the community."
        privacyNote="Only admins read this."
        multiline
        minLines={3}
      />
      <Field label="Community rules">
        <CommunityRules rules={community.rules} />
        <Checkbox label="I accept the community rules" {...acceptsRulesField} />
      </Field>
      {children}
    </FormScreen>
  );
}
