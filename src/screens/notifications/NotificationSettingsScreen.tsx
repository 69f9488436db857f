import type { NotificationPreferences } from '@/api/generated';
import { SwitchRow } from '@/components/form';
import { Header } from '@/components/Header';
import type { IconName } from '@/components/Icon';
import { MenuGroup } from '@/components/MenuGroup';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/Skeleton';

import { PermissionDeniedNotice, PermissionPrompt } from './PermissionNotice';
import { useNotificationPreferences } from './use-notification-preferences';

type Category = { name: keyof NotificationPreferences; icon: IconName; label: string; description: string };

const categories: Category[] = [
  {
    name: 'requests',
    icon: 'paper-plane-outline',
    label: 'Requests',
    description: 'New requests, answers and reminders',
  },
  {
    name: 'messages',
    icon: 'chatbubbles-outline',
    label: 'Messages',
    description: 'When a fellow writes to you',
  },
  {
    name: 'community',
    icon: 'newspaper-outline',
    label: 'Community replies',
    description: 'Also events, travel matches and offers',
  },
  {
    name: 'reviews',
    icon: 'star-outline',
    label: 'Reviews',
    description: 'Reminders to write one, and reviews of you',
  },
];

const FOOTNOTE =
  'Notifications appear while Porchlight is running. We email you about requests and messages that stay unread for 15 minutes, and always when an accepted stay changes.';

export function NotificationSettingsScreen() {
  const { query, pendingPreferences, savePreferences } = useNotificationPreferences();

  function renderSwitches(preferences: NotificationPreferences) {
    return categories.map(({ name, ...rowProps }) => (
      <SwitchRow
        key={name}
        {...rowProps}
        value={preferences[name]}
        onChange={(value) => savePreferences({ ...preferences, [name]: value })}
      />
    ));
  }

  return (
    <Screen
      header={<Header back title="Notification settings" subtitle="Changes apply at once" />}
      offlineMessage="No connection. Go online to change these settings."
    >
      <QueryContent query={query} skeleton={<SkeletonRows count={categories.length} />}>
        {(savedPreferences) => (
          <ScrollContent>
            <PermissionPrompt reason="Allow notifications to see these on this phone." />
            <PermissionDeniedNotice />
            <MenuGroup title="Tell me about" footnote={FOOTNOTE}>
              {renderSwitches(pendingPreferences ?? savedPreferences)}
            </MenuGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
