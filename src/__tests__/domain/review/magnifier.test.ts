import fc from 'fast-check';
import { MAGNIFIER_RADIUS, positionMagnifier } from '@/domain/review/magnifier';

const stage = { x: 12, y: 100, width: 296, height: 300 };

test('the magnifier is above the finger where there is room', () => {
  expect(positionMagnifier({ x: 150, y: 350 }, stage).center).toEqual({ x: 150, y: 250 });
});

test('the magnifier is never under the finger', () => {
  fc.assert(
    fc.property(fc.nat(320), fc.nat(568), (x, y) => {
      const { center } = positionMagnifier({ x, y }, stage);
      expect(Math.hypot(center.x - x, center.y - y)).toBeGreaterThan(MAGNIFIER_RADIUS + 30);
    }),
    { seed: 1 },
  );
});
