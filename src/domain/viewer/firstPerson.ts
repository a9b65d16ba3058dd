import { MathUtils, Vector3 } from 'three';

import { type CameraPose, getBasis, getEye, type Orientation, type Point } from './camera';
import { type ModelSpace, projectBox } from './modelSpace';
import type { NavigationMode } from './viewerState';

const EYE_HEIGHT_METRES = 1.7;
const WALK_METRES_PER_SECOND = 1.4;
const GRAVITY_METRES_PER_SQUARE_SECOND = 9.81;
const FLY_RADII_PER_SECOND = 0.4;
const FLY_ENTRANCE_RADII = 2.6;
const MIN_WALKABLE_METRES = 2;
const STOREY_TOLERANCE_METRES = 0.5;
const TURN_RADIANS_PER_SECOND = MathUtils.degToRad(100);
const MAX_PITCH = MathUtils.degToRad(85);
const JOYSTICK_DEAD_ZONE = 0.12;
const FOCAL_RATIO = 0.46;
/** The target distance, from which the renderer derives the near plane. */
const TARGET_METRES = 5;

export interface FirstPersonSettings {
  space: ModelSpace;
  mode: NavigationMode;
  speed: number;
  floorElevation: number | null;
}

/** Knob deflections within the unit circle, with Y down. */
export interface Joysticks {
  move: Point;
  look: Point;
}

export interface FirstPersonState {
  pose: CameraPose;
  /** In world units per second. Positive while falling. */
  fallSpeed: number;
}

export function isTooSmallToWalk({ bounds, unitsPerMetre }: ModelSpace): boolean {
  return Math.max(...bounds.getSize(new Vector3()).toArray()) < MIN_WALKABLE_METRES * unitsPerMetre;
}

/** Returns the elevation of the walk floor, which is never below the model. */
export function getFloorElevation({
  space,
  floorElevation,
}: Pick<FirstPersonSettings, 'space' | 'floorElevation'>): number {
  return Math.max(space.bounds.min.z, floorElevation ?? -Infinity);
}

/** Returns the storey that the walk floor belongs to. A slab or a footing may lie a little below its storey. */
export function findStorey(settings: FirstPersonSettings): ModelSpace['storeys'][number] | undefined {
  const { storeys, unitsPerMetre } = settings.space;
  const maxElevation = getFloorElevation(settings) + STOREY_TOLERANCE_METRES * unitsPerMetre;
  return storeys.filter(storey => storey.elevation <= maxElevation).at(-1);
}

function getStandingElevation(settings: FirstPersonSettings): number {
  return getFloorElevation(settings) + EYE_HEIGHT_METRES * settings.space.unitsPerMetre;
}

export function createFirstPersonPose(space: ModelSpace, eye: Vector3, orientation: Orientation): CameraPose {
  const { yaw } = orientation;
  const pitch = MathUtils.clamp(orientation.pitch, -MAX_PITCH, MAX_PITCH);
  const distance = Math.min(TARGET_METRES * space.unitsPerMetre, space.radius);
  const target = eye.clone().addScaledVector(getBasis({ yaw, pitch }).forward, distance);
  return { target, yaw, pitch, distance, focalRatio: FOCAL_RATIO };
}

/** Returns a level pose at eye height above the floor, at the X and Y of position. */
export function createStandingPose(settings: FirstPersonSettings, position: Vector3, yaw: number): CameraPose {
  return createFirstPersonPose(settings.space, position.clone().setZ(getStandingElevation(settings)), {
    yaw,
    pitch: 0,
  });
}

/** Returns a pose outside the model that faces it with the heading of orientation. */
export function createEntrancePose(settings: FirstPersonSettings, orientation: Orientation): CameraPose {
  const { space, mode } = settings;
  if (mode === 'fly') {
    const eye = space.center.clone().addScaledVector(getBasis(orientation).forward, -FLY_ENTRANCE_RADII * space.radius);
    return createFirstPersonPose(space, eye, orientation);
  }
  const heading = getBasis({ yaw: orientation.yaw, pitch: 0 }).forward;
  const { min, max } = projectBox(space.bounds, heading);
  const clearance = MathUtils.clamp(space.radius, 2 * space.unitsPerMetre, 8 * space.unitsPerMetre);
  const setback = (max - min) / 2 + clearance;
  const eye = space.center.clone().addScaledVector(heading, -setback).setZ(getStandingElevation(settings));
  const pitch = Math.min(0, Math.atan2(space.bounds.max.z - eye.z, setback));
  return createFirstPersonPose(space, eye, { yaw: orientation.yaw, pitch });
}

/** Applies the dead zone and the squared response to a knob deflection. */
function shapeDeflection({ x, y }: Point): Point {
  const length = Math.hypot(x, y);
  if (length <= JOYSTICK_DEAD_ZONE) {
    return { x: 0, y: 0 };
  }
  const response = ((Math.min(length, 1) - JOYSTICK_DEAD_ZONE) / (1 - JOYSTICK_DEAD_ZONE)) ** 2;
  return { x: (x / length) * response, y: (y / length) * response };
}

export function advanceFirstPerson(
  state: FirstPersonState,
  settings: FirstPersonSettings,
  joysticks: Joysticks,
  seconds: number,
): FirstPersonState {
  const { space, mode, speed } = settings;
  const look = shapeDeflection(joysticks.look);
  const yaw = state.pose.yaw - look.x * TURN_RADIANS_PER_SECOND * seconds;
  const pitch = state.pose.pitch - look.y * TURN_RADIANS_PER_SECOND * seconds;

  const move = shapeDeflection(joysticks.move);
  const { right, forward } = getBasis({ yaw, pitch: mode === 'walk' ? 0 : pitch });
  const baseSpeed =
    mode === 'walk' ? WALK_METRES_PER_SECOND * space.unitsPerMetre : FLY_RADII_PER_SECOND * space.radius;
  const stepLength = baseSpeed * speed * seconds;
  const eye = getEye(state.pose)
    .addScaledVector(right, move.x * stepLength)
    .addScaledVector(forward, -move.y * stepLength);

  let fallSpeed = 0;
  if (mode === 'walk') {
    fallSpeed = state.fallSpeed + GRAVITY_METRES_PER_SQUARE_SECOND * space.unitsPerMetre * seconds;
    eye.z -= fallSpeed * seconds;
    if (eye.z <= getStandingElevation(settings)) {
      eye.z = getStandingElevation(settings);
      fallSpeed = 0;
    }
  }
  return { pose: createFirstPersonPose(space, eye, { yaw, pitch }), fallSpeed };
}
