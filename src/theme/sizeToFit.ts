// MuseoModerno's figures are all one width, so a figure's width is known without laying it out.
function emsOf(character: string): number {
  if (/[.,'’\s]/.test(character)) return 0.3;
  return /[\d$€£¥₹+−]/.test(character) ? 0.65 : 0.85;
}

/** The font size, up to `size`, at which an amount fits in `width`. */
export function sizeToFit(text: string, size: number, width: number): number {
  const ems = Array.from(text, emsOf).reduce((sum, em) => sum + em, 0);
  return Math.min(size, width / ems);
}
