import { getActionFromState, getStateFromPath, type NavigationAction } from '@react-navigation/native';

import { navigationRef } from './navigation-ref';

let deferredLink: { routeName: string; action: NavigationAction } | undefined;

function isRouteAvailable(routeName: string) {
  return navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes(routeName));
}

/**
 * Replaces `getStateFromPath` while some routes are missing, as before sign-in or approval. It keeps the
 * latest link to such a route for `openDeferredLink`.
 */
export function deferUnavailableLink(...[path, config]: Parameters<typeof getStateFromPath>) {
  const state = getStateFromPath(path, config);
  const route = state?.routes.at(-1);
  if (!route || isRouteAvailable(route.name)) return state;

  const action = getActionFromState({ routes: [route] });
  deferredLink = action && { routeName: route.name, action };
  return undefined;
}

/** Opens the deferred link, once, if its route exists now. */
export function openDeferredLink() {
  if (!deferredLink || !isRouteAvailable(deferredLink.routeName)) return;
  const { action } = deferredLink;
  deferredLink = undefined;
  navigationRef.dispatch(action);
}
