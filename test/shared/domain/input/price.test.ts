import { parsePrice } from '@shared/domain/input/price';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    '4.5',
    '4,50',
    '$4.50',
    ' 4,50\u00a0€ ',
    '4€50',
    'US$ 4.50',
    '4,50 $ CA',
    '4.50 USD',
    '4,5 euros',
    '$4.50/hr',
    '4.50 per hour',
    '4,50 € de l’heure',
    '４．５',
    '4, 50',
    '₱4.50',
  ])('reads "%s" as 4.5', (text) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ isValid: true, value: 4.5 });
  });

  it.each([
    ['.75', 0.75],
    ['4,', 4],
    ['0,125', 0.125],
    ['1,200.50', 1200.5],
    ['1.200,50', 1200.5],
    ['1\u202f200,50', 1200.5],
    ['  ', null],
  ])('reads "%s" as %s', (text, value) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ isValid: true, value });
  });

  it.each([
    ['four', 'priceInvalid'],
    ['$', 'priceInvalid'],
    ['.', 'priceInvalid'],
    ['4.5.6', 'priceInvalid'],
    ['4 50', 'priceInvalid'],
    ['4-5', 'priceInvalid'],
    ['50¢', 'priceInvalid'],
    ['1e3', 'priceInvalid'],
    ['-$4', 'priceNegative'],
    ['9'.repeat(400), 'priceTooHigh'],
  ])('refuses "%s" with %s', (text, error) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ isValid: false, error });
  });
});

it.each([
  ['.', 1200],
  [',', 1.2],
])('lets the decimal separator "%s" decide what "1,200" is', (decimalSeparator, value) => {
  expect(parsePrice('1,200', decimalSeparator)).toEqual({ isValid: true, value });
});

it.each([
  ['4,50 kr.', 'kr.'],
  ['SEK 4.50', 'SEK'],
  ['S/ 4.50', 'S/'],
])('reads "%s" on a device whose currency is "%s"', (text, currencySymbol) => {
  expect(parsePrice(text, '.', currencySymbol)).toEqual({ isValid: true, value: 4.5 });
});
