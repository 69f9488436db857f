import { createContext, use } from 'react';

import type { Adapters } from './adapters';

export type { Adapters };

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
