import type { Adapters } from '@/platform';
import { nativeAdapters } from '@/platform/native';

export const adapters: Adapters = {
  ...nativeAdapters,
};
