import type { MemberSummary } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';
import { createLastOpenedStore } from '@/stores/last-opened';

const lastOpened = createLastOpenedStore<MemberSummary>();

export const useOpenedMember = lastOpened.useItem;

/** Returns a function that opens a member's profile, which shows `member` until the rest loads. */
export function useOpenProfile() {
  const navigation = useStackNavigation();
  return (member: MemberSummary) => {
    lastOpened.setItem(member);
    navigation.navigate('MemberProfile', { memberId: member.id });
  };
}
