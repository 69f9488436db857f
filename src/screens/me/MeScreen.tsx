import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { MemberRow } from '@/components/MemberRow';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { NotificationBell } from '@/components/NotificationBell';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useBadgeCounts } from '@/hooks/use-badge-counts';
import { useConfirmedSignOut } from '@/hooks/use-confirmed-sign-out';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

export function MeScreen() {
  const viewer = useViewer();
  const { navigate } = useStackNavigation();
  const { unansweredRequests, adminTasks } = useBadgeCounts();
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Screen header={<Header title="Me" trailing={<NotificationBell />} />}>
      <ScrollContent>
        <Card
          variant="highlight"
          aria-label={`${viewer.name}, View my profile`}
          onPress={() => navigate('MemberProfile', { memberId: viewer.id })}
        >
          <MemberRow
            member={viewer}
            title={viewer.name || viewer.email}
            subtitle="View my profile"
            avatarSize={56}
            trailing={<Icon name="chevron-forward" size={18} />}
          />
        </Card>

        <MenuGroup title="Stays and hosting">
          <MenuRow
            icon="paper-plane-outline"
            label="Requests"
            badgeCount={unansweredRequests}
            onPress={() => navigate('Requests')}
          />
          <MenuRow icon="home-outline" label="My listings" onPress={() => navigate('MyListings')} />
          <MenuRow
            icon="options-outline"
            label="Hosting preferences"
            onPress={() => navigate('HostingPreferences')}
          />
        </MenuGroup>

        {viewer.role === 'admin' && (
          <MenuGroup title="Your community">
            <MenuRow
              icon="shield-checkmark-outline"
              label="Admin"
              badgeCount={adminTasks}
              onPress={() => navigate('Admin')}
            />
          </MenuGroup>
        )}

        <MenuGroup title="Account">
          <MenuRow
            icon="notifications-outline"
            label="Notification settings"
            onPress={() => navigate('NotificationSettings')}
          />
          <MenuRow icon="eye-off-outline" label="Privacy" onPress={() => navigate('Privacy')} />
          <MenuRow
            icon="finger-print-outline"
            label="Passkeys and devices"
            onPress={() => navigate('Security')}
          />
          <MenuRow icon="contrast-outline" label="Appearance" onPress={() => navigate('Appearance')} />
          <MenuRow icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
        </MenuGroup>

        <MenuGroup title="Porchlight and your data">
          <MenuRow icon="information-circle-outline" label="About" onPress={() => navigate('About')} />
          <MenuRow icon="download-outline" label="Export my data" onPress={() => navigate('ExportData')} />
          <MenuRow
            destructive
            icon="trash-outline"
            label="Delete account"
            onPress={() => navigate('DeleteAccount')}
          />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
