import type { Adapters } from '@/platform';
import { nativeAdapters } from '@/platform/native';

import { fakePush } from './fake-push';

export const adapters: Adapters = {
  ...nativeAdapters,
  push: fakePush,
};
