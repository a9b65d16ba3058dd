import { Vector3 } from 'three';
import { subtractPoints } from '@/domain/review/measurement';
import { projectPosition } from '@/domain/viewer/camera';
import { type Scene, toDrawnPosition } from '@/domain/viewer/scene';
import type { Viewport } from '@/renderer/Viewport';
import type { MeasureTarget } from './MeasureSession';

/** Values come from the assembled model, while each point is drawn on its exploded part. */
export function createModelMeasureTarget(viewport: Viewport, getScene: () => Scene): MeasureTarget {
  return {
    snapPoint: point => viewport.snapPoint(point),
    projectPoint({ position, ownerIndex }) {
      const scene = getScene();
      return scene.visibility.hiddenFlags[ownerIndex]
        ? null
        : projectPosition(viewport.rig.camera, toDrawnPosition(scene, ownerIndex, new Vector3(...position)));
    },
    calculateOffset(start, end) {
      const { rotation, unitsPerMetre } = getScene().space;
      return {
        deltas: subtractPoints(end, start).applyMatrix4(rotation).toArray(),
        uncertainty: start.uncertainty + end.uncertainty,
        metresPerUnit: 1 / unitsPerMetre,
      };
    },
    getStage: () => viewport.rig.camera.stage,
    subscribeToView: listener => viewport.subscribeToCamera(listener),
  };
}
