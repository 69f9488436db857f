import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { renderScreen } from '@/testing';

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
