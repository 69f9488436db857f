import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing';

import { queryClient, usePagedQuery } from '.';
import { listListingsInfiniteOptions } from './generated/@tanstack/react-query.gen';

async function renderFirstPage() {
  apiMock.onGet('/listings?guests=2').reply(200, { items: [{ id: 'first' }], nextCursor: 'next' });
  apiMock.onGet('/listings?guests=2&cursor=next').reply(200, { items: [{ id: 'second' }] });
  const { result } = renderHook(() => usePagedQuery(listListingsInfiniteOptions({ query: { guests: 2 } })), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  return result;
}

test('loadMore appends the page at nextCursor with the same filters', async () => {
  const result = await renderFirstPage();

  await act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.items).toEqual([{ id: 'first' }, { id: 'second' }]));
});

test('loadMore during a refetch appends the next page afterwards', async () => {
  const result = await renderFirstPage();
  let finishRefetch: (response: unknown) => void;
  const response = new Promise((resolve) => (finishRefetch = resolve));
  apiMock.onGet('/listings?guests=2').reply(() => response);
  void queryClient.invalidateQueries();
  await waitFor(() => expect(result.current.isRefetching).toBe(true));

  void result.current.loadMore();
  finishRefetch([200, { items: [{ id: 'updated' }], nextCursor: 'next' }]);

  await waitFor(() => expect(result.current.items).toEqual([{ id: 'updated' }, { id: 'second' }]));
});
