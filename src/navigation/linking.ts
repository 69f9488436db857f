import type { LinkingOptions } from '@react-navigation/native';

import { accountPaths } from '@/screens/account/routes';
import { adminPaths } from '@/screens/admin/routes';
import { admissionPaths } from '@/screens/admission/routes';
import { authPaths } from '@/screens/auth/routes';
import { chatPaths } from '@/screens/chat/routes';
import { communityPaths } from '@/screens/community/routes';
import { explorePaths } from '@/screens/explore/routes';
import { listingsPaths } from '@/screens/listings/routes';
import { mePaths } from '@/screens/me/routes';
import { membersPaths } from '@/screens/members/routes';
import { moderationPaths } from '@/screens/moderation/routes';
import { notificationsPaths } from '@/screens/notifications/routes';
import { reviewsPaths } from '@/screens/reviews/routes';
import { staysPaths } from '@/screens/stays/routes';
import { travelPaths } from '@/screens/travel/routes';

import type { StackParams } from './params';

/** A linked screen opens above `initialRouteName`, so that Back has somewhere to go. */
export function buildLinking(initialRouteName: keyof StackParams): LinkingOptions<StackParams> {
  return {
    prefixes: ['porchlight://'],
    config: {
      initialRouteName,
      screens: {
        Tabs: {
          screens: {
            Explore: 'explore',
            Fellows: 'fellows',
            Community: 'community',
            Inbox: 'inbox',
            Me: 'me',
          },
        },
        ...accountPaths,
        ...adminPaths,
        ...admissionPaths,
        ...authPaths,
        ...chatPaths,
        ...communityPaths,
        ...explorePaths,
        ...listingsPaths,
        ...mePaths,
        ...membersPaths,
        ...moderationPaths,
        ...notificationsPaths,
        ...reviewsPaths,
        ...staysPaths,
        ...travelPaths,
      },
    },
  };
}
