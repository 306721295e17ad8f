import { formatNumber, parseNumber, toggleSign } from './numbers';

describe('parseNumber', () => {
  it.each([
    ['7,9', 7.9],
    ['7.9', 7.9],
    ['-18', -18],
    ['− 18', -18],
    ['0', 0],
    ['-0', 0],
    [' .5 ', 0.5],
    ['7.', 7],
    ['1,200.5', 1200.5],
    ['1,200,000', 1200000],
    ['0,125', 0.125],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['', '-', '.', '7.2.1', '7,125', '−1,200', '7 2', '1e3', '0x10', 'high', '99999999999'])(
    'rejects "%s"',
    text => {
      expect(parseNumber(text)).toBeUndefined();
    },
  );
});

it.each([
  ['18', '-18'],
  ['-18', '18'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

it.each([
  [7, 1, '7.0'],
  [7.25, 1, '7.25'],
  [-18, 0, '−18'],
])('formats %d with at least %d decimals as "%s"', (value, minDecimalCount, expected) => {
  expect(formatNumber(value, minDecimalCount)).toBe(expected);
});
