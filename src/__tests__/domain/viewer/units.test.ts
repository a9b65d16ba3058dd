import { formatDecimal, formatSize, parseDecimal } from '@/domain/viewer/units';

test.each([
  [[50, 100, 60], 'mm', '50 × 100 × 60 mm'],
  [[86.94321, 53.2, 10.99999], 'mm', '86.94 × 53.2 × 11 mm'],
  [[12000, 0.8, 1e-9], 'mm', '12000 × 0.8 × 0 mm'],
  [[0.005, 0.005, 0.0125], 'm', '0.005 × 0.005 × 0.0125 m'],
])('the size %j in %s reads "%s"', (size, unit, expected) => {
  expect(formatSize(size, unit)).toBe(expected);
});

test('a value that rounds to zero has no minus sign', () => {
  expect(formatDecimal(-0.004, 2)).toBe('0.00');
});

test.each([
  [' -12,5 ', -12.5],
  ['.5', 0.5],
  ['−3', -3],
  ['', null],
  ['1.2.3', null],
  ['Infinity', null],
])('the typed text "%s" is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
