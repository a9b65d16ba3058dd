import { MathUtils, Matrix4, Vector3 } from 'three';

/** Screen positions and sizes are in points, with Y down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Angles in radians. There is no roll, so the horizon is always level. */
export interface Orientation {
  /** The heading of the view direction, counter-clockwise from +X. */
  yaw: number;
  /** The elevation of the view direction. Negative looks down. */
  pitch: number;
}

export interface CameraPose extends Orientation {
  target: Vector3;
  /** From the eye to target. Both projections have the same scale at this depth. */
  distance: number;
  /** The focal length divided by the screen's diagonal. */
  focalRatio: number;
}

export interface Camera {
  pose: CameraPose;
  orthographic: boolean;
  screen: Size;
  /** The part of the screen that no panel covers. The target appears at its centre. */
  stage: Rectangle;
}

export function getBasis({ yaw, pitch }: Orientation): { right: Vector3; up: Vector3; forward: Vector3 } {
  const forward = new Vector3(Math.cos(pitch) * Math.cos(yaw), Math.cos(pitch) * Math.sin(yaw), Math.sin(pitch));
  const right = new Vector3(Math.sin(yaw), -Math.cos(yaw), 0);
  return { right, up: right.clone().cross(forward), forward };
}

export function getEye(pose: CameraPose): Vector3 {
  return pose.target.clone().addScaledVector(getBasis(pose).forward, -pose.distance);
}

/** Returns the distance of position from the eye, along the view direction. */
export function getDepth(pose: CameraPose, position: Vector3): number {
  return pose.distance + position.clone().sub(pose.target).dot(getBasis(pose).forward);
}

/** Returns the focal length in points. */
export function getFocalLength({ pose, screen }: Camera): number {
  return pose.focalRatio * Math.hypot(screen.width, screen.height);
}

/** Returns the world length that one screen point covers at depth. */
export function getUnitsPerPoint(camera: Camera, depth: number): number {
  return (camera.orthographic ? camera.pose.distance : depth) / getFocalLength(camera);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createSquare(center: Point, side: number): Rectangle {
  return { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
}

/** Returns the world position at depth that appears at point. */
export function unprojectPoint(camera: Camera, point: Point, depth: number): Vector3 {
  const { right, up, forward } = getBasis(camera.pose);
  const center = getCenter(camera.stage);
  const scale = getUnitsPerPoint(camera, depth);
  return getEye(camera.pose)
    .addScaledVector(forward, depth)
    .addScaledVector(right, (point.x - center.x) * scale)
    .addScaledVector(up, (center.y - point.y) * scale);
}

/** Returns where a world position appears, or null if it is behind the eye. */
export function projectPosition(camera: Camera, position: Vector3): Point | null {
  const { right, up } = getBasis(camera.pose);
  const center = getCenter(camera.stage);
  const scale = getUnitsPerPoint(camera, getDepth(camera.pose, position));
  const offset = position.clone().sub(camera.pose.target);
  return scale > 0 ? { x: center.x + offset.dot(right) / scale, y: center.y - offset.dot(up) / scale } : null;
}

/** Returns the rotation from view space, where the camera looks along -Z, to world space. */
export function createRotationMatrix(orientation: Orientation): Matrix4 {
  const { right, up, forward } = getBasis(orientation);
  return new Matrix4().makeBasis(right, up, forward.negate());
}

export function createViewMatrix(pose: CameraPose): Matrix4 {
  return createRotationMatrix(pose).setPosition(getEye(pose)).invert();
}

/** Returns the projection that fills the render target with region of the screen. */
export function createProjectionMatrix(camera: Camera, region: Rectangle, near: number, far: number): Matrix4 {
  const center = getCenter(camera.stage);
  const scale = getUnitsPerPoint(camera, near);
  const left = (region.x - center.x) * scale;
  const right = left + region.width * scale;
  const top = (center.y - region.y) * scale;
  const bottom = top - region.height * scale;
  return camera.orthographic
    ? new Matrix4().makeOrthographic(left, right, top, bottom, near, far)
    : new Matrix4().makePerspective(left, right, top, bottom, near, far);
}

export function interpolatePose(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const shortestTurn = MathUtils.euclideanModulo(end.yaw - start.yaw + Math.PI, 2 * Math.PI) - Math.PI;
  return {
    target: start.target.clone().lerp(end.target, fraction),
    yaw: start.yaw + shortestTurn * fraction,
    pitch: MathUtils.lerp(start.pitch, end.pitch, fraction),
    distance: MathUtils.lerp(start.distance, end.distance, fraction),
    focalRatio: MathUtils.lerp(start.focalRatio, end.focalRatio, fraction),
  };
}
