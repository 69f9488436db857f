import { expect } from '@playwright/test';

import { getApiUrl } from '../../dev/fixtures/api';

const idleDuration = 400;

/** The session's own requests, without which no screen opens. */
const sessionPathPattern = /^\/(me|healthz|dev\/.*)$/;

/** Intercepts the requests with which a screen loads its content. */
export function routeContentRequests(page, handler) {
  return page.route((url) => url.origin === getApiUrl() && !sessionPathPattern.test(url.pathname), handler);
}

/** Leaves content requests pending. Returns a function that releases those that were sent before its call. */
export async function holdContentRequests(page) {
  const heldRoutes = [];
  await routeContentRequests(page, (route) => heldRoutes.push(route));
  return () => Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
}

export function respondWithError(status, code) {
  return (route) =>
    route.fulfill({ status, json: { code, message: code }, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/** Returns a function that waits until the page has had no request in flight for `idleDuration`. */
export function trackRequests(page) {
  const pendingRequests = new Set();
  let lastActivityTime = 0;
  const finishRequest = (request) => {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  };
  page.on('request', (request) => request.url().includes('/dev/') || pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async ({ ignorePending = false } = {}) => {
    lastActivityTime = Date.now();
    const isIdle = () =>
      (ignorePending || pendingRequests.size === 0) && Date.now() - lastActivityTime >= idleDuration;
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
  };
}
