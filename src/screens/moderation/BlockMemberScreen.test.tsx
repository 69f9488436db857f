import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import type { BlockPreview } from '@/api/generated';
import { getMemberProfileQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { apiMock, buildMemberSummary, renderScreen } from '@/testing';
import { buildStayRequest } from '@/testing/stay-builders';

import { BlockMemberScreen } from './BlockMemberScreen';

const member = buildMemberSummary({ id: 'member-2', name: 'Marcus Doyle' });

function renderPreview(overrides: Partial<BlockPreview> = {}) {
  apiMock
    .onGet('/blocks/member-2/preview')
    .reply(200, { member, cancelledRequests: [], hasStayInProgress: false, ...overrides });
  return renderScreen(BlockMemberScreen, { params: { memberId: member.id } });
}

test('counts the stays that the block cancels', async () => {
  renderPreview({ cancelledRequests: [buildStayRequest()] });

  expect(await screen.findByText('1 stay will be cancelled')).toBeOnTheScreen();
});

test('says that a stay in progress continues', async () => {
  renderPreview({ hasStayInProgress: true });

  expect(await screen.findByText(/current stay with Marcus continues/)).toBeOnTheScreen();
});

test('drops the blocked member’s cached profile', async () => {
  const profileKey = getMemberProfileQueryKey({ path: { memberId: member.id } });
  queryClient.setQueryData(profileKey, { member });
  apiMock.onPut('/blocks/member-2').reply(204);
  const { getRouteName } = renderPreview();

  await userEvent.press(await screen.findByRole('button', { name: 'Block Marcus' }));

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(queryClient.getQueryData(profileKey)).toBeUndefined();
});
