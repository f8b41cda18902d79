import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { BACKUP_LIMITS, readBackup, readBackupFile } from '@/domain/backup/readBackup';
import { backupText } from '@/domain/backup/writeBackup';
import { timelineOf } from '@/domain/projects/timeline';
import { Books, TODAY } from '../support/books';

const VERSION_1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const edited = (edit) => {
  const file = JSON.parse(VERSION_1);
  edit(file);
  return JSON.stringify(file);
};

test('a version 1 backup opens whole, and is written back the same', () => {
  const { ledger, photos, exportedAt } = readBackup(VERSION_1).backup;
  expect(new Books(ledger).dashboard).toMatchObject({
    outstanding: 1_340_000,
    credit: 20_000,
    refundedThisMonth: 10_000,
    overdue: 140_000,
  });
  expect(photos.size).toBe(1);
  expect(JSON.parse(backupText(ledger, exportedAt))).toEqual({ ...JSON.parse(VERSION_1), photos: undefined });
});

test('a file with only the basic keys imports, with nulls, other spellings of time and no history', () => {
  const createdAt = '2027-01-07T10:30:00+01:00';
  const { ledger } = readBackup(
    JSON.stringify({
      app: 'paidmark',
      schemaVersion: 1,
      settings: { currency: 'JPY', defaultOffsets: [7], widgetMode: 'key', proUnlocked: true },
      projects: [
        {
          id: 'p',
          name: 'Site',
          client: null,
          deadline: null,
          status: 'on_hold',
          progress: 0,
          isKey: false,
          reminderOffsetsDays: [],
          createdAt,
          updatedAt: createdAt,
        },
      ],
      statusChanges: [],
      dues: [
        {
          id: 'd',
          projectId: 'p',
          label: 'Deposit',
          amount: 2000,
          dueDate: '2027-02-01',
          notes: '',
          createdAt,
          balance: 5,
        },
      ],
      receipts: [
        { id: 'r', paymentDueId: 'd', amount: 1667, receivedOn: '2027-01-07', method: 'cash', createdAt },
      ],
    }),
  ).backup;
  expect(ledger.settings).toEqual({
    currency: 'JPY',
    amountDigits: 0,
    defaultOffsets: [7],
    widgetMode: 'key',
  });
  expect(ledger.bundles[0].statusChanges).toMatchObject([{ to: 'on_hold', at: '2027-01-07T09:30:00.000Z' }]);
  expect(new Books(ledger).account('d').balance).toBe(333);
});

test.each([
  ['is cut short', VERSION_1.slice(0, 900), /cut short/],
  ['is empty', '', /empty/],
  ['is another app’s', '{"app":"other"}', /not a Paidmark backup/],
  [
    'has a receipt for an unknown due',
    edited((file) => (file.receipts[0].paymentDueId = 'nope')),
    /receipt .* unknown due: nope/,
  ],
  [
    'has an id twice',
    edited((file) => file.dues.push({ ...file.dues[0], projectId: 'site' })),
    /Two shoot days.* used twice/,
  ],
  [
    'has a project twice',
    edited((file) => file.projects.push(file.projects[0])),
    /Menu photography.* used twice/,
  ],
  [
    'has 30 February',
    edited((file) => (file.dues[0].dueDate = '2027-02-30')),
    /Two shoot days.*dueDate.*2027-02-30.*real date/,
  ],
  [
    'has a moment on 30 February',
    edited((file) => (file.dues[0].createdAt = '2027-02-30T09:00:00.000Z')),
    /createdAt/,
  ],
  ['has a fraction', edited((file) => (file.dues[0].amount = 10.5)), /amount.*whole number/],
  [
    'has an impossible write-off',
    edited((file) => (file.deductions[0].amount += 1)),
    /Retouching.*write-offs/,
  ],
  ['has a damaged photo', edited((file) => (file.photos[0].data = '<svg>')), /photo .* damaged/],
  ['is of a later version', edited((file) => (file.schemaVersion = 2)), /later version/],
])('a backup that %s is refused, with the cause', (_, text, cause) => {
  expect(readBackup(text)).toEqual({ ok: false, flaw: expect.stringMatching(cause) });
});

test('a file past the size limit is refused before it is read', async () => {
  const file = {
    name: 'big.json',
    size: BACKUP_LIMITS.fileBytes + 1,
    bytes: () => Promise.reject(new Error('It was read')),
  };
  expect((await readBackupFile(file)).flaw).toBe('This file is 151 MB. The limit is 150 MB.');
});

test('a byte-order mark is dropped, and UTF-16 is named as the cause', async () => {
  const read = (encoding) =>
    readBackupFile({
      name: 'b.json',
      size: 1,
      bytes: async () => Buffer.from(`\ufeff${VERSION_1}`, encoding),
    });
  expect([(await read('utf8')).ok, (await read('utf16le')).flaw]).toEqual([
    true,
    expect.stringMatching(/not UTF-8/),
  ]);
});

test('however a backup is damaged, the reader gives a usable ledger or a refusal, and never throws', () => {
  const places = (value, path = []) => [
    path,
    ...(typeof value === 'object'
      ? Object.keys(value).flatMap((key) => places(value[key], [...path, key]))
      : []),
  ];
  const paths = places(JSON.parse(VERSION_1)).slice(1);
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      undefined,
      0,
      1,
      -1,
      2 ** 53,
      '',
      'site',
      'deposit',
      'launch',
      'completed',
      '2027-01-01',
      '__proto__',
    ),
  );
  const damage = fc.array(fc.tuple(fc.constantFrom(...paths), value), { minLength: 1, maxLength: 2 });
  const outcomes = new Set();

  fc.assert(
    fc.property(damage, (edits) => {
      const read = readBackup(
        edited((file) => {
          for (const [path, replacement] of edits)
            Reflect.set(
              Object(path.slice(0, -1).reduce((part, key) => part?.[key], file)),
              path.at(-1),
              replacement,
            );
        }),
      );
      outcomes.add(read.ok);
      if (!read.ok) return expect(read.flaw).toMatch(/^[A-Z].*\.$/s);
      const { ledger } = read.backup;
      expect(Number.isSafeInteger(new Books(ledger).dashboard.outstanding)).toBe(true);
      expect(ledger.bundles.every((bundle) => timelineOf(bundle, TODAY).length > 0)).toBe(true);
      expect(readBackup(backupText(ledger, '2027-01-14T00:00:00.000Z')).backup.ledger).toEqual(ledger);
    }),
    { seed: 4, numRuns: 3000 },
  );
  expect(outcomes.size).toBe(2);
});

test('a history that is mended twice still gives a backup that can be read', () => {
  const text = ['on_hold', 'pipeline'].reduce(
    (before, status) =>
      backupText(readBackup(before.replace(/"status": ?"\w+"/, `"status":"${status}"`)).backup.ledger, ''),
    VERSION_1,
  );
  expect(readBackup(text).backup.ledger.bundles[0].statusChanges.map(({ to }) => to)).toEqual([
    'awarded',
    'completed',
    'on_hold',
    'pipeline',
  ]);
});
