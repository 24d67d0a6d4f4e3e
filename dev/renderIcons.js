/** Renders the app icons and the splash image in assets/ from assets/logo.svg. */
import { readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium.js';

const ASSETS_URL = new URL('../assets/', import.meta.url);
const ICON_BACKGROUND = 'radial-gradient(circle at 50% 52%, #5A3A24, #2A2220 48%, #171414)';

// Android's launcher masks may crop everything outside the central 61 % of an adaptive icon.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.78, background: ICON_BACKGROUND },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.54 },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    logoScale: 0.54,
    filter: 'brightness(0) invert(1)',
  },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.9 },
  { fileName: 'favicon.png', size: 48, logoScale: 0.92, background: ICON_BACKGROUND },
];

function createHtml(logoSvg, { logoScale, background = 'none', filter = 'none' }) {
  return `<!doctype html>
    <style>
      html { background: ${background} }
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${logoScale * 100}%; filter: ${filter} }
    </style>
    ${logoSvg}`;
}

const logoSvg = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });

for (const image of IMAGES) {
  const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
  await page.setContent(createHtml(logoSvg, image));
  const png = await page.screenshot({ omitBackground: !image.background });
  await writeFile(new URL(image.fileName, ASSETS_URL), png);
}
await browser.close();
