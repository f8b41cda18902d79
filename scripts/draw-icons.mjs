// Draws the icons and the splash image from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { findChromium } from './find-chromium.js';

const [BRAND, INK] = ['#12CF74', '#06200F'];
const IMAGES = {
  icon: { size: 1024, ground: BRAND },
  // Android shows only the middle two thirds.
  'adaptive-icon': { size: 1024, scale: 0.66 },
  splash: { size: 512, ground: BRAND, radius: 32 },
  favicon: { size: 96, ground: BRAND, radius: 32 },
  'notification-icon': { size: 96, ink: '#FFFFFF', scale: 1.4 },
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, { size, ground = 'none', ink = INK, scale = 1, radius = 0 }] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<div style="position:fixed;inset:0;background:${ground};color:${ink};border-radius:${radius}%">
    <div style="scale:${scale}">${readFileSync('assets/mark.svg', 'utf8')}</div></div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
