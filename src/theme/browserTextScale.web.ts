/** Text follows the browser's font size setting, as it follows the system's on a phone. */
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
