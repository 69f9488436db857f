import { createContext, use } from 'react';

import type { Viewer } from '@/api/generated';
import { getViewerQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';

export const ViewerContext = createContext<Viewer | undefined>(undefined);

/** The signed-in member. Every screen except those of sign-in has one. */
export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer requires a ViewerContext provider');
  return viewer;
}

/** Stores the record that an operation returned after changing the viewer. */
export function setViewer(viewer: Viewer): void {
  queryClient.setQueryData(getViewerQueryKey(), viewer);
}
