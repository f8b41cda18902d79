import { readFileSync } from 'node:fs';
import { backupText } from '@/domain/backup/writeBackup';
import { emptyLedger } from '@/domain/ledger/document';
import { extremeBusiness } from '../../../dev/samples/extremeBusiness';
import { sampleBusiness } from '../../../dev/samples/sampleBusiness';
import { Scribe } from '../../../dev/samples/Scribe';
import { books, TODAY } from './app';

export const LEDGERS = {
  empty: emptyLedger(),
  sample: sampleBusiness(TODAY),
  extreme: extremeBusiness(TODAY),
};

const SHEET =
  'Client;Invoice;Amount;Due date;Status\nAlder Tools;A-1;1.200,00;03/04/2026;paid\nAlder Tools;A-2;800,00;05/02/2027;chased\nLumen Yoga;L-1;n/a;06/02/2027;open';
const withCredit = (ledger) =>
  new Scribe(TODAY, ledger).receipt('deposit', ledger.bundles[3].dues[0].amount / 3).ledger;
const nameOnly = () => books().project('first', { name: 'Site redesign' }).ledger;

const taps =
  (...names) =>
  async (app) => {
    for (const name of names) await (typeof name === 'function' ? name(app) : app.tap(name));
  };
const pick = (name) => (app) => app.pick(name);
const tab = (name) => (app) => app.tab(name);
const fill = (values) => (app) => app.fill(values);
const sees = (text) => (app) => app.sees(text);
const upload =
  (...file) =>
  (app) =>
    app.upload(...file);
const addPhoto = taps(
  'Photo',
  upload('Choose from the gallery', 'photo.png', readFileSync('assets/icon.png')),
);
const importSheet = taps(upload(/^Import dues/, 'invoices.csv', SHEET), sees('Import preview'));

/** Every screen, sheet and state: how the app is opened, and what is done to get there. */
export const EMPTY_SCENES = {
  'onboarding-1': [{ isFresh: true }],
  'onboarding-2': [{ isFresh: true }, taps('Continue')],
  'onboarding-3': [{ isFresh: true }, taps('Continue', 'Continue')],
  'onboarding-currency': [{ isFresh: true }, taps('Skip')],
  'onboarding-reminders': [{ isFresh: true }, taps('Skip', 'Continue with USD')],
  dashboard: [{ notifier: { permission: 'denied' } }],
  'dashboard-no-dues': [{ change: nameOnly }],
  projects: [{ path: '/projects' }],
  project: [{ path: '/project/first', change: nameOnly }],
  history: [{ path: '/project/first/history', change: nameOnly }],
  'project-editor-errors': [
    { path: '/edit-project' },
    taps(
      fill({ 'Start date': '2026-12-01', Deadline: '2026-11-19', 'Contract value': '12.345' }),
      'Save project',
    ),
  ],
  payments: [{ path: '/payments' }],
  receipts: [{ path: '/payments?segment=receipts' }],
  clients: [{ path: '/clients' }],
  'cash-flow': [{ path: '/cash-flow' }],
  'due-editor': [{ path: '/due' }],
  missing: [{ path: '/project/gone' }],
  widget: [{ path: '/widget' }],
  recovery: [{ spoil: (values) => values.set('paidmark/head', '{') }],
  settings: [{ path: '/settings' }],
  currency: [{ path: '/settings' }, taps(/^Currency/)],
  'default-reminders': [{ path: '/settings' }, taps(/^Default reminders/)],
  appearance: [{ path: '/settings' }, taps(/^Appearance/)],
  'new-phone': [{ path: '/settings' }, taps('Moving to a new phone')],
  'bad-file': [
    { path: '/settings' },
    taps(upload('Import backup', 'backup.json', '{"app": "paid'), sees('cut short')),
  ],
  upsell: [{ path: '/settings' }, taps(/^Export backup/)],
  pro: [{ path: '/pro', store: { result: 'refused' } }, taps(/^Unlock Pro/)],
  about: [{ path: '/about' }],
};

