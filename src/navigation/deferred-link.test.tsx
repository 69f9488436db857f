import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Viewer } from '@/api/generated';
import { App } from '@/App';
import type { Adapters } from '@/platform';
import { clearSession, setViewer, signIn } from '@/stores/session';
import { apiMock, buildViewer, createFakeAdapters } from '@/testing';

import { navigationRef } from './navigation-ref';

// The tab navigator updates its state in a timer, which would fire outside `act`.
jest.useFakeTimers();

const LINK_URL = 'porchlight://about';

let adapters: Adapters;

async function launchSignedOut(initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  render(<App apiUrl="" adapters={adapters} />);
  await screen.findByRole('button', { name: 'Continue with email' });
}

function receiveLink(url: string) {
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
}

function signInAs(overrides: Partial<Viewer> = {}) {
  return act(() => signIn(adapters, { token: 'token', viewer: buildViewer(overrides) }));
}

function getRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

beforeEach(() => {
  adapters = createFakeAdapters();
  apiMock.onAny().reply(() => new Promise(() => {}));
});

test('the link that launched the app opens above the tabs after sign-in', async () => {
  await launchSignedOut(LINK_URL);

  await signInAs();

  expect(getRouteNames()).toEqual(['Tabs', 'About']);
});

test('a link that arrives while signed out opens with its parameters after sign-in', async () => {
  await launchSignedOut();
  receiveLink('porchlight://posts/post-id');

  await signInAs();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: { postId: 'post-id' },
  });
});

test('a link to a tab selects that tab after sign-in', async () => {
  await launchSignedOut('porchlight://inbox');

  await signInAs();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Inbox');
});

test('an applicant’s link opens only on approval', async () => {
  await launchSignedOut(LINK_URL);
  await signInAs({ status: 'pending' });
  expect(getRouteNames()).toEqual(['MemberStatus']);

  act(() => setViewer(buildViewer()));

  await screen.findByRole('heading', { name: /^About/ });
  expect(getRouteNames()).toEqual(['Tabs', 'About']);
});

test('a link does not open again after a second sign-in', async () => {
  await launchSignedOut(LINK_URL);
  await signInAs();
  await act(() => clearSession(adapters));

  await signInAs();

  expect(getRouteNames()).toEqual(['Tabs']);
});

test('a notification that the adapter kept while signed out opens after sign-in', async () => {
  jest.mocked(adapters.notifications.onOpen).mockImplementationOnce((openPath) => {
    openPath('/about');
    return () => {};
  });
  await launchSignedOut();

  await signInAs();

  expect(getRouteNames()).toEqual(['Tabs', 'About']);
});
