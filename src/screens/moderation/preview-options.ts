/** Options for a query that warns of an action's consequences, which must never come from a cache. */
export const previewOptions = { staleTime: 0, gcTime: 0, meta: { persist: false } };
