import { queryClient } from '@/api';
import type { Viewer } from '@/api/generated';
import { setViewer } from '@/stores/session';

/** The viewer's name, photo and city can be part of any response, so every query becomes stale. */
export function applyViewerUpdate(viewer: Viewer) {
  setViewer(viewer);
  void queryClient.invalidateQueries();
}
