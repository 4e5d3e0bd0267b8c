// Draws the app's icons from mark.svg: node mobile/assets/draw.mjs "$(which chromium)"
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const BLUE = 'linear-gradient(135deg, #062a66, #0b4da6 45%, #2b8cf5)';
const FLAT_BLUE = '#0b4da6';

// `share` is the mark's part of the width. Android may crop an adaptive icon to its middle 61%.
const IMAGES = {
  'icon.png': { size: 1024, share: 64, ground: BLUE },
  'favicon.png': { size: 64, share: 72, ground: BLUE, radius: 22 },
  'adaptive-icon.png': { size: 1024, share: 48 },
  'notification-icon.png': { size: 96, share: 100 },
  'mark.png': { size: 168, share: 100 },
  // For the installed web app. A flat ground keeps them to a few kilobytes.
  '../public/icons/192.png': { size: 192, share: 64, ground: FLAT_BLUE, radius: 22 },
  '../public/icons/512.png': { size: 512, share: 64, ground: FLAT_BLUE, radius: 22 },
  '../public/icons/maskable.png': { size: 512, share: 56, ground: FLAT_BLUE },
  '../public/icons/badge.png': { size: 96, share: 100 },
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, { size, share, ground = 'none', radius = 0 }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">
    <div style="display: grid; place-items: center; height: 100vh; background: ${ground}; border-radius: ${radius}%">
      <div style="display: grid; width: ${share}%">${readFileSync(here('mark.svg'), 'utf8')}</div>
    </div>`);
  await page.screenshot({ path: here(name), omitBackground: true });
}
await browser.close();
