import type { PropsWithChildren } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { UnavailableState } from '@/components/UnavailableState';
import { useViewer } from '@/stores/session';

/** Replaces an admin screen for a member who opens its link, or who loses the role while it is open. */
export function AdminGuard({ children }: PropsWithChildren) {
  if (useViewer().role === 'admin') return children;

  return (
    <Screen header={<Header back title="Admin" />}>
      <ScrollContent>
        <UnavailableState
          icon="lock-closed-outline"
          title="For admins only"
          message="If you help run this community, ask an admin to give you the role."
        />
      </ScrollContent>
    </Screen>
  );
}
