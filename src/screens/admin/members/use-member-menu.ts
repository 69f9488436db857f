import type { ManagedMember } from '@/api/generated';
import { type SheetAction, showActionSheet } from '@/components/overlay';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useStackNavigation } from '@/navigation/stack';
import { refreshContent } from '@/screens/moderation/refresh-content';
import { useViewer } from '@/stores/session';

import {
  buildApproval,
  buildDemotion,
  buildPromotion,
  buildReinstatement,
  buildResignation,
} from './member-decisions';

export function useMemberMenu(member: ManagedMember) {
  const { navigate } = useStackNavigation();
  const [runAction, isBusy] = useConfirmedAction(refreshContent);
  const memberId = member.id;
  const isViewer = useViewer().id === memberId;

  const actions = {
    viewProfile: {
      label: 'View profile',
      icon: 'person-outline',
      onPress: () => navigate('MemberProfile', { memberId }),
    },
    viewApplicants: {
      label: 'Go to applicants',
      icon: 'time-outline',
      onPress: () => navigate('Admin', { section: 'applicants' }),
    },
    approve: {
      label: 'Approve',
      icon: 'checkmark-circle-outline',
      onPress: () => runAction(buildApproval(member)),
    },
    promote: {
      label: 'Make admin',
      icon: 'shield-checkmark-outline',
      onPress: () => runAction(buildPromotion(member)),
    },
    demote: {
      label: 'Remove admin role',
      icon: 'shield-outline',
      onPress: () => runAction(buildDemotion(member)),
    },
    resign: {
      label: 'Step down as admin',
      icon: 'shield-outline',
      onPress: () => runAction(buildResignation(member)),
    },
    suspend: {
      label: 'Suspend',
      icon: 'ban-outline',
      destructive: true,
      onPress: () => navigate('SuspendMember', { memberId }),
    },
    reinstate: {
      label: 'Reinstate',
      icon: 'refresh-outline',
      onPress: () => runAction(buildReinstatement(member)),
    },
  } satisfies Record<string, SheetAction>;

  function listActions(): SheetAction[] {
    if (member.status === 'pending') return [actions.viewApplicants];
    if (member.status === 'rejected') return [actions.approve];
    if (member.status === 'suspended') return [actions.reinstate];
    if (isViewer) return [actions.viewProfile, actions.resign];
    return [actions.viewProfile, member.role === 'admin' ? actions.demote : actions.promote, actions.suspend];
  }

  return { showMenu: () => showActionSheet(listActions(), member.name), isBusy };
}
