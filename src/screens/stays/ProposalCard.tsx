import { useIsOnline } from '@/api';
import { acceptStayDates, declineStayDates, type StayDates, withdrawStayDates } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { confirmAction, showErrorToast, showToast } from '@/components/overlay';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { formatDateRange } from '@/lib/format';
import { formatStayDates, getShortName } from '@/lib/stay-format';

import { useRequestMutation } from './use-request-mutation';

const successMessages = {
  accept_dates: 'The dates have changed.',
  decline_dates: 'You kept the current dates.',
  withdraw_dates: 'Suggestion withdrawn.',
};

type ProposalAction = keyof typeof successMessages;

export function ProposalCard({ request, dates }: { request: CachedStayRequest; dates: StayDates }) {
  const isOnline = useIsOnline();
  const path = { requestId: request.id };
  const mutation = useRequestMutation(({ action, body }: { action: ProposalAction; body: StayDates }) => {
    if (action === 'accept_dates') return acceptStayDates({ path, body });
    return action === 'decline_dates' ? declineStayDates({ path }) : withdrawStayDates({ path });
  });
  const name = getShortName(request.otherMember);
  const currentRange = formatDateRange(request.checkIn, request.checkOut);
  const isOwnProposal = request.actions.includes('withdraw_dates');

  function confirmChange() {
    return confirmAction({
      title: `Change to ${formatDateRange(dates.checkIn, dates.checkOut)}?`,
      message: `These dates replace ${currentRange}, and we’ll let ${name} know.`,
      confirmLabel: 'Change dates',
    });
  }

  async function answerProposal(action: ProposalAction) {
    if (action === 'accept_dates' && !(await confirmChange())) return;
    try {
      // These are the dates that were confirmed, even if the proposal was replaced behind the dialog.
      await mutation.mutateAsync({ action, body: dates });
      showToast(successMessages[action]);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function getButtonProps(action: ProposalAction) {
    return {
      compact: true,
      disabled: !isOnline || mutation.isPending,
      busy: mutation.isPending && mutation.variables.action === action,
      onPress: () => answerProposal(action),
    };
  }

  return (
    <Card variant={isOwnProposal ? 'surface' : 'selected'}>
      <Column gap="md">
        <Column gap="xxs">
          <AppText variant="secondaryBold">{isOwnProposal ? 'You' : name} suggested new dates</AppText>
          <AppText variant="section">{formatStayDates(dates)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {currentRange} stands until {isOwnProposal ? `${name} agrees` : 'you agree'}.
          </AppText>
        </Column>
        {isOwnProposal ? (
          <Button label="Withdraw suggestion" variant="outline" {...getButtonProps('withdraw_dates')} />
        ) : (
          <ButtonRow>
            <Button label="Keep current" variant="outline" {...getButtonProps('decline_dates')} />
            <Button label="Accept dates" {...getButtonProps('accept_dates')} />
          </ButtonRow>
        )}
      </Column>
    </Card>
  );
}
