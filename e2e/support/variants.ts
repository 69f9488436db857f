import { phoneViewport } from './base-config';

const standard = {
  viewport: phoneViewport,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
};

const variants = {
  light: standard,
  dark: { ...standard, colorScheme: 'dark' },
  small: { ...standard, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  'large-text': { ...standard, fontScale: 2 },
};

export const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(variants);

/** Returns a function that switches the page to a variant without reloading it. */
export async function createVariantSwitch(page) {
  const devtools = await page.context().newCDPSession(page);

  return async (variantName) => {
    const { viewport, insets, colorScheme, fontScale } = variants[variantName];
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate((scale) => {
      localStorage.setItem('porchlight.dev.fontScale', String(scale));
      window.dispatchEvent(new Event('resize'));
    }, fontScale);
  };
}
