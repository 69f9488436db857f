import { create } from 'zustand';

import { registerSessionCleanup } from './session';

/** Hands a row's data to the detail screen that the row opens. A deep link has none. */
export function createLastOpenedStore<Item extends { id: string }>() {
  const useStore = create<{ item?: Item }>(() => ({}));
  registerSessionCleanup(() => useStore.setState({ item: undefined }));

  function useItem(id: string) {
    return useStore(({ item }) => (item?.id === id ? item : undefined));
  }

  return { useItem, setItem: (item: Item) => useStore.setState({ item }) };
}
