import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSessionToken } from '@/stores/session/token';

import { buildApiUrl, buildAuthHeaders } from './client';

/** The long edge is 320 px for `small`, 960 px for `medium` and up to 2048 px for `large`. */
export type MediaSize = 'small' | 'medium' | 'large';

/** The source keeps its identity between renders; expo-image refetches whenever it changes. */
export function useMediaSource(key: string | undefined, size: MediaSize): ImageSource | undefined {
  const token = useSessionToken();
  return useMemo(
    () =>
      key && token
        ? { uri: buildApiUrl(`/media/${key}?size=${size}`), headers: buildAuthHeaders(token) }
        : undefined,
    [key, size, token],
  );
}
