import { formatBytes, formatDate } from '@/utils/format';

test.each([
  [0, '0 B'],
  [444_416, '434 KB'],
  [1_048_575, '1.0 MB'],
  [2_516_582, '2.4 MB'],
  [10_475_274, '10 MB'],
  [125_829_120, '120 MB'],
])('%d bytes read "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  ['2027-01-09T00:05:00', 'Today'],
  ['2027-01-08T23:55:00', 'Jan 8'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])('on 9 January 2027, %s reads "%s"', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:41:00') });

  expect(formatDate(timestamp)).toBe(expected);
});
