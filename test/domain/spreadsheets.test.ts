import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { readBackup } from '@/domain/backup/readBackup';
import { wholeYear } from '@/domain/days/period';
import { checkLedger } from '@/domain/ledger/checkLedger';
import { emptyLedger } from '@/domain/ledger/document';
import { changeCurrency } from '@/domain/ledger/settings';
import { exportSheet } from '@/domain/spreadsheets/exportSheets';
import { importDues } from '@/domain/spreadsheets/importDues';
import { planImport } from '@/domain/spreadsheets/importPlan';
import { decideReading, NO_ANSWERS } from '@/domain/spreadsheets/reading';
import { readTable, SHEET_LIMITS } from '@/domain/spreadsheets/table';
import { Books, moneyIn, TODAY } from '../support/books';

function bringIn(
  text,
  { locale = 'en-US', currency = 'USD', books = new Books(emptyLedger(currency)), answers } = {},
) {
  const { table, flaw } = readTable(text);
  if (flaw) return { flaw };
  const surroundings = { locale, today: TODAY, money: moneyIn(locale, currency) };
  const reading = decideReading(table, { ...NO_ANSWERS, ...answers }, surroundings);
  const doubts = reading.doubts.filter(({ isAnswered }) => !isAnswered);
  if (doubts.length > 0) return { doubts };
  const plan = planImport(books.ledger, table, reading, surroundings);
  books.run(importDues(plan));
  return {
    table,
    plan,
    books,
    dues: books.all('dues'),
    accounts: books.all('dues').map(({ id }) => books.account(id)),
  };
}

const withColumn = (heading, cells, rest) =>
  [`Client;Label;${heading};${rest[0]}`, ...cells.map((cell, at) => `Harbor;${at};${cell};${rest[1]}`)].join(
    '\n',
  );
const dated = (...cells) => withColumn('Due date', cells, ['Amount', '100']);
const priced = (...cells) => withColumn('Amount', cells, ['Due date', '2027-02-01']);
const paidAs = (heading, ...cells) => withColumn(heading, cells, ['Amount;Due date', '100;2027-02-01']);

describe('a date column', () => {
  test('takes its day order from any one cell', () => {
    expect(bringIn(dated('03/04/2027', '25/04/2027')).dues.map(({ dueDate }) => dueDate)).toEqual([
      '2027-04-03',
      '2027-04-25',
    ]);
  });

  test('asks when no cell settles it', () => {
    expect(bringIn(dated('03/04/2027')).doubts).toMatchObject([
      { kind: 'order', example: '03/04/2027', orders: ['dayFirst', 'monthFirst'] },
    ]);
    expect(bringIn(dated('03/04/2027'), { answers: { orders: { 2: 'monthFirst' } } }).dues[0].dueDate).toBe(
      '2027-03-04',
    );
  });

  test('names the row and the cause of a day that does not exist', () => {
    expect(bringIn(dated('31/02/2027')).plan.leftOut).toEqual([
      { number: 2, cause: 'Due date “31/02/2027” is not a real date' },
    ]);
  });

  test.each([
    '2027-03-25',
    '2027/3/25',
    '25.03.2027',
    '3/25/27',
    '25 Mar 2027',
    '25-Mar-27',
    'Thursday, March 25th, 2027',
    '25. März 2027',
    '2027年3月25日',
    '20270325',
    '46471',
    '2027-03-25T23:30:00Z',
    '3/25/2027 12:00 AM',
  ])('reads "%s"', (cell) => {
    expect(bringIn(dated(cell)).dues[0].dueDate).toBe('2027-03-25');
  });
});

