import { CommonActions, type NavigationAction, StackActions, StackRouter } from '@react-navigation/native';

import { extendStackRouter } from './stack-router';

const routeNames = ['Tabs', 'Chat', 'MemberProfile'];
const tabs = { key: 'tabs', name: 'Tabs' };
const chat = { key: 'chat', name: 'Chat', params: { memberId: 'ines' } };
const profile = { key: 'profile', name: 'MemberProfile', params: { memberId: 'ines' } };

function applyAction(routes: object[], action: NavigationAction) {
  const state = { key: 'stack', index: routes.length - 1, routeNames, routes, preloadedRoutes: [] };
  const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
  return extendStackRouter(StackRouter({})).getStateForAction(state, action, options).routes;
}

test('navigating to an open screen returns to it', () => {
  const action = CommonActions.navigate('Chat', { memberId: 'ines' });

  expect(applyAction([tabs, chat, profile], action)).toEqual([tabs, chat]);
});

test('navigating to the top screen again adds no route', () => {
  const action = CommonActions.navigate('Chat', { memberId: 'ines' });

  expect(applyAction([tabs, chat], action)).toEqual([tabs, chat]);
});

test('navigating with other parameters pushes a screen', () => {
  const action = CommonActions.navigate('Chat', { memberId: 'kofi' });

  expect(applyAction([tabs, chat], action)).toMatchObject([tabs, chat, { params: { memberId: 'kofi' } }]);
});

test('navigating to a tab returns to the existing tabs', () => {
  const action = CommonActions.navigate('Tabs', { screen: 'Inbox' });

  expect(applyAction([tabs, chat], action)).toEqual([{ ...tabs, params: { screen: 'Inbox' } }]);
});

test.each([CommonActions.goBack(), StackActions.replace('MemberProfile')])(
  '$type from a removed screen changes nothing',
  (action) => {
    expect(applyAction([tabs, chat], { ...action, source: 'removed' })).toEqual([tabs, chat]);
  },
);

test('going back from a covered screen keeps the screen above it', () => {
  const action = { ...CommonActions.goBack(), source: chat.key };

  expect(applyAction([tabs, chat, profile], action)).toEqual([tabs, profile]);
});
