import { emptyLedger } from '@/domain/ledger/document';
import { widgetSnapshot } from '@/domain/widget/snapshot';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { TODAY } from './books';

const WRITTEN = `${TODAY}T22:00`;
const sample = sampleBusiness(TODAY);
const snapshotOf = (ledger, pro) => widgetSnapshot(ledger, { now: new Date(WRITTEN), locale: 'en-US', pro });

const LEAD = 'Total due|$11,500.00';
const TWO = 'Site redesign|Jan 19|Brand identity|Jan 29';
const LATER = 'Annual report|Feb 26|Booking app|Mar 15';
const KEY = 'Site redesign|+1';

/** The words that either platform must draw, in order, for each state and size. */
export const WIDGET_STATES = [
  {
    state: 'with data',
    snapshot: snapshotOf(sample, true),
    at: WRITTEN,
    small: `${LEAD}|2 overdue|${TWO}|${KEY}`,
    medium: `${LEAD}|2 overdue|${TWO}|${LATER}|${KEY}`,
  },
  {
    state: 'on Free',
    snapshot: snapshotOf(sample, false),
    at: WRITTEN,
    small: `${LEAD}|2 overdue|${TWO}|${KEY}`,
    medium: 'The medium widget is in Pro|Open Paidmark to unlock it.',
  },
  {
    state: 'with no projects',
    snapshot: snapshotOf(emptyLedger(), true),
    at: WRITTEN,
    small: 'Add your first project',
    medium: 'Add your first project',
  },
  {
    state: 'nine days later',
    snapshot: snapshotOf(sample, true),
    at: '2027-01-23T00:30',
    small: `${LEAD}|3 overdue|Brand identity|Jan 29|Annual report|Feb 26|${KEY}|Open app to refresh`,
    medium: `${LEAD}|3 overdue|Brand identity|Jan 29|${LATER}|${KEY}|Open app to refresh`,
  },
];

export const urlFor = (words) => `paidmark://dashboard${words.includes('is in Pro') ? '?upsell=widget' : ''}`;