describe('an amount column', () => {
  test('takes its decimal mark from any one cell', () => {
    expect(bringIn(priced('3.000', '1.111,11')).dues.map(({ amount }) => amount)).toEqual([300_000, 111_111]);
  });

  test('asks when no cell settles it, or when cells disagree', () => {
    expect([priced('3.000'), priced('1,50', '1.50')].map((text) => bringIn(text).doubts[0].kind)).toEqual([
      'mark',
      'mark',
    ]);
  });

  test.each([
    ['€100', /another currency/],
    ['CA$100', /another currency/],
    ['100 GBP', /another currency/],
    ['-100', /negative/],
    ['0', /is 0/],
    ['', /no amount/],
    ['#REF!', /not an amount/],
    ['1.2345', /more decimals/],
  ])('leaves out "%s" and says why', (cell, cause) => {
    expect(bringIn(priced('US$5.2500', cell)).plan).toMatchObject({
      total: 525,
      leftOut: [{ number: 3, cause: expect.stringMatching(cause) }],
    });
  });

  test('is not misread when an unquoted comma splits it', () => {
    expect(bringIn('Client,Due date,Amount,Paid\nHarbor,2027-02-01,1,234.50,').plan.leftOut[0].cause).toMatch(
      /more cells/,
    );
  });
});

describe('what was paid', () => {
  test.each([
    ['Paid', ['40', ''], [6000, 10_000]],
    ['Paid', ['Yes', 'NO'], [0, 10_000]],
    ['Paid', ['1', '0'], [0, 10_000]],
    ['Paid', ['2027-01-05', ''], [0, 10_000]],
    ['Balance', ['0', '25'], [0, 2500]],
    ['Balance', ['$ -', '100'], [0, 10_000]],
    ['Amount due', ['0.00', '25.00'], [0, 2500]],
    ['Status', ['Paid', 'Overdue'], [0, 10_000]],
  ])('under "%s" as %j', (heading, cells, balances) => {
    expect(bringIn(paidAs(heading, ...cells)).accounts.map(({ balance }) => balance)).toEqual(balances);
  });

  test('asks about a word that it does not know', () => {
    expect(bringIn(paidAs('Status', 'Void')).doubts).toMatchObject([{ kind: 'word', word: 'Void' }]);
  });

  test('leaves out a row that contradicts itself', () => {
    expect(bringIn(paidAs('Paid;Balance', '40;50')).plan.leftOut[0].cause).toMatch(/not its balance/);
  });

  test('is dated at the due date or the end of last month, whichever is earlier', () => {
    const { books } = bringIn(
      'Client,Amount,Due,Paid\nA,5,2026-11-03,yes\nB,5,2027-01-10,yes\nB,5,2027-01-11,no',
    );
    expect(books.all('receipts').map(({ receivedOn }) => receivedOn)).toEqual(['2026-11-03', '2026-12-31']);
    expect(books.ledger.bundles.map(({ project }) => project.status)).toEqual(['completed', 'awarded']);
  });
});

const CLEAN =
  'Client,Invoice,Amount,Due date,Paid\nHarbor Coffee,A-1,1800.50,2027-01-25,100\n"Fern, Field",A-2,250,2027-02-13,\n';

test.each([
  [
    'semicolons and decimal commas',
    'Client;Invoice;Amount;Due date;Paid\nHarbor Coffee;A-1;1.800,50 $;25.01.2027;100\nFern, Field;A-2;250;13.02.2027;',
  ],
  [
    'tabs and capitals',
    'CLIENT\tINVOICE #\tAMOUNT (USD)\tDUE_DATE\tPAID\nHarbor Coffee\tA-1\t$1,800.50\t1/25/2027\t100\nFern, Field\tA-2\t250\t2/13/2027',
  ],
  [
    'a title, empty rows and mixed line ends',
    `Invoices; 2027\r\n,,,,\r${CLEAN.replace('\n', '\r\n\n')},,,,\n`,
  ],
  ['a space after each comma', CLEAN.replace(/,(?! )/g, ', ')],
  ['a totals line', `${CLEAN}Total,,2050.50,,100`],
  ['a totals line with no name', `${CLEAN},,2050.50,,`],
])('a file with %s reads like the clean one', (_, text) => {
  const { books, plan } = bringIn(text);
  expect([books.ledger, plan.leftOut]).toEqual([bringIn(CLEAN).books.ledger, []]);
  expect(plan.outstanding).toBe(195_050);
});

