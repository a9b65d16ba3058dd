import { Line3, Vector3, WebGLRenderTarget } from 'three';
import type { MeasurePoint } from '@/domain/review/measurement';
import {
  type Camera,
  createSquare,
  getDepth,
  getUnitsPerPoint,
  type Point,
  unprojectPoint,
} from '@/domain/viewer/camera';
import { type Scene, toDrawnPosition, toPackagePosition } from '@/domain/viewer/scene';
import type { PassRunner } from './PassRunner';
import { findCapPosition } from './PickPass';
import { SNAP_FEATURES } from './shaders/snap';
import {
  findSnapPixel,
  SNAP_CENTER_PIXEL,
  SNAP_PIXELS_PER_POINT,
  SNAP_SIDE_PIXELS,
  type SnapPixel,
} from './snapSearch';
import { setCameraUniforms } from './uniforms';

const SIDE_POINTS = SNAP_SIDE_PIXELS / SNAP_PIXELS_PER_POINT;
const POSITION_ATTACHMENTS = [1, 2, 3];
const DRAWS = [
  { group: 'surfaces', feature: SNAP_FEATURES.surface },
  { group: 'edges', feature: SNAP_FEATURES.edge },
  { group: 'edgeVertices', feature: SNAP_FEATURES.vertex },
] as const;

/** Finds the vertex, edge or surface point near a touch on the GPU, so that no geometry is kept in JavaScript. */
export class SnapPass {
  readonly target = new WebGLRenderTarget(SNAP_SIDE_PIXELS, SNAP_SIDE_PIXELS, { count: 4 });
  private readonly pixels = new Uint8Array(4 * SNAP_SIDE_PIXELS ** 2);

  constructor(private readonly passes: PassRunner) {}

  snapPoint(scene: Scene, camera: Camera, point: Point): MeasurePoint | null {
    const { passes, target } = this;
    setCameraUniforms(passes.uniforms, scene, camera, createSquare(point, SIDE_POINTS));
    passes.uniforms.targetSize.value.set(target.width, target.height);
    passes.clearTarget(target);
    for (const { group, feature } of DRAWS) {
      passes.uniforms.snapFeature.value = feature;
      passes.drawModel('snap', group);
    }
    passes.renderer.readRenderTargetPixels(target, 0, 0, target.width, target.height, this.pixels);

    const pixel = findSnapPixel(new Uint32Array(this.pixels.buffer));
    if (!pixel || pixel.componentIndex >= scene.tree.components.length) {
      return null;
    }
    const { componentIndex: ownerIndex, snap } = pixel;
    const position = this.readPosition(pixel);
    const uncertainty = (scene.manifest.precision ?? 0) / 2;
    if (!pixel.isOnCap) {
      return { position: position.toArray(), uncertainty, snap, ownerIndex };
    }

    const pixelCenter = {
      x: point.x + (pixel.column - SNAP_CENTER_PIXEL) / SNAP_PIXELS_PER_POINT,
      y: point.y - (pixel.row - SNAP_CENTER_PIXEL) / SNAP_PIXELS_PER_POINT,
    };
    const nearPosition = unprojectPoint(camera, pixelCenter, passes.uniforms.depthRange.value.x);
    const capPosition = findCapPosition(scene, new Line3(nearPosition, toDrawnPosition(scene, ownerIndex, position)));
    // A cap has no geometry, so its outline is known only to within a pixel.
    const pixelSize = getUnitsPerPoint(camera, getDepth(camera.pose, capPosition)) / SNAP_PIXELS_PER_POINT;
    return {
      position: toPackagePosition(scene, ownerIndex, capPosition).toArray(),
      uncertainty: uncertainty + pixelSize,
      snap,
      ownerIndex,
    };
  }

  private readPosition({ column, row }: SnapPixel): Vector3 {
    const bytes = new Uint8Array(Float32Array.BYTES_PER_ELEMENT);
    const coordinates = POSITION_ATTACHMENTS.map(attachment => {
      this.passes.renderer.readRenderTargetPixels(this.target, column, row, 1, 1, bytes, undefined, attachment);
      return new DataView(bytes.buffer).getFloat32(0, true);
    });
    return new Vector3(...coordinates);
  }
}
