import { dateOf, dayOf, plusDays, type Day } from '../days/day';
import { sumOf } from '../money/amount';
import { DAYS_AHEAD, type WidgetSnapshot } from './snapshot';

export type WidgetSize = 'small' | 'medium';

export interface WidgetRow {
  text: string;
  detail: string;
  mark: 'none' | 'soon' | 'late' | 'key';
}

/**
 * Finished words for either platform to draw. With a `symbol` it is a message: `headline` over `caption`.
 * No field is ever absent, because iOS cannot store a null.
 */
export interface WidgetView {
  symbol: '' | 'add' | 'pro' | 'refresh';
  caption: string;
  headline: string;
  /** An amount shrinks to fit. A name is cut short instead. */
  isAmount: boolean;
  pill: string;
  isAlarm: boolean;
  rows: WidgetRow[];
  /** Rows of another kind, which the medium widget sets apart at its bottom. */
  foot: WidgetRow[];
  notice: string;
  url: string;
}

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;
const REFRESH = 'Open app to refresh';
const BLANK: WidgetView = {
  symbol: '',
  caption: '',
  headline: '',
  isAmount: false,
  pill: '',
  isAlarm: false,
  rows: [],
  foot: [],
  notice: '',
  url: 'paidmark://dashboard',
};

export const REFRESH_VIEW: WidgetView = { ...BLANK, symbol: 'refresh', headline: REFRESH };

export function widgetView(snapshot: WidgetSnapshot, size: WidgetSize, now: Date): WidgetView {
  if (size === 'medium' && !snapshot.pro) {
    return {
      ...BLANK,
      symbol: 'pro',
      headline: 'The medium widget is in Pro',
      caption: 'Open Paidmark to unlock it.',
      url: `${BLANK.url}?upsell=widget`,
    };
  }
  if (!snapshot.hasProjects) return { ...BLANK, symbol: 'add', headline: 'Add your first project' };

  const isStale = now.getTime() - Date.parse(snapshot.updatedAt) > STALE_AFTER_MS;
  return { ...BLANK, ...figures(snapshot, size, dayOf(now)), notice: isStale ? REFRESH : '' };
}

function figures(snapshot: WidgetSnapshot, size: WidgetSize, today: Day): Partial<WidgetView> {
  const { mode, totalText, keyProjects, keyCount } = snapshot;
  const overdue =
    snapshot.overdueCount + sumOf(snapshot.fallingDue, ([day, count]) => (day < today ? count : 0));
  const soon = plusDays(today, 7);
  const deadlines = snapshot.deadlines
    .filter(({ date }) => date >= today)
    .slice(0, size === 'small' ? 2 : 4)
    .map(({ name, date, dateText }): WidgetRow => ({
      text: name,
      detail: dateText,
      mark: date <= soon ? 'soon' : 'none',
    }));

  const keyRows = (from: number, to: number): WidgetRow[] =>
    keyProjects.slice(from, to).map((text, at) => ({
      text,
      detail: from + at === to - 1 && keyCount > to ? `+${keyCount - to}` : '',
      mark: 'key',
    }));
  const totalRow: WidgetRow = { text: 'Total due', detail: totalText, mark: 'none' };
  const overdueRow: WidgetRow = {
    text: 'Overdue',
    detail: String(overdue),
    mark: overdue > 0 ? 'late' : 'none',
  };
  const pill = { pill: overdue > 0 ? `${overdue} overdue` : 'Nothing overdue', isAlarm: overdue > 0 };

  // The small widget has room for a pill or for a fourth row, not both.
  const [next, ...later] = deadlines;
  if (mode === 'deadlines' && next) {
    const lead = { caption: `Deadline ${next.detail}`, headline: next.text };
    return size === 'small'
      ? { ...lead, rows: [...later, totalRow, overdueRow, ...keyRows(0, 1)] }
      : { ...lead, ...pill, rows: later, foot: [totalRow, ...keyRows(0, 1)] };
  }
  if (mode === 'key' && keyProjects[0]) {
    const lead = {
      caption: keyCount > 1 ? `Key projects · ${keyCount}` : 'Key project',
      headline: keyProjects[0],
    };
    return size === 'small'
      ? { ...lead, rows: [...deadlines, totalRow, overdueRow] }
      : {
          ...lead,
          ...pill,
          rows: [...keyRows(1, deadlines.length < 4 ? 3 : 2), ...deadlines],
          foot: [totalRow],
        };
  }
  return {
    caption: 'Total due',
    headline: totalText,
    isAmount: true,
    ...pill,
    rows: deadlines,
    foot: keyRows(0, 1),
  };
}

/** The moments at which a view can change with the app shut: each midnight, and when the snapshot goes stale. */
export function viewChanges({ updatedAt }: WidgetSnapshot): Date[] {
  const written = new Date(updatedAt);
  const midnights = Array.from({ length: DAYS_AHEAD }, (_, at) =>
    dateOf(plusDays(dayOf(written), at + 1), 0),
  );
  return [written, new Date(written.getTime() + STALE_AFTER_MS + 1000), ...midnights].sort(
    (a, b) => a.getTime() - b.getTime(),
  );
}

export function describeView({ caption, headline, pill, rows, foot, notice }: WidgetView): string {
  const lines = [...rows, ...foot].map(({ text, detail }) => `${text} ${detail}`.trim());
  return [caption, headline, pill, ...lines, notice].filter(Boolean).join(', ');
}
