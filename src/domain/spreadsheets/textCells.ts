const FORMULA = '[=+\\-@\\t\\r＝＋－＠]';
const NUMBER = '0\\d+|\\d{12,}|\\d+e[+-]?\\d+|[\\d.,]+%|\\(\\d+\\)|true|false';
const DATE =
  '\\d+(?:[-/.,:]\\d+)+|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|tember|ober|ember)?[- ]\\d+';
const WOULD_NOT_STAY_TEXT = new RegExp(`^'*(?:${FORMULA}|(?:${NUMBER}|${DATE})$)`, 'i');

export function guardText(text = ''): string {
  return WOULD_NOT_STAY_TEXT.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && WOULD_NOT_STAY_TEXT.test(cell) ? cell.slice(1) : cell;
}
