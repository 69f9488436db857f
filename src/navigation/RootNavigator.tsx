import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Viewer } from '@/api/generated';
import { accountScreens } from '@/screens/account/routes';
import { adminScreens } from '@/screens/admin/routes';
import { admissionScreens } from '@/screens/admission/routes';
import { PasskeyOffer } from '@/screens/auth/passkeys/PasskeyOffer';
import { authScreens, signInScreens, unapprovedScreens } from '@/screens/auth/routes';
import { chatScreens } from '@/screens/chat/routes';
import { communityScreens } from '@/screens/community/routes';
import { exploreScreens } from '@/screens/explore/routes';
import { listingsScreens } from '@/screens/listings/routes';
import { meScreens } from '@/screens/me/routes';
import { membersScreens, profileSetupScreen } from '@/screens/members/routes';
import { moderationScreens } from '@/screens/moderation/routes';
import { notificationsScreens } from '@/screens/notifications/routes';
import { reviewsScreens } from '@/screens/reviews/routes';
import { staysScreens } from '@/screens/stays/routes';
import { travelScreens } from '@/screens/travel/routes';
import { ViewerContext } from '@/stores/session/viewer';
import { useNavigationTheme } from '@/theme';

import { deferUnavailableLink, openDeferredLink } from './deferred-link';
import { buildLinking } from './linking';
import { MemberServices } from './MemberServices';
import { navigationRef } from './navigation-ref';
import { Stack } from './stack';
import { extendStackRouter } from './stack-router';
import { Tabs } from './Tabs';

/** A route exists only at its access level, and each level opens on its first screen. */
const screensByAccess = {
  signedOut: signInScreens,
  unapproved: (
    <>
      {unapprovedScreens}
      {accountScreens}
    </>
  ),
  // The first admin is approved without an application, so has no name yet.
  unnamed: (
    <>
      {profileSetupScreen}
      {accountScreens}
    </>
  ),
  approved: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      {accountScreens}
      {adminScreens}
      {admissionScreens}
      {authScreens}
      {chatScreens}
      {communityScreens}
      {exploreScreens}
      {listingsScreens}
      {meScreens}
      {membersScreens}
      {moderationScreens}
      {notificationsScreens}
      {reviewsScreens}
      {staysScreens}
      {travelScreens}
    </>
  ),
};

const firstRouteByAccess = {
  signedOut: 'Welcome',
  unapproved: 'MemberStatus',
  unnamed: 'ProfileSetup',
  approved: 'Tabs',
} as const;

function getAccessLevel(viewer: Viewer | undefined): keyof typeof screensByAccess {
  if (!viewer) return 'signedOut';
  if (viewer.status !== 'approved') return 'unapproved';
  return viewer.name ? 'approved' : 'unnamed';
}

export function RootNavigator({ viewer }: { viewer?: Viewer }) {
  const [isReady, setIsReady] = useState(false);
  const accessLevel = getAccessLevel(viewer);
  const theme = useNavigationTheme();
  const linking = buildLinking(firstRouteByAccess[accessLevel]);

  useEffect(() => {
    if (isReady) openDeferredLink();
  }, [isReady, accessLevel]);

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <ViewerContext value={viewer}>
      <NavigationContainer
        ref={navigationRef}
        linking={
          accessLevel === 'approved' ? linking : { ...linking, getStateFromPath: deferUnavailableLink }
        }
        theme={theme}
        onReady={handleReady}
      >
        <Stack.Navigator UNSTABLE_router={extendStackRouter} screenOptions={{ headerShown: false }}>
          <Stack.Group navigationKey={accessLevel}>{screensByAccess[accessLevel]}</Stack.Group>
        </Stack.Navigator>
        {isReady && accessLevel === 'approved' && <MemberServices />}
        {accessLevel === 'approved' && <PasskeyOffer />}
      </NavigationContainer>
    </ViewerContext>
  );
}
