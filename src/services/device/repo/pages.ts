import type { Bundle } from '@/domain/ledger/types';

/** Android cannot read back a value of about 2 MB, and a save should rewrite little. */
export const PAGE_BYTES = 96 * 1024;
const SHELF_BYTES = PAGE_BYTES / 3;

/** A run of projects stored together: in one page, or in several if it is one very large project. */
export interface Shelf {
  firstId?: string;
  bundles: readonly Bundle[];
  pageNames: readonly string[];
  /** Kept only for a split project, to tell which of its pages changed. */
  texts?: readonly string[];
}

export interface Layout {
  shelves: Shelf[];
  toWrite: [name: string, text: string][];
  toRemove: string[];
}

const encoder = new TextEncoder();
const bytesIn = (text: string): number => encoder.encode(text).length;

export function shelfOf(
  bundles: readonly Bundle[],
  pageNames: readonly string[],
  texts: readonly string[],
): Shelf {
  return { firstId: bundles[0]?.project.id, bundles, pageNames, texts: texts.length > 1 ? texts : undefined };
}

/** Lays the projects out in shelves. One whose projects are the very same objects as before is kept as it is. */
export function layOut(bundles: readonly Bundle[], before: readonly Shelf[], newName: () => string): Layout {
  const unplaced = new Map(before.map((shelf) => [shelf.firstId, shelf]));
  const shelves: Shelf[] = [];
  const toWrite: Layout['toWrite'] = [];
  const reused = new Set<string>();

  function pageFor(text: string, at: number, old: Shelf | undefined): string {
    const unchanged = old?.texts?.[at] === text ? old.pageNames[at] : undefined;
    const name = unchanged ?? newName();
    if (unchanged) reused.add(name);
    else toWrite.push([name, text]);
    return name;
  }

  for (let start = 0; start < bundles.length;) {
    const old = unplaced.get(bundles[start]?.project.id);
    const isIntact = old?.bundles.every((bundle, at) => bundle === bundles[start + at]);
    let end = start + (old && isIntact ? old.bundles.length : 1);
    while (end < bundles.length && !unplaced.has(bundles[end]?.project.id)) end += 1;

    if (old && isIntact && end - start === old.bundles.length) {
      shelves.push(old);
      unplaced.delete(old.firstId);
    } else {
      pack(bundles.slice(start, end)).forEach(({ run, texts }, position) => {
        shelves.push(
          shelfOf(
            run,
            texts.map((text, at) => pageFor(text, at, position === 0 ? old : undefined)),
            texts,
          ),
        );
      });
    }
    start = end;
  }
  const toRemove = [...unplaced.values()]
    .flatMap(({ pageNames }) => pageNames)
    .filter((name) => !reused.has(name));
  return { shelves, toWrite, toRemove };
}

function pack(bundles: readonly Bundle[]): { run: Bundle[]; texts: string[] }[] {
  const runs: { run: Bundle[]; parts: string[]; bytes: number }[] = [];
  for (const bundle of bundles) {
    const text = JSON.stringify(bundle);
    const bytes = bytesIn(text) + 1;
    let last = runs.at(-1);
    if (!last || last.bytes + bytes > SHELF_BYTES) runs.push((last = { run: [], parts: [], bytes: 0 }));
    last.run.push(bundle);
    last.parts.push(text);
    last.bytes += bytes;
  }
  return runs.map(({ run, parts, bytes }) => {
    const whole = `[${parts.join(',')}]`;
    return { run, texts: bytes < PAGE_BYTES ? [whole] : split(whole) };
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
