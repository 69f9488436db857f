import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { MeScreen } from './MeScreen';

test.each([
  ['Requests', 'Requests'],
  ['My listings', 'MyListings'],
  ['Hosting preferences', 'HostingPreferences'],
  ['Admin', 'Admin'],
  ['Notification settings', 'NotificationSettings'],
  ['Privacy', 'Privacy'],
  ['Passkeys and devices', 'Security'],
  ['Appearance', 'Appearance'],
  ['About', 'About'],
  ['Export my data', 'ExportData'],
  ['Delete account', 'DeleteAccount'],
])('"%s" opens the %s route', (name, expectedRoute) => {
  const { onNavigate } = renderScreen(MeScreen, { viewer: { role: 'admin' } });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

test('the profile card opens the profile of the viewer', () => {
  const { onNavigate } = renderScreen(MeScreen, { viewer: { id: 'viewer-id' } });
  fireEvent.press(screen.getByRole('button', { name: /View my profile/ }));
  expect(onNavigate).toHaveBeenCalledWith('MemberProfile', { memberId: 'viewer-id' });
});

test('an ordinary member has no Admin row', () => {
  renderScreen(MeScreen, { viewer: { role: 'member' } });
  expect(screen.queryByRole('button', { name: 'Admin' })).not.toBeOnTheScreen();
});
