import { MathUtils } from 'three';
import { getEye } from '@/domain/viewer/camera';
import { CameraRig } from '@/domain/viewer/CameraRig';
import { updateScene } from '@/domain/viewer/scene';
import { createTableScene } from '../../support/viewerFixtures';

const FRAMES_PER_SECOND = 50;
const FORWARD = { x: 0, y: -1 };
const screen = { width: 390, height: 844 };

function createRig(scene) {
  const rig = new CameraRig(scene, scene.standpoint, () => {});
  rig.setLayout(screen, { x: 0, y: 0, ...screen });
  rig.advance(0);
  return rig;
}

/** Returns the displacement of the eye. */
function advanceRig(rig, seconds) {
  const start = getEye(rig.camera.pose);
  for (let frameIndex = 0; frameIndex < seconds * FRAMES_PER_SECOND; frameIndex++) {
    rig.advance(1 / FRAMES_PER_SECOND);
  }
  return getEye(rig.camera.pose).sub(start);
}

function createSiteRig(state) {
  return createRig(createTableScene({ mode: 'walk', unitOverride: 'm', ...state }));
}

describe('orbiting', () => {
  const scene = createTableScene();

  test('a fling covers its speed times 250 ms, then stops', () => {
    const [flung, dragged] = [createRig(scene), createRig(scene)];
    flung.startInertia('orbit', { x: 800, y: 0 });
    advanceRig(flung, 3);
    dragged.applyDrag('orbit', { x: 200, y: 0 });
    expect(flung.camera.pose.yaw).toBeCloseTo(dragged.camera.pose.yaw, 1);
    expect(flung.advance(0.02)).toBe(false);
  });

  test('reduced motion has no inertia', () => {
    const rig = Object.assign(createRig(scene), { reducedMotion: true });
    rig.startInertia('orbit', { x: 800, y: 0 });
    expect(advanceRig(rig, 1).length()).toBe(0);
  });

  test('framing a part takes half a second', () => {
    const rig = createRig(scene);
    rig.frameBoxes([scene.boxes[1]]);
    advanceRig(rig, 0.4);
    expect(advanceRig(rig, 0.12).length()).toBeGreaterThan(0);
    expect(advanceRig(rig, 1).length()).toBe(0);
  });

  test('the camera backs away to keep an exploding model in view', () => {
    const rig = createRig(scene);
    rig.applySettings(updateScene(scene, { explode: 100 }));
    expect(rig.settledCamera.pose.distance).toBeGreaterThan(1.5 * rig.camera.pose.distance);
  });

  test('after a zoom, exploding leaves the camera where it is', () => {
    const rig = createRig(scene);
    rig.applyZoom(2);
    rig.applySettings(updateScene(scene, { explode: 100 }));
    expect(advanceRig(rig, 1).length()).toBe(0);
  });
});

describe('walking', () => {
  test.each([
    ['mm', 1000],
    ['m', 1],
    ['in', 1 / 0.0254],
  ])('in %s, the eye is 1.7 m high and covers 1.4 m a second', (unitOverride, unitsPerMetre) => {
    const rig = createSiteRig({ unitOverride });
    rig.setJoystick('move', FORWARD);
    expect(advanceRig(rig, 1).length() / unitsPerMetre).toBeCloseTo(1.4);
    expect(getEye(rig.camera.pose).z / unitsPerMetre).toBeCloseTo(1.7);
  });

  test.each([
    [0.5, 1, 0.7],
    [2, 1, 2.8],
    [1, 0.12, 0],
    [1, 0.56, 0.35],
  ])('at speed %p, a deflection of %p covers %p m a second', (speed, deflection, expected) => {
    const rig = createSiteRig({ speed });
    rig.setJoystick('move', { x: 0, y: -deflection });
    expect(advanceRig(rig, 1).length()).toBeCloseTo(expected);
  });

  test('the look joystick turns 100 degrees a second', () => {
    const rig = createSiteRig();
    const startYaw = rig.camera.pose.yaw;
    rig.setJoystick('look', { x: 1, y: 0 });
    advanceRig(rig, 1);
    expect(MathUtils.radToDeg(startYaw - rig.camera.pose.yaw)).toBeCloseTo(100);
  });

  test('looking down stops at 85 degrees, and does not lead into the floor', () => {
    const rig = createSiteRig();
    rig.setJoystick('look', { x: 0, y: 1 });
    rig.setJoystick('move', FORWARD);
    expect(advanceRig(rig, 3).z).toBeCloseTo(0);
    expect(MathUtils.radToDeg(rig.camera.pose.pitch)).toBeCloseTo(-85);
  });

  test('gravity brings the eye down to 1.7 m above the floor', () => {
    const rig = createSiteRig({ floorElevation: 3, standpoint: { eye: [0, 0, 20], yaw: 0, pitch: 0 } });
    expect(advanceRig(rig, 1).z).toBeCloseTo(-9.81 / 2, 0);
    advanceRig(rig, 5);
    expect(getEye(rig.camera.pose).z).toBeCloseTo(4.7);
  });

  test('the floor is never below the model', () => {
    expect(getEye(createSiteRig({ floorElevation: -3 }).camera.pose).z).toBeCloseTo(1.7);
  });
});

describe('flying', () => {
  const dive = { mode: 'fly', standpoint: { eye: [0, 0, 0], yaw: 0, pitch: -1 } };

  function flyOneSecond(bbox) {
    const rig = createRig(createTableScene(dive, { bbox }));
    rig.setJoystick('move', FORWARD);
    return advanceRig(rig, 1);
  }

  test('the camera passes through the floor', () => {
    expect(flyOneSecond([0, 0, 0, 10, 10, 10]).z).toBeLessThan(0);
  });

  test('the speed is proportional to the size of the model', () => {
    expect(flyOneSecond([0, 0, 0, 500, 500, 500]).length() / flyOneSecond([0, 0, 0, 5, 5, 5]).length()).toBeCloseTo(
      100,
    );
  });
});
