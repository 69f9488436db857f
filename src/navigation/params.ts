import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountParams } from '@/screens/account/routes';
import type { AdminParams } from '@/screens/admin/routes';
import type { AdmissionParams } from '@/screens/admission/routes';
import type { AuthParams } from '@/screens/auth/routes';
import type { ChatParams } from '@/screens/chat/routes';
import type { CommunityParams } from '@/screens/community/routes';
import type { ExploreParams } from '@/screens/explore/routes';
import type { ListingsParams } from '@/screens/listings/routes';
import type { MeParams } from '@/screens/me/routes';
import type { MembersParams } from '@/screens/members/routes';
import type { ModerationParams } from '@/screens/moderation/routes';
import type { NotificationsParams } from '@/screens/notifications/routes';
import type { ReviewsParams } from '@/screens/reviews/routes';
import type { StaysParams } from '@/screens/stays/routes';
import type { TravelParams } from '@/screens/travel/routes';

export type TabParams = {
  Explore: undefined;
  Fellows: undefined;
  Community: undefined;
  Inbox: undefined;
  Me: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AdminParams &
  AdmissionParams &
  AuthParams &
  ChatParams &
  CommunityParams &
  ExploreParams &
  ListingsParams &
  MeParams &
  MembersParams &
  ModerationParams &
  NotificationsParams &
  ReviewsParams &
  StaysParams &
  TravelParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
