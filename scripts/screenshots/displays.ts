import type { CDPSession, Page } from '@playwright/test';

export interface Display {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  fontScale: number;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const LANDSCAPE_PHONE: Display = {
  width: 844,
  height: 390,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
  fontScale: 1,
};

const PHONES: Display[] = [
  { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 }, fontScale: 1 },
  { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 }, fontScale: 1 },
  { width: 667, height: 375, insets: NO_INSETS, fontScale: 1 },
  LANDSCAPE_PHONE,
];

const TABLETS: Display[] = [
  { width: 1180, height: 820, insets: { ...NO_INSETS, top: 24, bottom: 20 }, fontScale: 1 },
];

/** Each group needs its own page load, because the app learns at launch whether it is on a tablet. */
export const DISPLAY_GROUPS: Display[][] = [PHONES, TABLETS].map((displays) =>
  displays.flatMap((display) => [display, { ...display, fontScale: 2 }]),
);

export function formatDisplayName({ width, height, fontScale }: Display): string {
  return `${width}x${height}_${fontScale > 1 ? 'large' : 'normal'}`;
}

export async function applyDisplay(
  page: Page,
  session: CDPSession,
  display: Display,
): Promise<void> {
  const { width, height, insets, fontScale } = display;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate((scale) => {
    for (const text of document.querySelectorAll<HTMLElement>('[data-adjusts-font-size-to-fit]')) {
      text.style.removeProperty('--font-scale');
    }
    document.documentElement.style.setProperty('--font-scale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/** Stands in for `adjustsFontSizeToFit`, but stops at the normal size, which a browser shows too. */
export async function shrinkTextsToFit(page: Page, { fontScale }: Display): Promise<void> {
  await page.locator('[data-adjusts-font-size-to-fit]').evaluateAll((texts, initialScale) => {
    for (const text of texts) {
      // `scrollWidth` is rounded, and an overflow of a fraction of a pixel shows an ellipsis too.
      const content = document.createRange();
      content.selectNodeContents(text);
      for (let percent = initialScale * 100; percent >= 100; percent -= 5) {
        const isClipped =
          content.getBoundingClientRect().width > text.getBoundingClientRect().width + 0.01 ||
          text.scrollHeight > text.clientHeight + 2;
        if (!isClipped) break;
        text.style.setProperty('--font-scale', String(percent / 100));
      }
    }
  }, fontScale);
}
