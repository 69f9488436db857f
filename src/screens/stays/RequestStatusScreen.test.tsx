import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { queryClient } from '@/api';
import type { StayRequest } from '@/api/generated';
import { listStayRequestsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import {
  apiMock,
  buildErrorBody,
  buildMemberSummary,
  getRequestBodies,
  pressButton,
  renderScreen,
} from '@/testing';
import { buildStayRequest, exactLocation } from '@/testing/stay-builders';

import { RequestStatusScreen } from './RequestStatusScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const PATH = '/requests/request-id';
const params = { requestId: 'request-id' };
const unansweredRequest = buildStayRequest({ role: 'host', actions: ['accept', 'decline'] });
const acceptedStay = buildStayRequest({ status: 'accepted', exactLocation });

function renderRequest(request: StayRequest) {
  apiMock.onGet(PATH).reply(200, request);
  return renderScreen(RequestStatusScreen, { params });
}

test('shows the list’s summary before the request has loaded', async () => {
  queryClient.setQueryData(listStayRequestsQueryKey({ query: { role: 'guest' } }), {
    items: [buildStayRequest()],
  });
  apiMock.onGet(PATH).reply(() => new Promise(() => {}));

  renderScreen(RequestStatusScreen, { params });

  expect(await screen.findByText('Garden room in Graça')).toBeOnTheScreen();
});

test('offers no action that the server does not allow', async () => {
  renderRequest({ ...acceptedStay, inProgress: true, actions: [] });

  await screen.findByRole('button', { name: 'Message' });

  expect(screen.queryByRole('button', { name: 'Cancel stay' })).not.toBeOnTheScreen();
});

test('sends the note with an acceptance', async () => {
  apiMock.onPost(`${PATH}/accept`).reply(200, { ...unansweredRequest, status: 'accepted' });
  renderRequest(unansweredRequest);

  await pressButton('Accept');
  await userEvent.paste(screen.getByLabelText('Note to Inês (optional)'), 'Welcome!');
  await pressButton('Accept request');

  await screen.findByText('You’re hosting Inês.');
  expect(getRequestBodies('post', `${PATH}/accept`)).toEqual([{ note: 'Welcome!' }]);
});

test('explains an acceptance that lost the dates', async () => {
  apiMock.onPost(`${PATH}/accept`).reply(409, buildErrorBody('dates_no_longer_available'));
  renderRequest(unansweredRequest);

  await pressButton('Accept');
  await pressButton('Accept request');

  expect(await screen.findByRole('alert')).toHaveTextContent(/dates no longer available/i);
});

test.each([
  ['guest', 'You cancelled'],
  ['host', 'Inês cancelled'],
] as const)('the %s’s timeline attributes the guest’s cancellation', async (role, expectedTitle) => {
  const timeline = [{ type: 'cancelled', actor: 'guest', createdAt: '2099-03-03T10:00:00Z' } as const];

  renderRequest(buildStayRequest({ role, status: 'cancelled', actions: [], timeline }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('Directions opens a map at the exact point', async () => {
  renderRequest(acceptedStay);

  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('38.7175,-9.1283'));
});

test('the calendar event has the address and not the arrival instructions', async () => {
  const { adapters } = renderRequest(acceptedStay);

  await pressButton('Add to calendar');

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Staying with Inês in Lisbon',
    location: 'Rua da Verónica 48, Lisbon',
    firstDate: '2099-03-12',
    lastDate: '2099-03-15',
  });
});

test('accepting a proposal sends the dates that were shown', async () => {
  const proposedDates = { checkIn: '2099-03-13', checkOut: '2099-03-17' };
  apiMock.onPost(`${PATH}/proposal/accept`).reply(200, buildStayRequest(proposedDates));
  renderRequest(buildStayRequest({ proposedDates, actions: ['accept_dates', 'decline_dates'] }));

  await pressButton('Accept dates');
  await pressButton('Change dates');

  await screen.findByText('The dates have changed.');
  expect(getRequestBodies('post', `${PATH}/proposal/accept`)).toEqual([proposedDates]);
});

test('a completed stay leads to the review form', async () => {
  const { onNavigate } = renderRequest(
    buildStayRequest({ status: 'completed', actions: ['review'], lastReviewDate: '2099-04-14' }),
  );

  await pressButton('Leave a review');

  expect(onNavigate).toHaveBeenCalledWith('ReviewForm', params);
});

test('a request stays readable after its host and listing are deleted', async () => {
  const otherMember = buildMemberSummary({ name: 'Deleted member', deleted: true });

  renderRequest(buildStayRequest({ status: 'cancelled', actions: [], listing: undefined, otherMember }));

  expect(await screen.findByText('Stay in Lisbon')).toBeOnTheScreen();
  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});
