import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { emptyLedger } from '@/domain/ledger/document';
import { changeCurrency } from '@/domain/ledger/settings';
import { largestAmount } from '@/domain/money/amount';
import { CURRENCIES } from '@/domain/money/currencies';
import { moneyFormat } from '@/domain/money/moneyFormat';
import { parsePercent } from '@/domain/money/percent';
import { percentOf, splitByWeight } from '@/domain/money/shares';
import { Books, moneyIn, withDues } from '../support/books';

describe('reading an amount', () => {
  test.each([
    ['en-US', 'USD', '1,000.50', 100_050],
    ['en-US', 'USD', ' $1,000.50 ', 100_050],
    ['en-US', 'USD', '1,000', 100_000],
    ['en-US', 'USD', '12,5', 1250],
    ['en-US', 'USD', '$.50', 50],
    ['en-US', 'USD', '7.', 700],
    ['en-US', 'USD', "1'234.50 CHF", 123_450],
    ['en-US', 'USD', '1\u202f234,50\u00a0€', 123_450],
    ['en-US', 'USD', '١٬٢٣٤٫٥٠', 123_450],
    ['en-US', 'USD', '１２３．４５', 12_345],
    ['en-US', 'USD', '999,999,999.99', 99_999_999_999],
    ['de-DE', 'EUR', '123,00', 12_300],
    ['de-DE', 'EUR', '3.000', 300_000],
    ['de-DE', 'EUR', '12.5', 1250],
    ['en-IN', 'INR', '₹1,25,000', 12_500_000],
    ['en-IN', 'INR', 'Rs.50', 5000],
    ['en-US', 'BHD', '1.250', 1250],
  ])('in %s with %s, "%s" is %i', (locale, currency, text, amount) => {
    expect(moneyIn(locale, currency).parse(text)).toMatchObject({ ok: true, amount });
  });

  test.each([
    ['USD', '0', 'zero'],
    ['USD', '-5', 'negative'],
    ['USD', '(5.00)', 'negative'],
    ['USD', '1e3', 'notANumber'],
    ['USD', '5k', 'notANumber'],
    ['USD', '5K$', 'notANumber'],
    ['USD', '12.345', 'tooManyDecimals'],
    ['USD', '0,500', 'badGrouping'],
    ['USD', '12 50', 'badGrouping'],
    ['USD', '1,2,3', 'badGrouping'],
    ['USD', '1 000,500', 'badGrouping'],
    ['USD', '1000000000', 'tooLarge'],
    ['USD', ' ', 'empty'],
    ['JPY', '10.5', 'tooManyDecimals'],
    ['BHD', '1,250', 'ambiguous'],
  ])('with %s, "%s" is refused as %s', (currency, text, problem) => {
    expect(moneyIn('en-US', currency).parse(text)).toEqual({ ok: false, problem });
  });

  test('whatever is written in any locale and currency reads back the same', () => {
    const locales =
      'en-US en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CH fr-CA es-ES es-PA pt-BR pt-PT nl-NL da-DK sv-SE pl-PL ru-RU tr-TR ar-EG ar-MA fa-IR he-IL hi-IN bn-BD mr-IN my-MM th-TH ja-JP zh-CN ko-KR'.split(
        ' ',
      );
    fc.assert(
      fc.property(
        fc.constantFrom(...locales),
        fc.constantFrom(...CURRENCIES),
        fc.maxSafeNat(),
        (locale, { code, digits }, number) => {
          const money = moneyIn(locale, code);
          const amount = 1 + (number % largestAmount(digits));
          expect([money.format(amount), money.parse(money.format(amount)).amount]).toEqual([
            money.format(amount),
            amount,
          ]);
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});

test('amounts are written by locale, and exactly up to 2^53', () => {
  expect(moneyIn('en-IN', 'INR').format(12_500_000)).toBe('₹1,25,000.00');
  expect(moneyIn().format(Number.MAX_SAFE_INTEGER)).toBe('$90,071,992,547,409.91');
  expect(moneyIn().format(100_005)).toBe('$1,000.05');
});

test('yen have no decimals', () => {
  const books = new Books(emptyLedger('JPY')).project('site').due('site', 'a', 2000).receipt('a', 1667);
  expect(moneyIn('en-US', 'JPY').format(books.account('a').balance)).toBe('¥333');
});

describe('shares', () => {
  test('are rounded down, and the last takes the remainder', () => {
    expect(splitByWeight(10_000, [1, 1, 1])).toEqual([3333, 3333, 3334]);
    expect(percentOf(largestAmount(4), parsePercent('99,99 %'))).toBe(9_998_999_999_900);
  });

  test('always add up to the amount', () => {
    const weights = fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 1 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: largestAmount(4) }),
        weights,
        (amount, parts) => splitByWeight(amount, parts).reduce((a, b) => a + b) === amount,
      ),
      { seed: 2 },
    );
  });
});

describe('changing the currency', () => {
  const shown = (books, amount) =>
    moneyFormat('en-US', books.ledger.settings).format(amount).replace('\u00a0', ' ');

  test('keeps every face value', () => {
    const books = withDues(100_000);
    expect(
      ['JPY', 'BHD', 'USD'].map((code) =>
        shown(books.run(changeCurrency(code)), books.account('a').due.amount),
      ),
    ).toEqual(['¥1,000', 'BHD 1,000.000', '$1,000.00']);
  });

  test('keeps the decimals that stored amounts need', () => {
    const books = withDues(1050).receipt('a', 1025).run(changeCurrency('JPY'));
    expect([books.account('a').standing, shown(books, books.account('a').balance)]).toEqual([
      'partial',
      '¥0.25',
    ]);
  });

  test('is refused if a total would pass 2^53', () => {
    const { ledger } = withDues(largestAmount(2));
    const dues = Array.from({ length: 9100 }, (_, at) => ({ ...ledger.bundles[0].dues[0], id: `due-${at}` }));
    const books = new Books({ ...ledger, bundles: [{ ...ledger.bundles[0], dues }] });
    expect(books.attempt(changeCurrency('BHD')).refusal).toBe('totalTooLarge');
  });
});
