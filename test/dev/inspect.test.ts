import { afterAll, expect, test } from '@jest/globals';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'paidmark-inspect-'));
const sheet = path.join(folder, 'dues.csv');
writeFileSync(sheet, 'Kunde;Wert;Fällig;Bezahlt\nOsteria;3.000;25.01.2027;100\n');
afterAll(() => rmSync(folder, { recursive: true }));

const inspect = (...args) =>
  spawnSync('npm', ['run', '-s', 'inspect', '--', ...args, '--today', '2027-01-14'], { encoding: 'utf8' });

test('prints a backup’s figures', () => {
  expect(JSON.parse(inspect('test/fixtures/backup-v1.json').stdout)).toMatchObject({
    projects: 7,
    outstanding: 1_340_000,
    nextDeadlines: ['Site redesign', 'Brand identity', 'Annual report'],
  });
});

test('reads a spreadsheet with the locale, currency and columns that it is given', () => {
  const { stdout } = inspect(sheet, '--locale', 'de-DE', '--currency', 'EUR', '--column', 'amount=Wert');
  expect(JSON.parse(stdout).dues).toEqual([
    {
      project: 'Osteria',
      label: 'Payment',
      dueDate: '2027-01-25',
      amount: 300_000,
      received: 10_000,
      balance: 290_000,
      credit: 0,
      status: 'partial',
    },
  ]);
});

test('refuses on standard error where the preview would ask', () => {
  expect(inspect(sheet)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Which column holds the amount?'),
  });
});
