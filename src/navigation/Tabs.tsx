import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/TabBar';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { FellowsScreen } from '@/screens/members/FellowsScreen';

import type { TabParams } from './params';
import { useTabBadges } from './use-tab-badges';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const badges = useTabBadges();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, tabBarBadge: badges[route.name] || undefined })}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Fellows" component={FellowsScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