test('twelve monthly retainers are twelve dues, twins are one, and a second import adds nothing', () => {
  const rows = Array.from(
    { length: 12 },
    (_, at) => `Harbor,Retainer,"1,000",2027-${String(at + 1).padStart(2, '0')}-01`,
  );
  const text = ['Client,Label,Amount,Due date', ...rows, rows[0]].join('\n');
  const { books, plan } = bringIn(text);
  expect(plan).toMatchObject({ total: 1_200_000, merged: [14] });
  expect(bringIn(text, { books }).dues).toHaveLength(12);
});

describe('exporting', () => {
  const { ledger } = readBackup(readFileSync('test/fixtures/backup-v1.json', 'utf8')).backup;

  test.each([
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['de-DE', 'BHD'],
  ])('dues in %s and %s, and importing them, gives the same accounts', (locale, currency) => {
    const before = new Books(ledger).due('site', 'twin', 180_000, 19, 'Launch').run(changeCurrency(currency));
    const { books } = bringIn(
      exportSheet(before.ledger, { kind: 'dues' }, moneyIn(locale, currency), TODAY).text,
      { currency },
    );
    const accounts = (of) =>
      of
        .all('dues')
        .map(({ id, label, amount }) =>
          JSON.stringify({ ...of.account(id), due: [label, amount], project: of.account(id).project.name }),
        )
        .sort();
    expect(accounts(books)).toEqual(accounts(before));
  });

  test.each(['=1+1', '@SUM(A1)', '-5', "'=quoted", '000123', '1/2'])(
    'the name %s stays text, and comes back unchanged',
    (name) => {
      const { text } = exportSheet(
        new Books().project('p', { name }).due('p', 'a', 100).ledger,
        { kind: 'dues' },
        moneyIn(),
        TODAY,
      );
      expect(text).toContain(`,'${name},`);
      expect(bringIn(text).accounts[0].project.name).toBe(name);
    },
  );

  test('money rows follow the year and the client', () => {
    const { text } = exportSheet(
      ledger,
      { kind: 'money', period: wholeYear(2026), client: 'lumen yoga' },
      moneyIn(),
      TODAY,
    );
    expect(text.split('\r\n').slice(1, -1)).toEqual([
      '2026-11-15,Receipt,5175.00,USD,Lumen Yoga,Booking app,Phase 1,Bank,',
      '2026-11-15,Fee,25.00,USD,Lumen Yoga,Booking app,Phase 1,,',
    ]);
  });
});

test('whatever a file holds, every row is accounted for and the ledger stays valid', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ',',
      ';',
      '"',
      '\n',
      '\r',
      '\t',
      ' ',
      '.',
      '-',
      '0',
      '9',
      '/',
      '€',
      'Total',
      'paid',
      '\0',
      '🙂',
      "'",
    ),
    fc.string({ maxLength: 4 }),
  );
  let imported = 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(CLEAN.length), fc.nat(4), piece), { maxLength: 5 }), (edits) => {
      const { table, plan, books, flaw, doubts } = bringIn(
        edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), CLEAN),
      );
      if (!plan) return expect(flaw ?? doubts[0]).toBeTruthy();
      imported += 1;
      const numbers = [...plan.rows, ...plan.leftOut]
        .map(({ number }) => number)
        .concat(plan.merged, plan.known, plan.totalsLines);
      expect(numbers.sort()).toEqual(table.rows.map(({ number }) => number).sort());
      expect(checkLedger(books.ledger.settings, books.ledger.bundles).ok).toBe(true);
      expect(books.dashboard.outstanding).toBe(plan.outstanding);
    }),
    { seed: 5, numRuns: 1500 },
  );
  expect(imported).toBeGreaterThan(500);
});

