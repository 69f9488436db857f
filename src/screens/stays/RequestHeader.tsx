import type { StayAction, StayRequestSummary } from '@/api/generated';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { type SheetAction, showActionSheet } from '@/components/overlay';
import { getShortName } from '@/lib/stay-format';
import { useStackNavigation } from '@/navigation/stack';

function getTitles({ role, status, otherMember, city }: StayRequestSummary) {
  const isStay = status === 'accepted' || status === 'completed';
  const name = getShortName(otherMember);
  if (role === 'guest') {
    return isStay
      ? { title: 'Your stay', subtitle: `with ${name} in ${city}` }
      : { title: 'Your request', subtitle: `to ${name} in ${city}` };
  }
  return isStay
    ? { title: 'Your guest', subtitle: otherMember.name }
    : { title: 'Stay request', subtitle: `from ${otherMember.name}` };
}

/** A list's summary has no `actions`, so the menu appears once the request has loaded. */
export function RequestHeader({ request }: { request: StayRequestSummary & { actions?: StayAction[] } }) {
  const navigation = useStackNavigation();
  const { id: requestId, actions, otherMember } = request;

  const menuActions: SheetAction[] = [];
  if (actions?.includes('propose_dates')) {
    menuActions.push({
      label: 'Change dates',
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('ChangeDates', { requestId }),
    });
  }
  if (!otherMember.deleted) {
    menuActions.push({
      label: `Report ${getShortName(otherMember)}`,
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'member', targetId: otherMember.id }),
    });
  }

  return (
    <Header
      back
      {...getTitles(request)}
      trailing={
        actions &&
        menuActions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => showActionSheet(menuActions)}
          />
        )
      }
    />
  );
}
