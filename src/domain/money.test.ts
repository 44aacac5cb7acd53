import fc from 'fast-check';
import { LIMITS } from './limits';
import { formatMoney, formatPriceInput, parsePrice } from './money';

describe.each(['.', ',', '\u066b'])('parsePrice with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['60', 6000],
    ['60.5', 6050],
    ['60,50', 6050],
    ['12.', 1200],
    ['.99', 99],
    ['0', 0],
    ['1,299.00', 129900],
    ['1.299,00', 129900],
    ['1 299,00', 129900],
    ['1\u202f299', 129900],
    ["1'299.50", 129950],
    ['1,299,000', 129900000],
    ['1,29,900.00', 12990000],
    ['€ 60', 6000],
    ['US$60', 6000],
    [' 60 EUR ', 6000],
    ['\u0666\u0660\u066b\u0665', 6050],
    ['\u06f6\u06f0', 6000],
  ])('reads %j as %i cents', (text, cents) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ isValid: true, cents });
  });

  it.each(['abc', '-5', '1e3', '60.505.5', '1,2,3', '12.3456', '0,299', '€', '.', '=1+1'])(
    'refuses %j',
    (text) => {
      expect(parsePrice(text, decimalSeparator)).toEqual({ isValid: false, reason: 'format' });
    },
  );

  it('reads back every price that it formats', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: LIMITS.priceCents }), (cents) => {
        expect(parsePrice(formatPriceInput(cents, decimalSeparator), decimalSeparator)).toEqual({
          isValid: true,
          cents,
        });
      }),
      { seed: 1 },
    );
  });
});

it('reads "1,299" as a thousand where the decimal separator is a period', () => {
  expect(parsePrice('1,299', '.')).toEqual({ isValid: true, cents: 129900 });
});

it('refuses "1,299" where the decimal separator is a comma', () => {
  expect(parsePrice('1,299', ',')).toEqual({ isValid: false, reason: 'format' });
});

it('reads an empty field as no price', () => {
  expect(parsePrice('  ', '.')).toEqual({ isValid: true, cents: null });
});

it('refuses a price above the limit', () => {
  expect(parsePrice('20000000.01', '.')).toEqual({ isValid: false, reason: 'range' });
});

it('formats a missing amount as a dash', () => {
  expect(formatMoney(null, 'USD')).toBe('—');
});
