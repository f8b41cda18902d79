import { groupBy } from '../lists';
import { isCurrencySign } from '../money/currencySigns';
import { searchText } from '../text/searchText';

/** The columns that the preview always offers. The others show once they are found. */
export const MAIN_FIELDS = [
  'client',
  'project',
  'label',
  'amount',
  'dueDate',
  'received',
  'balance',
  'receivedOn',
  'paid',
] as const;
/** What settled a due besides cash, as the app's own dues file lists it. */
export const NON_CASH_FIELDS = [
  'withheld',
  'fees',
  'writtenOff',
  'waived',
  'refunded',
  'movedIn',
  'movedOut',
] as const;

export type MainField = (typeof MAIN_FIELDS)[number];
export type NonCashField = (typeof NON_CASH_FIELDS)[number];
export type Field = MainField | NonCashField | 'status' | 'currency' | 'notes' | 'sourceId';

export const FIELD_NAMES: Record<Field, string> = {
  client: 'Client',
  project: 'Project',
  label: 'Label or invoice number',
  amount: 'Amount',
  dueDate: 'Due date',
  received: 'Amount paid',
  balance: 'Balance',
  receivedOn: 'Date paid',
  paid: 'Paid or unpaid',
  status: 'Status',
  withheld: 'Tax withheld',
  fees: 'Fees deducted',
  writtenOff: 'Written off',
  waived: 'Waived',
  refunded: 'Refunded',
  movedIn: 'Credit moved in',
  movedOut: 'Credit moved out',
  currency: 'Currency',
  notes: 'Notes',
  sourceId: 'Paidmark ID',
};

// The likeliest heading first. One that stands under several fields is settled by what its column holds.
const USUAL: Record<Field, string> = {
  client:
    'client, client name, customer, customer name, company, company name, contact name, contact, bill to, billed to, payer, debtor, customer id, client id, kunde, cliente, name',
  project:
    'project, project name, project title, job, job name, engagement, matter, projekt, projet, proyecto',
  label:
    'label, invoice number, invoice, invoice id, invoice ref, rechnungsnummer, rechnung, facture, factura, reference, ref, description, milestone, item, service, work, task, subject, details, title, number, id',
  dueDate:
    'due date, date due, due on, due by, payment due date, payment due by, payment due, pay by, due, deadline, zahlungsziel, fällig am, fällig, fälligkeit, fälligkeitsdatum, échéance, date d’échéance, vencimiento, date, datum, fecha',
  amount:
    'total incl vat, total incl tax, amount incl vat, amount incl tax, invoice total, total amount, grand total, total, gross amount, gross, invoice amount, amount, amount invoiced, invoiced, billed, betrag, montant, importe, value, price, fee, sum, amount due, total due, payment due, due',
  receivedOn:
    'last received on, received on, date received, received date, paid on, paid at, last payment date, date paid, paid date, payment date, date of payment, settled date, settled on, date settled, bezahlt am, payé le, paid, received, settled, payment, bezahlt, payé, pagado',
  received:
    'amount paid, invoice amount paid, paid amount, amount received, received amount, total paid, paid to date, paid so far, payment received, payments, received, paid, settled, payment, bezahlt, payé, pagado',
  balance:
    'balance, balance due, open balance, outstanding balance, outstanding, amount outstanding, outstanding amount, remaining, owed, owing, unpaid, offen, solde, saldo, invoice amount due, amount due, due amount, total due, due',
  paid: 'payment status, paid status, paid unpaid, is paid, paid, received, payment received, settled, bezahlt, payé, pagado, invoice status, status, statut, estado',
  // Beside a column of yes and no, a status can still say that a row is void or written off.
  status: 'invoice status, status',
  withheld: 'tax withheld, withheld tax, withholding tax, tds',
  fees: 'fees deducted',
  writtenOff: 'written off',
  waived: 'waived',
  refunded: 'refunded',
  movedIn: 'credit moved in',
  movedOut: 'credit moved out',
  currency: 'currency, currency code, ccy, währung, devise, moneda',
  notes: 'notes, note, comments, comment, memo',
  sourceId: 'paidmark id',
};

const SHORT_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    '#': 'no',
    nr: 'no',
    num: 'no',
    number: 'no',
    '%': 'percent',
    amt: 'amount',
    inv: 'invoice',
    curr: 'currency',
    rcvd: 'received',
    inc: 'incl',
    in: '',
    utc: '',
  }),
);
/** Says how a column is written, not what it holds. */
const FORMAT_NOTE = /\b(y\/n|yes\/no|[dmy]+[-/.][dmy]+[-/.][dmy]+)\b/gi;

function wordsOf(heading: string): string[] {
  return heading.replace(FORMAT_NOTE, '').match(/[A-Z]{0,2}[$€£¥₹]|[#%]|[^\s()[\]_,.:/?*$€£¥₹#%-]+/g) ?? [];
}

// "All" and "Top" are currency codes too.
const isSign = (word: string): boolean => isCurrencySign(word) && !/^(all|top|try|r)$/i.test(word);

/** The currency that a heading names, as in "Amount (EUR)" or "€ Total". */
export function signInHeading(heading: string): string | undefined {
  return wordsOf(heading).find(
    (word) => isSign(word) || (isCurrencySign(word) && heading.includes(`(${word})`)),
  );
}

/** Every word that changes a heading's meaning stays, so "Due (days)" and "% paid" are never taken for money. */
export function headingKey(heading: string): string {
  if (heading.length > 80) return '';
  const sign = signInHeading(heading);
  const words = wordsOf(heading)
    .filter((word) => word !== sign)
    .map(searchText);
  return words
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join('')
    .replace(/number$/, 'no')
    .replace(/[^a-z\d]/g, '');
}

export const USUAL_HEADINGS = Object.entries(USUAL).map(([field, headings]) => ({
  field: field as Field,
  keys: headings.split(', ').map(headingKey),
}));

const FIELDS_BY_KEY = groupBy(
  USUAL_HEADINGS.flatMap(({ field, keys }) => keys.map((key) => ({ field, key }))),
  ({ key }) => key,
);

/** How much a line looks like the header. One that names who owes and when outweighs a summary of sums. */
export function headerScore(cells: readonly string[]): number {
  const known = [...new Set(cells.map((cell) => headingKey(cell.trim())))].flatMap(
    (key) => FIELDS_BY_KEY.get(key)?.[0]?.field ?? [],
  );
  return known.length < 2
    ? 0
    : known.length +
        5 * new Set(known.filter((field) => ['client', 'project', 'dueDate'].includes(field))).size;
}
