import type { Minor } from '@/domain/money/amount';
import type { MoneyFormat } from '@/domain/money/moneyFormat';

const SUFFIXES = ['', 'k', 'M', 'B', 'T', 'Q'];

/** A round top for the chart, and short labels for the top, the middle and the bottom. */
export function chartScale(
  highest: Minor,
  { digits, decimalMark }: MoneyFormat,
): { top: Minor; labels: string[] } {
  const units = Math.max(Math.ceil(highest / 10 ** digits), 10);
  const magnitude = 10 ** (String(units).length - 1);
  const top = ([1, 2, 3, 4, 6, 8].find((step) => step * magnitude >= units) ?? 10) * magnitude;

  const short = (value: number): string => {
    const thousands = Math.floor((String(value).length - 1) / 3);
    return String(value / 1000 ** thousands).replace('.', decimalMark) + SUFFIXES[thousands];
  };
  return { top: top * 10 ** digits, labels: [top, top / 2, 0].map(short) };
}
