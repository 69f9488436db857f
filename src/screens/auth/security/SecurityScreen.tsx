import { useQuery } from '@tanstack/react-query';

import { getSecurityOverviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Header } from '@/components/Header';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/stack';
import { useViewer } from '@/stores/session';
import { useTheme } from '@/theme';

import { PasskeyList } from './PasskeyList';
import { SessionList } from './SessionList';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const { spacing } = useTheme();
  const { email } = useViewer();
  const query = useQuery({ ...getSecurityOverviewOptions(), staleTime: 0 });

  return (
    <Screen header={<Header back title="Passkeys and devices" subtitle="How and where you sign in" />}>
      <ScrollContent onRefresh={query.refetch} contentContainerStyle={{ gap: spacing.xl }}>
        <MenuGroup title="Email">
          <MenuRow
            icon="mail-outline"
            label="Change email"
            description={email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        </MenuGroup>
        <QueryContent inline query={query} skeleton={<SkeletonRows count={3} />}>
          {({ passkeys, sessions }) => (
            <>
              <PasskeyList passkeys={passkeys} />
              <SessionList sessions={sessions} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
