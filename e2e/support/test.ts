import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { getApiUrl } from '../../dev/fixtures/api';
import type { MemberSession } from '../../dev/fixtures/members';

type DeviceOptions = BrowserContextOptions & { beforeLoad?: (page: Page) => Promise<unknown> };

type Fixtures = {
  /** Opens the app at a deep link on a new device, signed in as `member` unless it is null. */
  openApp: (member: MemberSession | null, path?: string, options?: DeviceOptions) => Promise<Page>;
};

function buildLocalStorage(member) {
  const entries = {
    'porchlight.dev.apiUrl': getApiUrl(),
    'porchlight.dev.hidePanel': 'true',
    ...(member && { 'secure:sessionToken': member.token, 'porchlight.installed': 'true' }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<Fixtures>({
  openApp: async ({ browser, baseURL }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (member, path = '/', { beforeLoad, ...contextOptions } = {}) => {
      const storageState = {
        cookies: [],
        origins: [{ origin: baseURL, localStorage: buildLocalStorage(member) }],
      };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      // NetInfo prefers navigator.connection, which the headless shell does not update in setOffline.
      await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
