import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { pressButton, renderScreen } from '@/testing';

import { AdminGuard } from './AdminGuard';

function GuardedScreen() {
  return (
    <AdminGuard>
      <AppText>Report queue</AppText>
    </AdminGuard>
  );
}

test.each([
  ['admin', 'Report queue'],
  ['member', 'For admins only'],
] as const)('shows the role %s “%s”', (role, expectedText) => {
  renderScreen(GuardedScreen, { viewer: { role } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('lets a member leave the screen', async () => {
  const { getRouteName } = renderScreen(GuardedScreen, { viewer: { role: 'member' } });

  await pressButton('Go back');

  expect(getRouteName()).toBe('Previous');
});
