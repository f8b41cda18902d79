// A spreadsheet runs the first of these as a formula, and turns the others into a number or a date.
const WOULD_NOT_STAY_TEXT = /^'*(?:[=+\-@\t\r＝＋－＠]|(?:0\d+|\d{12,}|\d+e[+-]?\d+|\d+(?:[-/.,:]\d+)+)$)/i;

export function guardText(text = ''): string {
  return WOULD_NOT_STAY_TEXT.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && WOULD_NOT_STAY_TEXT.test(cell) ? cell.slice(1) : cell;
}
