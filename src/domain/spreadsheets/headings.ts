import { isCurrencySign } from '../money/currencySigns';
import { searchText } from '../text/searchText';

/** The columns that the owner can match by hand. */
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
export type Field = MainField | NonCashField | 'currency' | 'notes' | 'sourceId';

export const FIELD_NAMES: Record<MainField, string> = {
  client: 'Client',
  project: 'Project',
  label: 'Label or invoice number',
  amount: 'Amount',
  dueDate: 'Due date',
  received: 'Amount paid',
  balance: 'Balance',
  receivedOn: 'Date paid',
  paid: 'Paid or unpaid',
};

// The likeliest heading first. One that stands under several fields is settled by what its column holds.
const USUAL: Record<Field, string> = {
  client:
    'client, client name, customer, customer name, company, company name, contact name, contact, bill to, billed to, payer, debtor, customer id, client id, kunde, cliente, name',
  project:
    'project, project name, project title, job, job name, engagement, matter, projekt, projet, proyecto',
  label:
    'label, invoice number, invoice no, invoice nr, invoice num, invoice, invoice id, inv no, inv, rechnungsnummer, rechnung, facture, factura, number, num, reference, ref, description, milestone, item, title, no',
  dueDate:
    'due date, date due, due on, due by, payment due date, payment due, pay by, due, deadline, fällig am, fällig, fälligkeit, fälligkeitsdatum, échéance, date d’échéance, vencimiento, date, datum, fecha',
  amount:
    'invoice total, total amount, grand total, total, gross amount, gross, invoice amount, amount, amount invoiced, invoiced, billed, betrag, montant, importe, value, price, fee, sum, amount due, total due, payment due, due',
  receivedOn:
    'last received on, received on, date received, received date, paid on, date paid, paid date, payment date, date of payment, settled date, settled on, date settled, bezahlt am, payé le, paid, received, settled, payment, bezahlt, payé, pagado',
  received:
    'amount paid, paid amount, amount received, received amount, total paid, paid to date, paid so far, payment received, payments, received, paid, settled, payment, bezahlt, payé, pagado',
  balance:
    'balance, balance due, open balance, outstanding balance, outstanding, amount outstanding, outstanding amount, remaining, owed, owing, unpaid, offen, solde, saldo, amount due, due amount, total due, due',
  paid: 'payment status, paid status, paid unpaid, is paid, paid, received, payment received, settled, payment, bezahlt, payé, pagado, invoice status, status, state, statut, estado',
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

/** The currency that a heading names, as in "Amount (EUR)" or "Total €". */
export function signInHeading(heading: string): string | undefined {
  const last = /[\s([_]([^\s()[\]_]+)[)\]]?$/.exec(heading)?.[1];
  return last && isCurrencySign(last) ? last : undefined;
}

export function headingKey(heading: string): string {
  if (heading.length > 80) return '';
  const sign = signInHeading(heading);
  const bare = sign ? heading.slice(0, heading.lastIndexOf(sign)).replace(/ in $/i, '') : heading;
  return searchText(bare.replace(/[([].*$/, '')).replace(/[^a-z]/g, '');
}

export const USUAL_HEADINGS = Object.entries(USUAL).map(([field, headings]) => ({
  field: field as Field,
  keys: headings.split(', ').map(headingKey),
}));

const KNOWN_KEYS = new Set(USUAL_HEADINGS.flatMap(({ keys }) => keys));

export function countKnownHeadings(cells: readonly string[]): number {
  return new Set(cells.map((cell) => headingKey(cell.trim())).filter((key) => KNOWN_KEYS.has(key))).size;
}
