import { screen, userEvent } from '@testing-library/react-native';

import type { StayRequestSummary } from '@/api/generated';
import { apiMock, renderScreen } from '@/testing';
import { buildStayRequest } from '@/testing/stay-builders';

import { RequestsScreen } from './RequestsScreen';

const unansweredRequest = buildStayRequest({ role: 'host', task: 'answer_request' });

function mockHostRequests(...items: StayRequestSummary[]) {
  apiMock.onGet(/role=guest/).reply(200, { items: [] });
  apiMock.onGet(/role=host/).reply(200, { items });
}

test('counts the unanswered requests of the role that is not shown', async () => {
  mockHostRequests(unansweredRequest);

  renderScreen(RequestsScreen, { params: { role: 'guest' } });

  expect(await screen.findByRole('tab', { name: 'As host, 1 new', selected: false })).toBeOnTheScreen();
});

test('opens on the role in which a request is unanswered', async () => {
  apiMock.onGet(/role=guest/).reply(200, { items: [buildStayRequest({ id: 'own-stay' })] });
  apiMock.onGet(/role=host/).reply(200, { items: [unansweredRequest] });

  renderScreen(RequestsScreen);

  expect(await screen.findByRole('tab', { name: /As host/, selected: true })).toBeOnTheScreen();
});

test('opens on the host role for a member who has only hosted', async () => {
  mockHostRequests(buildStayRequest({ role: 'host', status: 'accepted' }));

  renderScreen(RequestsScreen);

  expect(await screen.findByRole('tab', { name: /As host/, selected: true })).toBeOnTheScreen();
});

test('marks a request whose dates are taken', async () => {
  mockHostRequests({ ...unansweredRequest, hasConflict: true });

  renderScreen(RequestsScreen, { params: { role: 'host' } });

  expect(await screen.findByText('Dates taken')).toBeOnTheScreen();
});

test('a card opens its request', async () => {
  mockHostRequests(unansweredRequest);
  const { onNavigate } = renderScreen(RequestsScreen, { params: { role: 'host' } });

  await userEvent.press(await screen.findByRole('button', { name: /Garden room in Graça/ }));

  expect(onNavigate).toHaveBeenCalledWith('RequestStatus', { requestId: 'request-id' });
});

test('a guest without requests is led to Explore', async () => {
  mockHostRequests();
  const { onNavigate } = renderScreen(RequestsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Explore stays' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});
