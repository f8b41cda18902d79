import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { NEW_DEVICE, emptyLedger } from '@/domain/ledger/document';
import { createPagedRepo } from '@/services/device/repo/pagedRepo';
import { Scribe } from '../../../dev/samples/Scribe';
import { createStorageMock } from '../../support/storageMock';

export { expect };
export const TODAY = '2027-01-14';
export const books = () => new Scribe(TODAY);

// Paper's text input asks for native animation in a browser too.
const FROM_PAPER = 'Animated: `useNativeDriver` is not supported';

/** Drives the app as an owner would, by roles and names, and counts the taps. */
class App {
  taps = 0;
  complaints = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', (error) => this.complaints.push(error.message));
    page.on('console', (message) => {
      const isComplaint =
        ['error', 'warning'].includes(message.type()) && !message.text().startsWith(FROM_PAPER);
      if (isComplaint) this.complaints.push(message.text());
    });
  }

  /** With `isFresh`, nothing is stored and onboarding is still to come. */
  async open({
    ledger = emptyLedger(),
    device = {},
    isFresh = false,
    path = '/',
    time = `${TODAY}T10:00:00-05:00`,
    notifier = {},
    store = {},
    spoil,
    hasLargeText = false,
  } = {}) {
    const storage = createStorageMock();
    const repo = createPagedRepo(storage, 'paidmark', randomUUID);
    await repo.load();
    if (!isFresh) await repo.save({ ledger, device: { ...NEW_DEVICE, onboardingDone: true, ...device } });
    storage.values
      .set('recording-notifier', JSON.stringify(notifier))
      .set('stand-in-store', JSON.stringify({ delayMs: 0, ...store }));
    spoil?.(storage.values);

    if (hasLargeText) {
      const browser = await this.page.context().newCDPSession(this.page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    }
    await this.page.clock.install({ time: new Date(time) });
    await this.page.addInitScript(
      (entries) => {
        if (!localStorage.getItem('recording-notifier'))
          for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      [...storage.values],
    );
    await this.page.goto(path);
    await expect(
      this.page.getByRole('heading', { level: 1 }).or(this.page.getByRole('dialog')).first(),
    ).toBeVisible();
  }

  /** The topmost sheet, or else the screen. */
  get view() {
    return this.page.getByRole('main').or(this.page.getByRole('dialog')).last();
  }
  get sheet() {
    return this.page.getByRole('dialog');
  }
  get title() {
    return this.page.getByRole('heading', { level: 1 });
  }

  get(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }
  button(name) {
    return this.get('button', name);
  }
  field(name) {
    return this.view.getByLabel(name, { exact: true }).and(this.page.locator('input, textarea'));
  }
  alert(text) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  async tap(name, role = 'button') {
    this.taps += 1;
    await this.get(role, name).first().click();
  }
  tab(name) {
    return this.tap(name, 'tab');
  }
  pick(name) {
    return this.tap(name, 'radio');
  }
  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }
  async sees(...texts) {
    for (const text of texts) await expect(this.view).toContainText(text);
  }
  async upload(button, name, content) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (
      await chooser
    ).setFiles({
      name,
      mimeType: name.endsWith('.png') ? 'image/png' : 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }
  async download(button) {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    return {
      name: download.suggestedFilename(),
      text: Buffer.concat(await (await download.createReadStream()).toArray()).toString(),
    };
  }

  pendingReminders() {
    return this.page.evaluate(() => window.notifier.pending());
  }
  snapshot() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('paidmark/widget')));
  }
  /** The ledger as the next start would find it. */
  async stored() {
    const values = new Map(await this.page.evaluate(() => Object.entries(localStorage)));
    return (await createPagedRepo(createStorageMock({ values }), 'paidmark', randomUUID).load()).document;
  }
  /** Runs `getAllKeys` or `clear` on the folder of photos and safety copies. */
  vault(operation = 'getAllKeys') {
    return this.page.evaluate(
      (name) =>
        new Promise((resolve) => {
          indexedDB.open('paidmark').onsuccess = ({ target }) => {
            const request = target.result.transaction('files', 'readwrite').objectStore('files')[name]();
            request.onsuccess = () => resolve(request.result);
          };
        }),
      operation,
    );
  }
  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}

export const test = base.extend({
  app: async ({ page }, provide) => {
    const app = new App(page);
    await provide(app);
    expect(app.complaints, 'errors and warnings in the console').toEqual([]);
  },
});
