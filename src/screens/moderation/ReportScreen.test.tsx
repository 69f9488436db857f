import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';

import { ReportScreen } from './ReportScreen';

const params = { targetType: 'member', targetId: 'member-2' };

async function sendReport(reason: string) {
  await userEvent.press(screen.getByRole('radio', { name: reason }));
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('sends the reason and the details', async () => {
  apiMock.onPost('/reports').reply(204);
  renderScreen(ReportScreen, { params });

  await userEvent.paste(screen.getByLabelText('What happened?'), 'Asked for 40 euros.');
  await sendReport('Asking for payment');

  expect(await screen.findByText('Thank you for telling us')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/reports')).toEqual([
    { ...params, reason: 'Asking for payment', details: 'Asked for 40 euros.' },
  ]);
});

test('requires a reason', async () => {
  renderScreen(ReportScreen, { params });

  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('requires details when no listed reason fits', async () => {
  renderScreen(ReportScreen, { params });

  await sendReport('Something else');

  expect(await screen.findByText('Tell the admins what happened.')).toBeOnTheScreen();
});

test('points to the emergency number for a safety report', async () => {
  renderScreen(ReportScreen, { params });

  await userEvent.press(screen.getByRole('radio', { name: 'Unsafe or threatening' }));

  expect(screen.getByText(/emergency number/)).toBeOnTheScreen();
});

test('keeps the details after a failure', async () => {
  apiMock.onPost('/reports').reply(500, buildErrorBody('internal_error'));
  renderScreen(ReportScreen, { params });

  await userEvent.paste(screen.getByLabelText('What happened?'), 'Asked for 40 euros.');
  await sendReport('Asking for payment');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Asked for 40 euros.');
});

test('offers to block a reported member', async () => {
  apiMock.onPost('/reports').reply(204);
  const { onNavigate } = renderScreen(ReportScreen, { params });
  await sendReport('Harassment or hate');

  await userEvent.press(await screen.findByRole('button', { name: 'Block this member too' }));

  expect(onNavigate).toHaveBeenCalledWith('BlockMember', { memberId: 'member-2' });
});

test('explains a link that has no parameters', () => {
  renderScreen(ReportScreen);

  expect(screen.getByText('This link is incomplete')).toBeOnTheScreen();
});
