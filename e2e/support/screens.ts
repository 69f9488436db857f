import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import type { MemberSession } from '../../dev/fixtures/members';
import { screenshotDirectory } from './contact-sheets';
import { respondWithError, routeContentRequests, trackRequests } from './network';
import { getSeedSession } from './seed-sessions';
import { expect, test } from './test';
import { createVariantSwitch, selectedVariants } from './variants';

type Screen = {
  name: string;
  /** The handle of a seeded member, or null for a signed-out device. */
  member: string | null;
  path: string | ((member: MemberSession) => Promise<string>);
  /** Operates the screen after it has loaded. It runs in the loaded and offline states. */
  prepare?: (page: Page, member: MemberSession) => Promise<unknown>;
  /** Finds an element to wait for in each variant, because a change of size makes the screen load again. */
  locateResult?: (page: Page) => Locator;
  /** The states to capture besides the loaded one. */
  states?: ('loading' | 'error' | 'offline' | 'unavailable')[];
};

const requestHandlers = {
  loading: () => {},
  error: respondWithError(500, 'internal_error'),
  unavailable: respondWithError(404, 'not_found'),
};

async function checkAccessibility(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    // Both rules concern the browser only: its zoom setting and scrolling with a keyboard.
    .disableRules(['meta-viewport', 'scrollable-region-focusable'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(descriptions, 'accessibility violations').toEqual([]);
}

async function captureState(openApp, feature, screen: Screen, state) {
  const member = screen.member && getSeedSession(screen.member);
  const requestHandler = requestHandlers[state];
  let waitUntilIdle;
  const page = await openApp(
    member,
    typeof screen.path === 'string' ? screen.path : await screen.path(member),
    {
      reducedMotion: 'reduce',
      beforeLoad: async (newPage) => {
        const waitForRequests = trackRequests(newPage);
        waitUntilIdle = () => waitForRequests({ ignorePending: state === 'loading' });
        if (requestHandler) await routeContentRequests(newPage, requestHandler);
      },
    },
  );
  await page.getByRole('button').first().waitFor();
  const switchVariant = await createVariantSwitch(page);
  await switchVariant('light');
  await waitUntilIdle();

  if (!requestHandler && screen.prepare) {
    await screen.prepare(page, member);
    await waitUntilIdle();
  }
  if (state === 'error')
    await page
      .getByRole('button', { name: /retry|try again/i })
      .first()
      .waitFor();
  if (state === 'offline') await page.context().setOffline(true);

  const fileName = state === 'loaded' ? `${screen.name}.png` : `${screen.name}.${state}.png`;
  for (const variant of selectedVariants) {
    await switchVariant(variant);
    await waitUntilIdle();
    await screen.locateResult?.(page).waitFor();
    await page.screenshot({ path: path.join(screenshotDirectory, variant, feature, fileName) });
    if (variant === 'light') await checkAccessibility(page);
  }
}

/** Declares a test for each state of each screen, which captures every variant and checks accessibility. */
export function defineScreens(feature: string, screens: Screen[]) {
  for (const screen of screens) {
    for (const state of ['loaded', ...(screen.states ?? [])]) {
      test(`${feature}/${screen.name} @${state}`, ({ openApp }) =>
        captureState(openApp, feature, screen, state));
    }
  }
}