describe('files from other tools', () => {
  const row = (headings, ...rows) =>
    [`Client,Due date,${headings}`, ...rows.map((cells) => `Acme,2027-01-20,${cells}`)].join('\n');

  test.each([
    ['run-together headings', row('Total,InvoiceAmountPaid,InvoiceAmountDue', '1200,400,800'), 80_000],
    ['short forms', row('Amt,Amt Paid,Date Paid', '1000,400,2027-01-05'), 60_000],
    ['a note on the format', row('Amount,Paid Y/N', '500,Y', '300,N'), 30_000],
    [
      'numbers that are not money',
      row('Amount,Due (days),% Paid,Payment #,TDS %', '500,30,100,1,10'),
      50_000,
    ],
    ['net, tax and gross', row('Amount (excl. VAT),VAT,Amount (incl. VAT)', '100,20,120'), 12_000],
    ['rows told apart only by an unknown column', row('Amount,Site', '250,North', '250,South'), 50_000],
    ['a status beside a tick', row('Amount,Paid,Status', '500,FALSE,Written off', '300,FALSE,Sent'), 30_000],
    ['words in the date paid', row('Amount,Date paid', '500,N/A', '300,Unpaid', '200,2027-01-05'), 80_000],
    ['a negative balance', row('Amount,Paid,Balance', '500,600,-100', '300,0,300'), 30_000],
    ['whole amounts with a dash', row('Amount', '"5,000/-"'), 500_000],
    ['a trailing separator', row('Invoice,Amount', '101,500,'), 50_000],
    [
      'a template’s unfilled rows and titles',
      `${row('Amount,Paid', '500,FALSE')}\n,,,FALSE\nFebruary 2027,,,\n,,$0.00,`,
      50_000,
    ],
    ['a dated totals line', `${row('Amount', '100', '200')}\nTotal,2027-01-21,300`, 30_000],
    [
      'a summary above the header',
      `Invoiced,Received,Outstanding,Total\n9,4,5,9\n\n${row('Amount', '500')}`,
      50_000,
    ],
  ])('with %s import with nothing left out', (_, text, outstanding) => {
    expect(bringIn(text)).toMatchObject({ plan: { outstanding, leftOut: [] } });
  });

  test.each([
    ['amount', row('Total,Amount', '3000,1000', '3000,2000')],
    ['received', row('Amount,Payment 1,Payment 2', '1000,400,600')],
    ['currency', row('Amount,Billing currency', '1000,JPY')],
    ['dueDate', 'Client,Amount,Date,Expected payment date\nAcme,5,2027-01-01,2027-01-31'],
  ])('ask which column holds the %s rather than guess', (field, text) => {
    expect(bringIn(text).doubts).toMatchObject([{ kind: 'column', field }]);
  });

  test.each([
    [/another currency/, row('€ Amount', '5')],
    [/not a real date/, 'Client,Amount,Due date,Notes\nAcme,200,On receipt,50% of total'],
    [/more cells/, row('Amount,Notes', '$1,200.00')],
    [/no amount/, `${row('Amount', '5')}\nBeta;200;2027-01-20`],
  ])('leave a row out for %s', (cause, text) => {
    expect(bringIn(text).plan.leftOut).toMatchObject([{ cause: expect.stringMatching(cause) }]);
  });

  test('are refused if they hold two tables, or payments rather than dues', () => {
    const money = exportSheet(
      new Books().project('p').due('p', 'a', 9).receipt('a', 9).ledger,
      { kind: 'money' },
      moneyIn(),
      TODAY,
    ).text;
    expect(bringIn(money).flaw).toMatch(/Import the “Dues” file/);
    expect(bringIn(`${row('Amount,Paid', '5,1')}\nClient,Due date,Paid,Amount`).flaw).toMatch(
      /Row 3 starts a second table/,
    );
  });
});

test('a file at the limit of rows is read, and one row more is refused', () => {
  const rows = (count) => readTable(`Client,Amount,Due date\n${'A,1,2027-01-20\n'.repeat(count)}`);
  expect([rows(SHEET_LIMITS.rows).ok, rows(SHEET_LIMITS.rows + 1).flaw]).toEqual([
    true,
    expect.stringMatching(/more than 50000 rows/),
  ]);
});
