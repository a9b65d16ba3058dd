import { MathUtils, Vector3 } from 'three';

import { type Camera, type CameraPose, getEye, getFocalLength } from '../viewer/camera';
import { getOffsetRange } from '../viewer/cutPlanes';
import { createFirstPersonPose } from '../viewer/firstPerson';
import type { ModelSpace } from '../viewer/modelSpace';
import { ORBIT_FOCAL_RATIO } from '../viewer/orbit';
import type { Scene } from '../viewer/scene';
import type { CutPlane, SessionState } from '../viewer/viewerState';
import { listHiddenRanges, resolveHiddenRanges } from '../viewer/visibility';
import type { ModelView } from './savedViews';

type AnimatedState = Pick<SessionState, 'explode' | 'cutPlanes'>;

/** Returns the length that the shorter side of the stage covers at a distance of 1. */
function getExtentPerDistance(camera: Camera): number {
  return Math.min(camera.stage.width, camera.stage.height) / getFocalLength(camera);
}

/** While walking or flying, the view's target is the eye. */
export function captureModelView(scene: Scene, camera: Camera): ModelView {
  const { explode, cutPlanes, mode, orthographic, xRay, floorElevation } = scene;
  const { pose } = camera;
  return {
    kind: 'model',
    explode,
    cutPlanes,
    mode,
    orthographic,
    xRay,
    floorElevation,
    upAxis: scene.space.upAxis,
    target: (mode === 'orbit' ? pose.target : getEye(pose)).toArray(),
    yaw: pose.yaw,
    pitch: pose.pitch,
    extent: pose.distance * getExtentPerDistance(camera),
    hiddenRanges: listHiddenRanges(scene.visibility.hiddenFlags),
  };
}

/** Returns the part of view that takes effect at once. */
export function getImmediateChanges(scene: Scene, view: ModelView): Partial<SessionState> {
  const { mode, orthographic, xRay, floorElevation } = view;
  return {
    mode,
    orthographic,
    xRay,
    floorElevation,
    upAxisOverride: view.upAxis === scene.space.upAxis ? scene.upAxisOverride : view.upAxis,
    hiddenComponentIds: resolveHiddenRanges(scene.tree, view.hiddenRanges),
    selectedIndex: null,
    editedPlaneIndex: 0,
  };
}

export function createViewPose(space: ModelSpace, camera: Camera, view: ModelView): CameraPose {
  const target = new Vector3(...view.target);
  const orientation = { yaw: view.yaw, pitch: view.pitch };
  if (view.mode !== 'orbit') {
    return createFirstPersonPose(space, target, orientation);
  }
  const pose = { ...orientation, target, distance: 1, focalRatio: ORBIT_FOCAL_RATIO };
  return { ...pose, distance: view.extent / getExtentPerDistance({ ...camera, pose }) };
}

/** A plane that start lacks sweeps in from the side that it removes. */
export function interpolateViewState(
  space: ModelSpace,
  start: AnimatedState,
  end: AnimatedState,
  fraction: number,
): AnimatedState {
  function getStartOffset({ normal, flipped }: CutPlane): number {
    const { min, max } = getOffsetRange(space, normal);
    const match = start.cutPlanes.find(plane => plane.flipped === flipped && plane.normal.join() === normal.join());
    return match?.offset ?? (flipped ? min : max);
  }
  return {
    explode: Math.round(MathUtils.lerp(start.explode, end.explode, fraction)),
    cutPlanes: end.cutPlanes.map(plane => ({
      ...plane,
      offset: MathUtils.lerp(getStartOffset(plane), plane.offset, fraction),
    })),
  };
}
