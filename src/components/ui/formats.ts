import { createContext, use } from 'react';
import type { Day } from '@/domain/days/day';
import type { DayFormat } from '@/domain/days/dayFormat';
import type { MoneyFormat } from '@/domain/money/moneyFormat';

export interface Formats {
  money: MoneyFormat;
  days: DayFormat;
  today: Day;
  locale: string;
}

export const FormatsContext = createContext<Formats | undefined>(undefined);

export function useFormats(): Formats {
  const formats = use(FormatsContext);
  if (!formats) throw new Error('There are no formats above this component');
  return formats;
}
