import { useQuery } from '@tanstack/react-query';

import { invalidateTags } from '@/api';
import { deleteOffer } from '@/api/generated';
import { getOfferStateOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { getFirstName } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import type { TravelPlan } from './travel-plan';

/** Renders nothing unless the viewer has made an offer or has a listing that matches the plan. */
export function OfferPrompt({ plan }: { plan: TravelPlan }) {
  const navigation = useStackNavigation();
  const path = { postId: plan.id };
  const { data } = useQuery(getOfferStateOptions({ path }));
  const [runAction, isWithdrawing] = useConfirmedAction(() => invalidateTags('travel'));
  const travellerName = getFirstName(plan.author.name);
  const openForm = () => navigation.navigate('OfferForm', path);

  function confirmWithdrawal() {
    return runAction({
      confirmation: {
        title: 'Withdraw your offer?',
        message: `${travellerName} will no longer see it. A request they’ve already sent stays as it is.`,
        confirmLabel: 'Withdraw offer',
        destructive: true,
      },
      sendRequest: () => deleteOffer({ path }),
    });
  }

  if (data?.offer) {
    return (
      <Notice
        tone="success"
        title="Offer sent"
        message={`${travellerName} can now send you a request for these dates.`}
      >
        <ButtonRow>
          <Button
            compact
            variant="danger"
            label="Withdraw"
            busy={isWithdrawing}
            onPress={confirmWithdrawal}
          />
          <Button compact variant="outline" label="Edit offer" onPress={openForm} />
        </ButtonRow>
      </Notice>
    );
  }
  if (!data?.listings.length) return null;

  return (
    <Notice
      icon="home"
      title={`Host ${travellerName}?`}
      message="You have a place nearby that’s open on these dates."
    >
      <Button compact label="Offer your place" onPress={openForm} />
    </Notice>
  );
}
