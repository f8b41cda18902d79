import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { findLayoutFaults, hiddenHeight } from './support/layoutFaults';
import { EMPTY_SCENES, FULL_SCENES, LEDGERS } from './support/scenes';

// `npm run screenshots` takes every combination and keeps the pictures. `npm test` checks the hardest ones.
const keepsPictures = process.env.npm_lifecycle_event === 'screenshots';
const EVERY = Object.keys(LEDGERS).flatMap((data) => [
  ...['light', 'dark'].flatMap((scheme) => [320, 390].map((width) => ({ data, scheme, width }))),
  { data, scheme: 'light', width: 390, hasLargeText: true },
]);
const HARDEST = [
  { data: 'empty', scheme: 'light', width: 390, hasLargeText: true },
  { data: 'extreme', scheme: 'dark', width: 320 },
];

for (const { data, scheme, width, hasLargeText } of keepsPictures ? EVERY : HARDEST) {
  const variant = `${data}-${scheme}-${width}${hasLargeText ? '-large-text' : ''}`;
  const height = width === 320 ? 640 : 844;

  test.describe(`screens ${variant}:`, () => {
    test.use({ colorScheme: scheme, viewport: { width, height }, deviceScaleFactor: keepsPictures ? 2 : 1 });

    for (const [name, [{ change = (ledger) => ledger, ...opening }, reach]] of Object.entries(
      data === 'empty' ? EMPTY_SCENES : FULL_SCENES,
    )) {
      test(`${name} is accessible and fits`, async ({ app, page }) => {
        await app.open({ ...opening, hasLargeText, ledger: change(LEDGERS[data]) });
        await reach?.(app, data);
        await page.mouse.move(0, 0);
        await page.clock.runFor(700);

        if (keepsPictures) {
          await page.setViewportSize({ width, height: height + (await page.evaluate(hiddenHeight)) });
          await page.clock.runFor(200);
          await page.screenshot({ path: `dist/screenshots/${variant}/${name}.png` });
        }
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
            ),
          )
          .toEqual([]);
        expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      });
    }
  });
}
