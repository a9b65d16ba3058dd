import fc from 'fast-check';
import { subtractPoints } from '@/domain/review/measurement';
import { formatMeasurement, formatOffset } from '@/domain/review/measurementText';

function formatMillimetres(length, system, uncertainty = 0) {
  return formatOffset({ deltas: [length, 0, 0], uncertainty, metresPerUnit: 0.001 }, system).value;
}

function formatAngle(positions, uncertainty = 0) {
  const calculateOffset = (start, end) => ({ deltas: subtractPoints(end, start).toArray(), uncertainty });
  const points = positions.map(position => ({ position }));
  return formatMeasurement({ kind: 'angle', points }, calculateOffset, 'metric').value;
}

test.each([
  [10.0002, 'metric', '10 mm'],
  [12.345678, 'metric', '12.35 mm'],
  [3048, 'metric', '3.048 m'],
  [3048, 'imperial', '10 ft 0 in'],
  [3047.99, 'imperial', '10 ft 0 in'],
  [1022.35, 'imperial', '3 ft 4.25 in'],
  [10, 'imperial', '0.394 in'],
])('%d mm in the %s system reads %s', (length, system, expected) => {
  expect(formatMillimetres(length, system)).toBe(expected);
});

test.each([
  [0.04, '1234.6 mm'],
  [0.4, '1235 mm'],
  [4, '1230 mm'],
])('an uncertainty of %d mm leaves %s', (uncertainty, expected) => {
  expect(formatMillimetres(1234.567, 'metric', uncertainty)).toBe(expected);
});

test('deltas are unsigned and share the unit of the distance', () => {
  const actual = formatOffset({ deltas: [-3, 0.004, 4], uncertainty: 0, metresPerUnit: 1 }, 'metric');

  expect(actual).toEqual({ value: '5 m', deltas: ['3 m', '0.004 m', '4 m'] });
});

test('a length without a trustworthy unit is not converted', () => {
  expect(formatOffset({ deltas: [3, 4], uncertainty: 0, metresPerUnit: null }, 'imperial').value).toBe('5 units');
});

test('feet and inches add up to the length, with fewer than 12 inches', () => {
  fc.assert(
    fc.property(fc.double({ min: 305, max: 1e6, noNaN: true }), length => {
      const [, feet, inches] = /^(\d+) ft (\d+(?:\.\d\d?)?) in$/
        .exec(formatMillimetres(length, 'imperial'))
        .map(Number);
      expect(inches).toBeLessThan(12);
      expect((feet * 12 + inches) * 25.4).toBeCloseTo(length, 0);
    }),
    { seed: 1 },
  );
});

test('an angle is measured at its second point', () => {
  // prettier-ignore
  expect(formatAngle([[15, 5, 5], [5, 5, 5], [10, 5, 10]])).toBe('45°');
});

test('short arms leave an angle fewer digits', () => {
  // prettier-ignore
  expect(formatAngle([[4, 0, 0], [0, 0, 0], [4, 3, 0]], 0.01)).toBe('37°');
});
