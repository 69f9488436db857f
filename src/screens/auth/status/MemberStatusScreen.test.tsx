import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildViewer, getRequestBodies, renderScreen } from '@/testing';

import { MemberStatusScreen } from './MemberStatusScreen';

async function fillApplication() {
  renderScreen(MemberStatusScreen, { viewer: { status: 'pending', name: '', organization: '' } });
  await userEvent.paste(screen.getByLabelText('Full name'), 'Sara Haddad');
  await userEvent.paste(screen.getByLabelText('Organization'), 'Levant Solar');
  await userEvent.paste(screen.getByLabelText('Why would you like to join?'), 'I am a fellow.');
}

test('submits an application', async () => {
  apiMock.onPut('/me/application').reply(200, buildViewer());
  await fillApplication();
  await userEvent.press(screen.getByRole('checkbox', { name: 'I accept the community rules' }));

  await userEvent.press(screen.getByRole('button', { name: 'Send application' }));

  expect(getRequestBodies('put', '/me/application')).toEqual([
    { name: 'Sara Haddad', organization: 'Levant Solar', reason: 'I am a fellow.', acceptsRules: true },
  ]);
});

test('requires acceptance of the rules', async () => {
  await fillApplication();

  await userEvent.press(screen.getByRole('button', { name: 'Send application' }));

  expect(await screen.findByText('Accept the rules to apply.')).toBeOnTheScreen();
});

test.each(['rejected', 'suspended'] as const)('gives a %s member the contact address', (status) => {
  renderScreen(MemberStatusScreen, { viewer: { status } });

  expect(screen.getByText('admins@example.org')).toBeOnTheScreen();
});

describe.each(['pending', 'rejected', 'suspended'] as const)('a %s member', (status) => {
  test.each([
    ['Export my data', 'ExportData'],
    ['Delete account', 'DeleteAccount'],
  ])('can open %s', async (name, expectedRoute) => {
    const { onNavigate } = renderScreen(MemberStatusScreen, { viewer: { status } });

    await userEvent.press(screen.getByRole('button', { name }));

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
  });
});