export const FULL_SCENES = {
  dashboard: [{}],
  add: [{}, taps('Add')],
  'cash-bar': [{}, taps(/^January 2027:/)],
  'cash-flow': [{ path: '/cash-flow' }],
  'cash-flow-year': [{ path: '/cash-flow' }, pick('2026')],
  projects: [{ path: '/projects' }],
  'projects-no-match': [{ path: '/projects' }, fill({ 'Search by name or client': 'zebra' })],
  sort: [{ path: '/projects' }, taps(/^Sort/)],
  project: [{ path: '/project/site' }],
  status: [{ path: '/project/site' }, taps(/^Change status/)],
  'status-toast': [{ path: '/project/report' }, taps(/^Change status/, pick('Awarded'))],
  completion: [{ path: '/project/site' }, taps(/^Change status/, pick('Completed'))],
  cancellation: [{ path: '/project/site' }, taps(/^Change status/, pick('Cancelled'))],
  reopening: [{ path: '/project/menu' }, taps(/^Change status/, pick('Awarded'))],
  progress: [{ path: '/project/site' }, taps('Update progress')],
  milestone: [{ path: '/project/site' }, taps(/^Options for Launch/, 'Edit')],
  deletion: [{ path: '/project/site' }, taps('Delete project')],
  history: [{ path: '/project/site/history' }],
  correction: [{ path: '/project/site/history' }, taps(/^Awarded to On Hold/)],
  'project-editor': [{ path: '/edit-project/site' }],
  duplicate: [{ path: '/edit-project?copyOf=site' }],
  discard: [{ path: '/edit-project' }, taps(fill({ Name: 'Packaging' }), 'Back')],
  payments: [{ path: '/payments' }],
  overdue: [{ path: '/payments?segment=overdue' }, taps('Search and filter')],
  paid: [{ path: '/payments?segment=paid', change: withCredit }],
  receipts: [{ path: '/payments?segment=receipts' }],
  period: [{ path: '/payments?segment=receipts' }, taps('Period')],
  'project-picker': [{ path: '/payments?segment=receipts' }, taps('Project')],
  'due-new': [{ path: '/due?projectId=site', change: withCredit }],
  due: [{ path: '/due/sign-off' }],
  'due-credit': [{ path: '/due/deposit', change: withCredit }],
  'close-rest': [{ path: '/due/sign-off' }, taps('Write off or waive the rest')],
  'still-owed': [{ path: '/due/sign-off' }, taps('Refund money received', 'Save refund')],
  'ask-for-payment': [{ path: '/due/sign-off' }, taps('Ask for payment')],
  plan: [{ path: '/project/report/plan' }],
  'plan-stages': [{ path: '/project/report/plan' }, tab('Stages')],
  'plan-instalments': [{ path: '/project/report/plan' }, tab('Instalments')],
  receipt: [{ path: '/receipt?dueId=sign-off' }, taps('Half')],
  overpayment: [
    { path: '/receipt?dueId=sign-off' },
    async (app, data) =>
      taps(fill({ 'Amount received': data === 'sample' ? '2000' : '999999999.99' }), /^Save/)(app),
  ],
  'lump-sum': [{ path: '/receipt?dueId=sign-off', change: withCredit }, taps('Also pays another due')],
  deductions: [{ path: '/receipt?dueId=sign-off' }, taps('Half', 'Tax withheld or fee')],
  'due-picker': [{ path: '/receipt' }],
  photo: [
    { path: '/receipt?dueId=sign-off', device: { proUnlocked: true } },
    taps(addPhoto, /Receipt photo/),
  ],
  clients: [{ path: '/clients' }],
  client: [{ path: '/clients' }, taps(/^Harbor Coffee/)],
  'currency-warning': [
    { path: '/settings' },
    taps(/^Currency/, fill({ 'Search currencies': 'euro' }), pick(/^EUR/)),
  ],
  widget: [{ path: '/widget', device: { proUnlocked: true } }],
  'widget-key': [{ path: '/widget', device: { proUnlocked: true } }, tab('Key projects')],
  'backup-import': [
    { path: '/settings' },
    taps(
      upload('Import backup', 'backup.json', backupText(nameOnly(), '2027-01-07T15:00:00.000Z')),
      sees('In the backup'),
    ),
  ],
  'delete-all': [{ path: '/settings' }, taps('Delete all data')],
  spreadsheets: [{ path: '/spreadsheets' }],
  'import-questions': [{ path: '/spreadsheets' }, importSheet],
  'import-preview': [{ path: '/spreadsheets' }, taps(importSheet, pick(/^Day first/), pick('Not paid'))],
};
