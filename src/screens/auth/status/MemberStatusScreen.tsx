import { AccountLinks } from '@/components/AccountLinks';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { refreshViewer, useViewer } from '@/stores/session';
import { useTheme } from '@/theme';

import { AdminContact } from './AdminContact';
import { ApplicationForm } from './ApplicationForm';
import { PendingStatus } from './PendingStatus';
import { StatusCard } from './StatusCard';

/** The home screen of a member who is pending, rejected or suspended. */
export function MemberStatusScreen() {
  const { spacing } = useTheme();
  const { status, appliedAt, community } = useViewer();
  const renderHeader = (title: string) => (
    <Header leading={<Logo />} title={title} subtitle={community.name} />
  );

  if (status === 'pending' && !appliedAt) {
    return (
      <ApplicationForm header={renderHeader('Apply to join')}>
        <AccountLinks />
      </ApplicationForm>
    );
  }

  return (
    <Screen header={renderHeader(status === 'suspended' ? 'Your membership' : 'Your application')}>
      <ScrollContent onRefresh={refreshViewer} contentContainerStyle={{ gap: spacing.xl }}>
        {status === 'pending' && appliedAt && <PendingStatus appliedAt={appliedAt} />}
        {status === 'rejected' && (
          <StatusCard
            icon="mail-open-outline"
            tone="neutral"
            title="Not approved this time"
            message="Thank you for applying. If you think this is a mistake, the admins can take another look."
          >
            <AdminContact />
          </StatusCard>
        )}
        {status === 'suspended' && (
          <StatusCard
            icon="pause-circle-outline"
            tone="error"
            title="Your account is suspended"
            message="Your profile, listings and posts are hidden, and your open requests and stays were cancelled. The admins can tell you more."
          >
            <AdminContact />
          </StatusCard>
        )}
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
