import type { Bundle } from '@/domain/ledger/types';

/** Android cannot read back a value of about 2 MB, and a save should rewrite little. */
export const PAGE_BYTES = 96 * 1024;
const SHELF_BYTES = PAGE_BYTES / 2;

/** A run of projects stored together: in one page, or in several if it is one very large project. */
export interface Shelf {
  bundles: readonly Bundle[];
  pages: readonly Page[];
}

export interface Page {
  name: string;
  /** Kept until the page is written, and for the pages of a split project, to tell which of them changed. */
  text?: string;
}

const encoder = new TextEncoder();
const bytesIn = (text: string): number => encoder.encode(text).length;

/** Lays the projects out in shelves. One whose projects are the very same objects as before is kept as it is. */
export function layOut(bundles: readonly Bundle[], before: readonly Shelf[], newName: () => string): Shelf[] {
  const byFirstId = new Map(before.map((shelf) => [shelf.bundles[0]?.project.id, shelf]));
  const shelves: Shelf[] = [];

  for (let start = 0; start < bundles.length;) {
    const old = byFirstId.get(bundles[start]?.project.id);
    const isIntact = old?.bundles.every((bundle, at) => bundle === bundles[start + at]);
    let end = start + (old && isIntact ? old.bundles.length : 1);
    while (end < bundles.length && !byFirstId.has(bundles[end]?.project.id)) end += 1;

    if (old && isIntact && end - start === old.bundles.length) shelves.push(old);
    else for (const shelf of pack(bundles.slice(start, end), old, newName)) shelves.push(shelf);
    start = end;
  }
  return shelves;
}

function pack(bundles: readonly Bundle[], old: Shelf | undefined, newName: () => string): Shelf[] {
  const runs: { bundles: Bundle[]; texts: string[]; bytes: number }[] = [];
  for (const bundle of bundles) {
    const text = JSON.stringify(bundle);
    const bytes = bytesIn(text) + 1;
    let run = runs.at(-1);
    if (!run || run.bytes + bytes > SHELF_BYTES) runs.push((run = { bundles: [], texts: [], bytes: 0 }));
    run.bundles.push(bundle);
    run.texts.push(text);
    run.bytes += bytes;
  }

  return runs.map((run, position) => {
    const whole = `[${run.texts.join(',')}]`;
    const texts = run.bytes < PAGE_BYTES ? [whole] : split(whole);
    const pages = texts.map((text, at) =>
      position === 0 && old?.pages[at]?.text === text ? old.pages[at] : { name: newName(), text },
    );
    return { bundles: run.bundles, pages };
  });
}

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let part = text.slice(start, start + PAGE_BYTES);
    for (let bytes = bytesIn(part); bytes > PAGE_BYTES; bytes = bytesIn(part)) {
      part = part.slice(0, Math.floor((part.length * PAGE_BYTES) / bytes));
    }
    // Half of a surrogate pair would not survive storage.
    const last = part.charCodeAt(part.length - 1);
    if (last >= 0xd800 && last <= 0xdbff) part = part.slice(0, -1);
    parts.push(part);
    start += part.length;
  }
  return parts;
}

/** Lets go of the text that is no longer needed once a shelf is in storage. */
export function asStored(shelf: Shelf): Shelf {
  const [only, second] = shelf.pages;
  return only?.text && !second ? { bundles: shelf.bundles, pages: [{ name: only.name }] } : shelf;
}
