import { Color, LinearSRGBColorSpace, Matrix4, type Texture, Uniform, Vector2, Vector3, Vector4 } from 'three';
import {
  type Camera,
  createProjectionMatrix,
  createViewMatrix,
  getDepth,
  type Rectangle,
} from '@/domain/viewer/camera';
import { toClippingPlane } from '@/domain/viewer/cutPlanes';
import { getExplodeFactor } from '@/domain/viewer/explode';
import type { Scene } from '@/domain/viewer/scene';

/** Every colour has the form #RRGGBB. */
export interface CanvasColors {
  top: string;
  bottom: string;
  /** The selected part and the outline of the edited cut plane. */
  accent: string;
  edge: string;
  xRayEdge: string;
  caps: readonly [string, string, string, string];
}

/** The depth range covers this multiple of the exploded model's radius, which includes the outline of a cut plane. */
const DEPTH_RADIUS_FACTOR = 2;
/** The near plane is no closer than this fraction of the target distance, so that 24 bits of depth suffice. */
const MIN_NEAR_FRACTION = 0.02;
const EDGE_OPACITY = 0.85;
const X_RAY_EDGE_OPACITY = 0.4;

/** Returns the uniforms that all materials share. Colours are sRGB. */
export function createUniforms() {
  const createTextureUniform = () => new Uniform<Texture | null>(null);
  return {
    packageToWorld: new Uniform(new Matrix4()),
    worldToView: new Uniform(new Matrix4()),
    viewToClip: new Uniform(new Matrix4()),
    clipToView: new Uniform(new Matrix4()),
    /** The near and far distances. */
    depthRange: new Uniform(new Vector2()),
    /** In pixels. */
    targetSize: new Uniform(new Vector2(1, 1)),
    pixelsPerPoint: new Uniform(1),

    componentTable: createTextureUniform(),
    componentFlags: createTextureUniform(),
    assemblyCenter: new Uniform(new Vector3()),
    explodeFactor: new Uniform(0),
    selectionFilter: new Uniform(0),
    snapFeature: new Uniform(0),

    /** A point is removed where its distance from any plane is negative. */
    clippingPlanes: new Uniform([new Vector4(), new Vector4(), new Vector4()]),
    capPlaneIndex: new Uniform(0),
    capCounts: createTextureUniform(),
    planeToWorld: new Uniform(new Matrix4()),
    hatchSpacing: new Uniform(1),

    sceneColor: createTextureUniform(),
    sceneDepth: createTextureUniform(),
    accumulatedColor: createTextureUniform(),
    silhouetteStrength: new Uniform(0),
    occlusionStrength: new Uniform(0),
    noiseSeed: new Uniform(0),
    /** The centre and radius in pixels. A radius of 0 hides the magnifier. */
    magnifierCircle: new Uniform(new Vector3()),
    magnifierSource: new Uniform(new Vector2()),

    canvasTopColor: new Uniform(new Color()),
    canvasBottomColor: new Uniform(new Color()),
    accentColor: new Uniform(new Color()),
    edgeColor: new Uniform(new Vector4()),
    capColors: new Uniform<Color[]>([]),
  };
}

export type Uniforms = ReturnType<typeof createUniforms>;

export function setSceneUniforms(uniforms: Uniforms, { space, explode, cutPlanes }: Scene): void {
  uniforms.packageToWorld.value = space.rotation;
  uniforms.assemblyCenter.value = space.center;
  uniforms.explodeFactor.value = getExplodeFactor(explode);
  uniforms.clippingPlanes.value.forEach((coefficients, index) => {
    if (index < cutPlanes.length) {
      const { normal, constant } = toClippingPlane(space, cutPlanes[index]);
      coefficients.set(normal.x, normal.y, normal.z, constant);
    } else {
      coefficients.set(0, 0, 0, 1);
    }
  });
}

/** Sets up the projection of region, a rectangle of the screen, with a depth range fitted to the model. */
export function setCameraUniforms(
  uniforms: Uniforms,
  { space, explode }: Scene,
  camera: Camera,
  region: Rectangle,
): void {
  const radius = space.radius * (DEPTH_RADIUS_FACTOR + getExplodeFactor(explode));
  const centerDepth = getDepth(camera.pose, space.center);
  const minNear = camera.orthographic ? -Infinity : camera.pose.distance * MIN_NEAR_FRACTION;
  const near = Math.max(centerDepth - radius, minNear);
  const far = Math.max(centerDepth, near) + radius;
  uniforms.depthRange.value.set(near, far);
  uniforms.worldToView.value = createViewMatrix(camera.pose);
  uniforms.viewToClip.value = createProjectionMatrix(camera, region, near, far);
  uniforms.clipToView.value.copy(uniforms.viewToClip.value).invert();
}

export function setColorUniforms(uniforms: Uniforms, colors: CanvasColors, xRay: boolean): void {
  uniforms.canvasTopColor.value = parseColor(colors.top);
  uniforms.canvasBottomColor.value = parseColor(colors.bottom);
  uniforms.accentColor.value = parseColor(colors.accent);
  uniforms.capColors.value = colors.caps.map(parseColor);
  const { r, g, b } = parseColor(xRay ? colors.xRayEdge : colors.edge);
  uniforms.edgeColor.value.set(r, g, b, xRay ? X_RAY_EDGE_OPACITY : EDGE_OPACITY);
}

/** Naming three's working colour space keeps the sRGB values unconverted. */
function parseColor(color: string): Color {
  return new Color().setHex(parseInt(color.slice(1), 16), LinearSRGBColorSpace);
}
