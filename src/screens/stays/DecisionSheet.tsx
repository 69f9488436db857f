import { acceptStayRequest, cancelStayRequest, declineStayRequest } from '@/api/generated';
import type { StayNoteInput, StayRequestSummary } from '@/api/generated';
import { zStayNoteInput } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { FormTextField, SubmitButton, SubmitMessages, useFormSubmit, useZodForm } from '@/components/form';
import { Sheet, showToast } from '@/components/overlay';
import { formatDateRange } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';

import { useRequestMutation } from './use-request-mutation';

const operations = { accept: acceptStayRequest, decline: declineStayRequest, cancel: cancelStayRequest };

export const decisions = ['accept', 'decline', 'cancel'] as const;
export type Decision = (typeof decisions)[number];

export function getCancelLabel({ status }: StayRequestSummary) {
  return status === 'pending' ? 'Cancel request' : 'Cancel stay';
}

function getWording(decision: Decision, request: StayRequestSummary) {
  const name = getShortName(request.otherMember);
  const dates = formatDateRange(request.checkIn, request.checkOut);
  switch (decision) {
    case 'accept':
      return {
        title: `Host ${name}?`,
        consequence: `${name} will see your exact address and arrival instructions, and ${dates} will close to other guests.`,
        placeholder: 'Looking forward to having you!',
        submitLabel: 'Accept request',
        successMessage: `You’re hosting ${name}.`,
      };
    case 'decline':
      return {
        title: 'Decline this request?',
        consequence: `We’ll let ${name} know that you can’t host this time. You don’t need to give a reason.`,
        placeholder: 'Sorry, this time doesn’t work for me.',
        submitLabel: 'Decline request',
        successMessage: 'Request declined.',
      };
    case 'cancel':
      return {
        title: request.status === 'pending' ? 'Cancel this request?' : 'Cancel this stay?',
        consequence: `We’ll let ${name} know that ${dates} is off. You can’t undo this.`,
        placeholder: 'Sorry, my plans have changed.',
        submitLabel: getCancelLabel(request),
        successMessage: `Cancelled. We let ${name} know.`,
      };
  }
}

type DecisionSheetProps = {
  request: StayRequestSummary;
  decision: Decision;
  visible: boolean;
  onClose: () => void;
};

/** Confirms a decision, with an optional note. The note survives closing and reopening the sheet. */
export function DecisionSheet({ request, decision, visible, onClose }: DecisionSheetProps) {
  const { title, consequence, placeholder, submitLabel, successMessage } = getWording(decision, request);
  const form = useZodForm(zStayNoteInput, { note: '' });
  const mutation = useRequestMutation((body: StayNoteInput) =>
    operations[decision]({ path: { requestId: request.id }, body }),
  );
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    await mutation.mutateAsync(body);
    onClose();
    showToast(successMessage);
  });

  return (
    <Sheet
      visible={visible}
      title={title}
      busy={isSubmitting}
      onClose={onClose}
      footer={
        <>
          <SubmitMessages errorMessage={errorMessage} />
          <SubmitButton
            label={submitLabel}
            variant={decision === 'accept' ? 'primary' : 'dangerFilled'}
            busy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textMuted">{consequence}</AppText>
      <FormTextField
        multiline
        form={form}
        name="note"
        placeholder={placeholder}
        label={`Note to ${getShortName(request.otherMember)} (optional)`}
      />
    </Sheet>
  );
}
