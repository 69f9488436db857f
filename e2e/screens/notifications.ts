import { defineScreens } from '../support/screens';

defineScreens('notifications', [
  { name: 'list', member: 'amara', path: '/notifications', states: ['loading', 'error', 'offline'] },
  { name: 'list-empty', member: 'noah', path: '/notifications' },
  {
    name: 'settings',
    member: 'amara',
    path: '/notification-settings',
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'settings-denied',
    member: 'amara',
    path: '/me',
    prepare: async (page) => {
      await page.evaluate(() => localStorage.setItem('porchlight.dev.notificationPermission', 'denied'));
      await page.getByRole('button', { name: 'Notification settings' }).click();
    },
  },
]);
