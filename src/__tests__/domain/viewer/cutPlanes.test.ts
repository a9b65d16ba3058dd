import { Vector3 } from 'three';
import {
  addCutPlane,
  createCutPlane,
  getOffsetRange,
  setCutNormal,
  setCutOffset,
  toClippingPlane,
} from '@/domain/viewer/cutPlanes';
import { createTableScene } from '../../support/viewerFixtures';

const { space } = createTableScene();
const lookingNorth = new Vector3(0, 1, 0);
const zPlane = createCutPlane(space, 'z', lookingNorth);

function isKept(plane, ...position) {
  return toClippingPlane(space, plane).distanceToPoint(new Vector3(...position)) >= 0;
}

test('a new Z plane removes the upper half', () => {
  expect([isKept(zPlane, 0, 0, 374), isKept(zPlane, 0, 0, 376)]).toEqual([true, false]);
});

test('a flipped plane removes the other half', () => {
  const plane = { ...zPlane, flipped: true };
  expect([isKept(plane, 0, 0, 374), isKept(plane, 0, 0, 376)]).toEqual([false, true]);
});

test('a new vertical plane removes the half nearer to the camera', () => {
  const plane = createCutPlane(space, 'y', lookingNorth);
  expect([isKept(plane, 0, 0, 0), isKept(plane, 0, 600, 0)]).toEqual([false, true]);
});

test('a face that lies in the plane is removed', () => {
  expect(isKept(zPlane, 0, 0, 375)).toBe(false);
});

test('a plane at the end of its range leaves the model whole', () => {
  expect(isKept(setCutOffset(space, zPlane, 750), 0, 0, 750)).toBe(true);
});

test('a fourth plane is not added', () => {
  const planes = [zPlane, zPlane, zPlane];
  expect(addCutPlane(space, planes, lookingNorth)).toBe(planes);
});

test('an offset is limited to the bounding box', () => {
  expect([-1, 9000].map(offset => setCutOffset(space, zPlane, offset).offset)).toEqual([0, 750]);
});

test('the range of a custom normal is the projected bounding box', () => {
  expect(getOffsetRange(space, [3, -4, 0])).toEqual({ min: expect.closeTo(-480), max: expect.closeTo(600) });
});

test('a normal of zero length is refused', () => {
  expect(setCutNormal(space, zPlane, [0, 0, 0])).toBe(zPlane);
});
