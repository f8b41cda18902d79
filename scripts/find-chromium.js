const { chromium } = require('@playwright/test');
const { existsSync } = require('node:fs');
const path = require('node:path');

// The headless shell comes first, because it opens a page much sooner.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, else one on PATH, else Playwright's own. */
exports.findChromium = () => {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find((file) => existsSync(file));
};
