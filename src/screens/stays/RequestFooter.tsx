import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FooterBar } from '@/components/Footer';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { useStackNavigation } from '@/navigation/stack';

import { type Decision, decisions, DecisionSheet, getCancelLabel } from './DecisionSheet';

/** The most relevant allowed action, beside Decline or Cancel where one of those is allowed. */
export function RequestFooter({ request }: { request: CachedStayRequest }) {
  const navigation = useStackNavigation();
  const [openDecision, setOpenDecision] = useState<Decision>();
  const { id: requestId, actions, role, status, otherMember } = request;

  const buttonsByRelevance: (ButtonProps | false)[] = [
    actions.includes('accept') && {
      label: 'Accept',
      icon: 'checkmark',
      onPress: () => setOpenDecision('accept'),
    },
    actions.includes('review') && {
      label: 'Leave a review',
      onPress: () => navigation.navigate('ReviewForm', { requestId }),
    },
    request.hasConflict &&
      actions.includes('propose_dates') && {
        label: 'Change dates',
        onPress: () => navigation.navigate('ChangeDates', { requestId }),
      },
    role === 'guest' &&
      ['declined', 'cancelled', 'expired'].includes(status) && {
        label: 'Explore stays',
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      },
    !otherMember.deleted && {
      label: 'Message',
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('Chat', { memberId: otherMember.id }),
    },
  ];
  const [primaryButton, nextButton] = buttonsByRelevance.filter((button) => button !== false);

  function getSecondaryButton(): ButtonProps | undefined {
    if (actions.includes('decline')) return { label: 'Decline', onPress: () => setOpenDecision('decline') };
    if (actions.includes('cancel'))
      return { label: getCancelLabel(request), onPress: () => setOpenDecision('cancel') };
    // Without its icon, the button shares one line with the primary one on a narrow screen.
    return nextButton && { ...nextButton, icon: undefined };
  }
  const secondaryButton = getSecondaryButton();

  return (
    <>
      {primaryButton && (
        <FooterBar>
          <ButtonRow>
            {secondaryButton && <Button variant="outline" {...secondaryButton} />}
            <Button {...primaryButton} />
          </ButtonRow>
        </FooterBar>
      )}
      {decisions.map((decision) => (
        <DecisionSheet
          key={decision}
          request={request}
          decision={decision}
          visible={decision === openDecision}
          onClose={() => setOpenDecision(undefined)}
        />
      ))}
    </>
  );
}
