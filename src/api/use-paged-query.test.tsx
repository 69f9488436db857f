import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing';

import { queryClient, usePagedQuery } from '.';
import { listListingsInfiniteOptions } from './generated/@tanstack/react-query.gen';

test('loadMore appends the page at nextCursor with the same filters', async () => {
  apiMock.onGet('/listings?guests=2').reply(200, { items: [{ id: 'first' }], nextCursor: 'next' });
  apiMock.onGet('/listings?guests=2&cursor=next').reply(200, { items: [{ id: 'second' }] });
  const { result } = renderHook(() => usePagedQuery(listListingsInfiniteOptions({ query: { guests: 2 } })), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(1));

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.items).toEqual([{ id: 'first' }, { id: 'second' }]));
});
