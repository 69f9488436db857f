import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 10;

/** Drags one finger across the screen. Playwright's own touchscreen can only tap. */
export async function swipeScreen(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const ratio = step / STEP_COUNT;
    const point = { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
