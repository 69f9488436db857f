import { approveRejectedMember, type ManagedMember, reinstateMember, setMemberRole } from '@/api/generated';
import type { ConfirmedAction } from '@/hooks/use-confirmed-action';
import { getFirstName } from '@/lib/format';

export function buildPromotion({ id: memberId, name }: ManagedMember): ConfirmedAction {
  return {
    confirmation: {
      title: `Make ${name} an admin?`,
      message:
        'They’ll see email addresses and reports, decide on applicants, and can suspend anyone, including you.',
      confirmLabel: 'Make admin',
    },
    sendRequest: () => setMemberRole({ path: { memberId }, body: { role: 'admin' } }),
    successMessage: `${getFirstName(name)} is now an admin`,
  };
}

export function buildDemotion({ id: memberId, name }: ManagedMember): ConfirmedAction {
  return {
    confirmation: {
      title: `Remove ${name} as an admin?`,
      message: 'They stay a member, and lose access to the Admin screens at once.',
      confirmLabel: 'Remove role',
      destructive: true,
    },
    sendRequest: () => setMemberRole({ path: { memberId }, body: { role: 'member' } }),
    successMessage: `${getFirstName(name)} is no longer an admin`,
  };
}

export function buildResignation({ id: memberId }: ManagedMember): ConfirmedAction {
  return {
    confirmation: {
      title: 'Step down as admin?',
      message: 'You stay a member. Only another admin can give you the role back.',
      confirmLabel: 'Step down',
      destructive: true,
    },
    sendRequest: () => setMemberRole({ path: { memberId }, body: { role: 'member' } }),
    successMessage: 'You’re no longer an admin',
  };
}

export function buildReinstatement({ id: memberId, name }: ManagedMember): ConfirmedAction {
  return {
    confirmation: {
      title: `Reinstate ${name}?`,
      message: 'Their access, profile, listings and posts come back. Cancelled stays remain cancelled.',
      confirmLabel: 'Reinstate',
    },
    sendRequest: () => reinstateMember({ path: { memberId } }),
    successMessage: `${getFirstName(name)} is reinstated`,
  };
}

export function buildApproval({ id: memberId, name }: ManagedMember): ConfirmedAction {
  return {
    confirmation: {
      title: `Approve ${name} after all?`,
      message: 'This reverses the rejection. They get a welcome email and full access to the community.',
      confirmLabel: 'Approve',
    },
    sendRequest: () => approveRejectedMember({ path: { memberId } }),
    successMessage: `${getFirstName(name)} is approved`,
  };
}
