import { Matrix4, NearestFilter, Vector3, WebGLRenderTarget } from 'three';
import { type Camera, getBasis, getEye, getUnitsPerPoint } from '@/domain/viewer/camera';
import { toClippingPlane } from '@/domain/viewer/cutPlanes';
import { getExplodeFactor } from '@/domain/viewer/explode';
import { projectBox } from '@/domain/viewer/modelSpace';
import type { Scene } from '@/domain/viewer/scene';
import type { CutPlane } from '@/domain/viewer/viewerState';
import type { PassRunner } from './PassRunner';

const HATCH_SPACING_POINTS = 8;
/** A plane's rectangle extends this fraction of the model's radius beyond the model. */
const PLANE_MARGIN = 0.05;

/** Draws the caps and the outline of the cut planes. */
export class CutPass {
  readonly countTarget = new WebGLRenderTarget(1, 1, { depthBuffer: false, minFilter: NearestFilter });

  constructor(private readonly passes: PassRunner) {
    passes.uniforms.capCounts.value = this.countTarget.texture;
  }

  /** Draws the caps that face camera into sceneTarget, which is bound afterwards. */
  drawCaps(scene: Scene, camera: Camera, sceneTarget: WebGLRenderTarget): void {
    const { passes } = this;
    // Powers of two keep the lines fixed to the model while the camera zooms.
    const spacing = HATCH_SPACING_POINTS * getUnitsPerPoint(camera, camera.pose.distance);
    passes.uniforms.hatchSpacing.value = 2 ** Math.round(Math.log2(spacing));

    scene.cutPlanes.forEach((cutPlane, index) => {
      const plane = toClippingPlane(scene.space, cutPlane);
      const facesCamera = camera.orthographic
        ? plane.normal.dot(getBasis(camera.pose).forward) > 0
        : plane.distanceToPoint(getEye(camera.pose)) < 0;
      if (facesCamera) {
        passes.uniforms.capPlaneIndex.value = index;
        passes.uniforms.planeToWorld.value = createPlaneMatrix(scene, cutPlane, 1 + getExplodeFactor(scene.explode));
        passes.clearTarget(this.countTarget);
        passes.drawModel('capCount', 'closed');
        passes.renderer.setRenderTarget(sceneTarget);
        passes.drawQuad('cap');
      }
    });
  }

  drawOutline(scene: Scene): void {
    const cutPlane = scene.cutPlanes.at(scene.editedPlaneIndex);
    if (cutPlane && scene.activeTool === 'cut') {
      this.passes.uniforms.planeToWorld.value = createPlaneMatrix(scene, cutPlane, 1);
      this.passes.drawQuad('planeOutline');
    }
  }
}

/** Maps the square from -1 to 1 onto the rectangle of cutPlane that covers the model's bounds times boundsScale. */
function createPlaneMatrix({ space }: Scene, cutPlane: CutPlane, boundsScale: number): Matrix4 {
  const plane = toClippingPlane(space, cutPlane);
  const { normal } = plane;
  const reference = Math.abs(normal.z) > 0.999 ? new Vector3(0, 1, 0) : new Vector3(0, 0, 1);
  const horizontal = reference.cross(normal).normalize();
  const [xAxis, yAxis] = [horizontal, normal.clone().cross(horizontal)].map(axis => {
    const { min, max } = projectBox(space.bounds, axis);
    return axis.multiplyScalar(((max - min) / 2) * boundsScale + PLANE_MARGIN * space.radius);
  });
  return new Matrix4().makeBasis(xAxis, yAxis, normal).setPosition(plane.projectPoint(space.center, new Vector3()));
}
