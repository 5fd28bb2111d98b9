// Renders every PNG in assets/ from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { darkPalette, lightPalette } from '../src/theme/palettes';
import { chromiumLaunchOptions } from './chromium';

const { primary: orange, surface: white, textPrimary: black } = lightPalette;

/** Android masks an adaptive icon to the middle 66 of its 108 units. */
const ADAPTIVE_ICON_SCALE = 0.68;

const IMAGES = [
  { name: 'icon', size: 1024, scale: 1, background: orange, track: white, baton: black },
  { name: 'adaptive-icon', size: 1024, scale: ADAPTIVE_ICON_SCALE, track: white, baton: black },
  { name: 'notification-icon', size: 96, scale: 1.4, track: white, baton: white },
  { name: 'splash-light', size: 1024, scale: 1, track: orange, baton: black },
  { name: 'splash-dark', size: 1024, scale: 1, track: orange, baton: darkPalette.textPrimary },
];

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { name, size, scale, background, track, baton } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden; background: ${background ?? 'transparent'} }
        svg { display: block; scale: ${scale}; --track-color: ${track}; --baton-color: ${baton} }
      </style>
      ${logoSvg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void renderIcons();
