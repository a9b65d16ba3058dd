import { Line3, MathUtils, Vector3, WebGLRenderTarget } from 'three';
import { type Camera, createSquare, type Point, unprojectPoint } from '@/domain/viewer/camera';
import { toClippingPlane } from '@/domain/viewer/cutPlanes';
import type { Scene } from '@/domain/viewer/scene';
import type { PassRunner } from './PassRunner';
import { setCameraUniforms } from './uniforms';

/** A touch finds the nearest surface within this many points, so that thin parts can be picked. */
const TOLERANCE_POINTS = 10;
const SIDE_POINTS = 2 * TOLERANCE_POINTS + 1;
/** Each point has two RGBA8 pixels: one for the component, one for the depth. */
const BYTES_PER_POINT = 8;
const MAX_DEPTH_VALUE = 0xffffff;

export interface PickResult {
  componentIndex: number;
  /** Where the surface is drawn, in world coordinates. It includes the component's explode displacement. */
  position: Vector3;
}

/** Finds the surface under a touch on the GPU. Its JavaScript cost does not depend on the number of triangles. */
export class PickPass {
  readonly target = new WebGLRenderTarget(2 * SIDE_POINTS, SIDE_POINTS);
  private readonly pixels = new Uint8Array(SIDE_POINTS * SIDE_POINTS * BYTES_PER_POINT);

  constructor(private readonly passes: PassRunner) {}

  pickSurface(scene: Scene, camera: Camera, point: Point): PickResult | null {
    const { passes, target } = this;
    setCameraUniforms(passes.uniforms, scene, camera, createSquare(point, SIDE_POINTS));
    passes.clearTarget(target);
    passes.drawModel('pick', 'surfaces');
    passes.renderer.readRenderTargetPixels(target, 0, 0, target.width, target.height, this.pixels);

    const hit = this.findNearestHit();
    if (!hit || hit.componentIndex >= scene.tree.components.length) {
      return null;
    }
    const { x: near, y: far } = passes.uniforms.depthRange.value;
    // The depth pixel is the right half of its point.
    const hitPoint = { x: point.x + hit.offset.x + 0.25, y: point.y + hit.offset.y };
    const position = unprojectPoint(camera, hitPoint, MathUtils.lerp(near, far, hit.depthFraction));
    const sightLine = new Line3(unprojectPoint(camera, hitPoint, near), position);
    return {
      componentIndex: hit.componentIndex,
      position: hit.isFrontFace ? position : findCapPosition(scene, sightLine),
    };
  }

  private findNearestHit() {
    let nearest = null;
    let nearestDistance = Infinity;
    for (let row = 0; row < SIDE_POINTS; row++) {
      for (let column = 0; column < SIDE_POINTS; column++) {
        const byteOffset = (row * SIDE_POINTS + column) * BYTES_PER_POINT;
        const offset = { x: column - TOLERANCE_POINTS, y: TOLERANCE_POINTS - row };
        const distance = Math.hypot(offset.x, offset.y);
        const componentIndex = this.readUint24(byteOffset) - 1;
        const depthFraction = this.readUint24(byteOffset + 4) / MAX_DEPTH_VALUE;
        if (distance < nearestDistance && componentIndex >= 0 && depthFraction > 0) {
          nearestDistance = distance;
          nearest = { offset, componentIndex, depthFraction, isFrontFace: this.pixels[byteOffset + 3] > 0 };
        }
      }
    }
    return nearest;
  }

  private readUint24(byteOffset: number): number {
    return this.pixels[byteOffset] | (this.pixels[byteOffset + 1] << 8) | (this.pixels[byteOffset + 2] << 16);
  }
}

/** A back face is seen through a cap: returns where sightLine enters the uncut region, or else its end. */
export function findCapPosition({ space, cutPlanes }: Scene, sightLine: Line3): Vector3 {
  const crossings = cutPlanes
    .map(cutPlane => toClippingPlane(space, cutPlane).intersectLine(sightLine, new Vector3()))
    .filter(crossing => crossing !== null)
    .sort((a, b) => a.distanceTo(sightLine.end) - b.distanceTo(sightLine.end));
  return crossings.at(0) ?? sightLine.end;
}
