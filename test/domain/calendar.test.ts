import { afterEach, describe, beforeEach, expect, jest, test } from '@jest/globals';
import { dayFormat } from '@/domain/days/dayFormat';

const DAY = '2027-01-19';

test('a locale with a non-Gregorian default calendar formats Gregorian dates in its own language', () => {
  expect(dayFormat('fa-AF', DAY).styled(DAY, 'monthAndYear')).toBe('جنوری ۲۰۲۷');
});

describe('when Intl ignores the calendar extension, as Hermes does on Android', () => {
  const { DateTimeFormat } = Intl;
  beforeEach(() => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale.replace('-u-ca-gregory', ''), options),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  test.each(['fa-IR', 'th-TH'])('%s formats Gregorian dates in English', (locale) => {
    expect(dayFormat(locale, DAY).styled(DAY, 'full')).toBe('19 Jan 2027');
  });

  test('a locale with a Gregorian default calendar keeps its language and digits', () => {
    expect(dayFormat('ar-EG', DAY).styled(DAY, 'monthAndYear')).toBe('يناير ٢٠٢٧');
  });
});
