import { readFileSync } from 'node:fs';

/** As `npm run export:release` wrote it. */
export function releaseBundle(platform: 'android' | 'ios'): { code: string; sources: string[] } {
  const read = (name: string): string => readFileSync(`dist/release/${name}`, 'utf8');
  const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  return { code: read(bundle), sources: JSON.parse(read(`${bundle}.map`)).sources };
}
