import fc from 'fast-check';
import { Box3, Vector3 } from 'three';
import { createProjectionMatrix, createViewMatrix, getBasis, getDepth, unprojectPoint } from '@/domain/viewer/camera';
import { focusPose, framePose, orbitPose, panPose, zoomPose } from '@/domain/viewer/orbit';

const screen = { width: 390, height: 844 };
const stage = { x: 12, y: 110, width: 366, height: 300 };
const drags = fc.record({ x: fc.integer({ min: -300, max: 300 }), y: fc.integer({ min: -300, max: 300 }) });

/** Any view of a model from a screw to a site, with a touched point on it. */
const views = fc
  .record({
    size: fc.constantFrom(0.005, 5, 500_000),
    orthographic: fc.boolean(),
    yaw: fc.double({ min: -7, max: 7, noNaN: true }),
    pitch: fc.double({ min: -Math.PI / 2, max: Math.PI / 2, noNaN: true }),
  })
  .map(({ size, orthographic, ...orientation }) => {
    const box = new Box3(new Vector3(), new Vector3(size, size / 2, size / 3));
    const unposed = { screen, stage, orthographic, pose: {} };
    const camera = { ...unposed, pose: framePose(unposed, orientation, [box]) };
    return { camera, box, size, pivot: box.max.clone().multiplyScalar(0.9) };
  });

function projectPosition(camera, pose, position) {
  const projection = createProjectionMatrix(
    { ...camera, pose },
    { x: 0, y: 0, ...screen },
    pose.distance / 10,
    pose.distance * 10,
  );
  const { x, y } = position.clone().applyMatrix4(createViewMatrix(pose)).applyMatrix4(projection);
  return { x: ((x + 1) / 2) * screen.width, y: ((1 - y) / 2) * screen.height };
}

function expectMovedBy({ camera, pivot }, pose, { x, y }) {
  const start = projectPosition(camera, camera.pose, pivot);
  expect(projectPosition(camera, pose, pivot)).toEqual({
    x: expect.closeTo(start.x + x),
    y: expect.closeTo(start.y + y),
  });
}

function checkAllViews(check) {
  fc.assert(fc.property(views, drags, check), { seed: 1 });
}

test('an orbit keeps the touched point in place', () => {
  checkAllViews((view, drag) => expectMovedBy(view, orbitPose(view.camera.pose, view.pivot, drag), { x: 0, y: 0 }));
});

test('an orbit never turns the model upside down', () => {
  checkAllViews(({ camera, pivot }, drag) => getBasis(orbitPose(camera.pose, pivot, drag)).up.z >= 0);
});

test('a pan keeps the touched point under the fingers', () => {
  checkAllViews((view, drag) => expectMovedBy(view, panPose(view.camera, view.pivot, drag), drag));
});

test('a pinch to twice the span doubles every distance from the touched point', () => {
  checkAllViews(({ camera, pivot, size }, offset) => {
    const { x, y } = projectPosition(camera, camera.pose, pivot);
    const neighbor = unprojectPoint(camera, { x: x + offset.x, y: y + offset.y }, getDepth(camera.pose, pivot));
    expectMovedBy({ camera, pivot: neighbor }, zoomPose(camera.pose, pivot, 2, size), offset);
  });
});

test('focusing on a point does not change the picture', () => {
  checkAllViews(view => expectMovedBy(view, focusPose(view.camera, view.box.min), { x: 0, y: 0 }));
});

test('a framed box nearly fills the stage, and stays inside it', () => {
  checkAllViews(({ camera, box }) => {
    const corners = Array.from({ length: 8 }, (_corner, bits) =>
      new Vector3(bits & 1, (bits >> 1) & 1, bits >> 2).multiply(box.max),
    );
    const fractions = corners
      .map(corner => projectPosition(camera, camera.pose, corner))
      .flatMap(({ x, y }) => [(x - stage.x) / stage.width, (y - stage.y) / stage.height]);
    expect([Math.min(...fractions), Math.max(...fractions)]).toEqual([expect.closeTo(0.03), expect.closeTo(0.97)]);
  });
});
