import { type Box3, MathUtils, Vector3 } from 'three';

import {
  type Camera,
  type CameraPose,
  createRotationMatrix,
  getBasis,
  getDepth,
  getEye,
  getFocalLength,
  getUnitsPerPoint,
  type Orientation,
  type Point,
} from './camera';
import { projectBoxMax } from './modelSpace';

export const ORBIT_FOCAL_RATIO = 1.05;
const RADIANS_PER_POINT = MathUtils.degToRad(0.42);
const RIGHT_ANGLE = Math.PI / 2;
/** The fraction of the stage that framed boxes fill. */
const FILL_FRACTION = 0.94;
/** The limits of the camera's distance, as multiples of the model's radius. */
const MIN_DISTANCE_RATIO = 1e-4;
const MAX_DISTANCE_RATIO = 100;

export const STANDARD_VIEWS = {
  home: { yaw: MathUtils.degToRad(128), pitch: MathUtils.degToRad(-27) },
  front: { yaw: RIGHT_ANGLE, pitch: 0 },
  back: { yaw: -RIGHT_ANGLE, pitch: 0 },
  left: { yaw: 0, pitch: 0 },
  right: { yaw: Math.PI, pitch: 0 },
  top: { yaw: RIGHT_ANGLE, pitch: -RIGHT_ANGLE },
  bottom: { yaw: RIGHT_ANGLE, pitch: RIGHT_ANGLE },
} satisfies Record<string, Orientation>;

export type StandardView = keyof typeof STANDARD_VIEWS;

/** Turns the camera about pivot, which keeps its position on the screen. */
export function orbitPose(pose: CameraPose, pivot: Vector3, drag: Point): CameraPose {
  const yaw = pose.yaw - drag.x * RADIANS_PER_POINT;
  const pitch = MathUtils.clamp(pose.pitch - drag.y * RADIANS_PER_POINT, -RIGHT_ANGLE, RIGHT_ANGLE);
  const rotation = createRotationMatrix({ yaw, pitch }).multiply(createRotationMatrix(pose).transpose());
  return { ...pose, yaw, pitch, target: pose.target.clone().sub(pivot).applyMatrix4(rotation).add(pivot) };
}

/** Moves the camera so that pivot follows drag on the screen. */
export function panPose(camera: Camera, pivot: Vector3, drag: Point): CameraPose {
  const { pose } = camera;
  const { right, up } = getBasis(pose);
  const scale = getUnitsPerPoint(camera, getDepth(pose, pivot));
  const displacement = right.multiplyScalar(-drag.x * scale).addScaledVector(up, drag.y * scale);
  return { ...pose, target: displacement.add(pose.target) };
}

/** Magnifies the surroundings of pivot, which keeps its position on the screen. */
export function zoomPose(pose: CameraPose, pivot: Vector3, magnification: number, modelRadius: number): CameraPose {
  const distance = MathUtils.clamp(
    pose.distance / magnification,
    Math.min(pose.distance, modelRadius * MIN_DISTANCE_RATIO),
    Math.max(pose.distance, modelRadius * MAX_DISTANCE_RATIO),
  );
  return { ...pose, distance, target: pivot.clone().lerp(pose.target, distance / pose.distance) };
}

/** Moves the target along the view direction to the depth of pivot. The picture does not change. */
export function focusPose({ pose, orthographic }: Camera, pivot: Vector3): CameraPose {
  const depth = getDepth(pose, pivot);
  const target = getEye(pose).addScaledVector(getBasis(pose).forward, depth);
  return { ...pose, target, distance: orthographic ? pose.distance : depth };
}

/** Returns the pose with the given orientation at which boxes fill the stage. boxes is not empty. */
export function framePose(camera: Camera, { yaw, pitch }: Orientation, boxes: Box3[]): CameraPose {
  const pose = { ...camera.pose, yaw, pitch, focalRatio: ORBIT_FOCAL_RATIO };
  const { right, up, forward } = getBasis(pose);
  const focalLength = getFocalLength({ ...camera, pose });
  const projectMax = (direction: Vector3) => Math.max(...boxes.map(box => projectBoxMax(box, direction)));
  const centerDepth = (projectMax(forward) - projectMax(forward.clone().negate())) / 2;

  // Two opposite side planes of the frustum are pushed against the boxes. The eye lies on their intersection.
  const fitAxis = (axis: Vector3, stageLength: number) => {
    const tangent = (FILL_FRACTION * stageLength) / 2 / focalLength;
    const tilt = forward.clone().multiplyScalar(camera.orthographic ? 0 : -tangent);
    const positive = projectMax(tilt.clone().add(axis));
    const negative = projectMax(tilt.sub(axis));
    const distance = (positive + negative) / (2 * tangent) + (camera.orthographic ? 0 : centerDepth);
    return { coordinate: (positive - negative) / 2, distance };
  };
  const horizontal = fitAxis(right, camera.stage.width);
  const vertical = fitAxis(up, camera.stage.height);
  const target = new Vector3()
    .addScaledVector(right, horizontal.coordinate)
    .addScaledVector(up, vertical.coordinate)
    .addScaledVector(forward, centerDepth);
  return { ...pose, target, distance: Math.max(horizontal.distance, vertical.distance) || pose.distance };
}
