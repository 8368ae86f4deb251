import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { colors } from '../../src/ui/tokens';
import { getBrowserLaunchOptions } from '../browser-launch-options';
import { REPOSITORY_ROOT } from '../repository-root';
import { runCommand } from '../run-command';

interface Icon {
  outputPath: string;
  sizePixels: number;
  /** The artwork's width as a percentage of the icon's. */
  artworkPercent: number;
  sourceName?: string;
  tileStyle?: string;
}

/** Android may mask an adaptive icon to a circle of 61% of its width; the artwork fits inside. */
const ADAPTIVE_ARTWORK_PERCENT = 42;

const ICONS: Icon[] = [
  {
    outputPath: 'assets/icons/app-icon.png',
    sizePixels: 1024,
    artworkPercent: 68,
    tileStyle: `background: ${colors.background}`,
  },
  {
    outputPath: 'assets/icons/adaptive-foreground.png',
    sizePixels: 1024,
    artworkPercent: ADAPTIVE_ARTWORK_PERCENT,
  },
  {
    outputPath: 'assets/icons/adaptive-monochrome.png',
    sizePixels: 1024,
    artworkPercent: ADAPTIVE_ARTWORK_PERCENT,
    sourceName: 'strip-monochrome.svg',
  },
  { outputPath: 'assets/icons/splash.png', sizePixels: 1024, artworkPercent: 100 },
  {
    outputPath: 'desktop/public/icon.png',
    sizePixels: 256,
    artworkPercent: 74,
    tileStyle: `background: ${colors.background}; border-radius: 22%`,
  },
];

function createIconHtml({
  sourceName = 'strip.svg',
  artworkPercent,
  tileStyle = '',
}: Icon): string {
  const artwork = readFileSync(path.join(REPOSITORY_ROOT, 'assets/icons', sourceName), 'utf8');
  return `
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; ${tileStyle} }
      svg { width: ${artworkPercent}% }
    </style>
    <div>${artwork}</div>`;
}

runCommand(async () => {
  const browser = await chromium.launch(getBrowserLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, icon.outputPath),
      omitBackground: true,
    });
  }
  await browser.close();
});
