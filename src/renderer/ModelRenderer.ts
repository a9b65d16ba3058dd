import { DepthTexture, NearestFilter, type WebGLRenderer, WebGLRenderTarget } from 'three';
import { type Magnifier, MAGNIFIER_RADIUS } from '@/domain/review/magnifier';
import type { MeasurePoint } from '@/domain/review/measurement';
import type { Camera, Point, Size } from '@/domain/viewer/camera';
import type { Scene } from '@/domain/viewer/scene';
import { CutPass } from './CutPass';
import type { GlSurfaceHandle } from './glContext';
import type { GpuModel } from './GpuModel';
import { PassRunner } from './PassRunner';
import { PickPass, type PickResult } from './PickPass';
import { SnapPass } from './SnapPass';
import { type CanvasColors, setCameraUniforms, setColorUniforms } from './uniforms';

/** Subpixel offsets in sixteenths of a pixel: the standard pattern of 8x multisampling. */
// prettier-ignore
const SAMPLE_OFFSETS = [[1, -3], [-1, 3], [5, 1], [-3, -5], [-5, 5], [-7, -1], [3, 7], [7, -7]];
export const REST_SAMPLE_COUNT = SAMPLE_OFFSETS.length;

/** Denser screens get an upscaled picture: it takes under half the pixels, and keeps one-pixel edges visible. */
const MAX_PIXELS_PER_POINT = 2;
const SILHOUETTE_STRENGTH = 0.7;
const OCCLUSION_STRENGTH = 0.85;

/** Draws frames of one model into one GL context. */
export class ModelRenderer {
  /** Shown in each presented frame. */
  magnifier: Magnifier | null = null;

  private readonly passes: PassRunner;
  private readonly cutPass: CutPass;
  private readonly pickPass: PickPass;
  private readonly snapPass: SnapPass;
  /** Android's default framebuffer has only 16 bits of depth. This target has 24. */
  private readonly sceneTarget = new WebGLRenderTarget(1, 1, {
    depthTexture: new DepthTexture(1, 1),
    minFilter: NearestFilter,
  });
  private readonly accumulationTarget = new WebGLRenderTarget(1, 1, { depthBuffer: false });

  constructor(
    private readonly renderer: WebGLRenderer,
    private readonly surface: GlSurfaceHandle,
    model: GpuModel,
  ) {
    this.passes = new PassRunner(renderer, model);
    this.cutPass = new CutPass(this.passes);
    this.pickPass = new PickPass(this.passes);
    this.snapPass = new SnapPass(this.passes);
    const { uniforms } = this.passes;
    uniforms.sceneColor.value = this.sceneTarget.texture;
    uniforms.sceneDepth.value = this.sceneTarget.depthTexture;
    uniforms.accumulatedColor.value = this.accumulationTarget.texture;
  }

  /**
   * Draws and presents a frame. restSampleIndex is null during motion. At rest it counts up to REST_SAMPLE_COUNT, and
   * each frame is averaged with those before it.
   */
  renderFrame(scene: Scene, camera: Camera, colors: CanvasColors, restSampleIndex: number | null): void {
    const { passes } = this;
    // Presenting only queues a frame. Waiting for the previous one keeps the picture from lagging behind the fingers.
    this.surface.flushCommands();
    const pixelsPerPoint = this.resizeTargets(camera.screen);
    const [x, y] = SAMPLE_OFFSETS[restSampleIndex ?? 0].map(offset => offset / 16 / pixelsPerPoint);
    passes.setScene(scene, restSampleIndex === null);
    setCameraUniforms(passes.uniforms, scene, camera, { x, y, ...camera.screen });
    setColorUniforms(passes.uniforms, colors, scene.xRay);

    this.drawScene(scene, camera);
    this.accumulateSample(scene, restSampleIndex ?? 0);
    this.presentPicture(camera.screen);
  }

  /** Presents the picture of the last frame, without drawing the model again. */
  presentPicture(screen: Size): void {
    this.drawPicture(screen);
    this.surface.presentFrame();
  }

  /** Returns the picture of the last frame as a PNG data URI. */
  capturePicture(screen: Size): Promise<string> {
    // Android discards the content of the default framebuffer when it presents it.
    this.drawPicture(screen);
    return this.surface.captureFrame();
  }

  /** isMoving selects the level of detail, as in a frame. */
  pickSurface(scene: Scene, camera: Camera, point: Point, isMoving: boolean): PickResult | null {
    this.passes.setScene(scene, isMoving);
    return this.pickPass.pickSurface(scene, camera, point);
  }

  /** Always uses the finest level that is loaded. */
  snapPoint(scene: Scene, camera: Camera, point: Point): MeasurePoint | null {
    this.passes.setScene(scene, false);
    return this.snapPass.snapPoint(scene, camera, point);
  }

  dispose(): void {
    this.passes.dispose();
    [...this.listScreenTargets(), this.pickPass.target, this.snapPass.target].forEach(target => target.dispose());
  }

  private listScreenTargets(): WebGLRenderTarget[] {
    return [this.sceneTarget, this.accumulationTarget, this.cutPass.countTarget];
  }

  /** Returns the targets' pixels per point. */
  private resizeTargets(screen: Size): number {
    const pixelsPerPoint = Math.min(this.renderer.getPixelRatio(), MAX_PIXELS_PER_POINT);
    const width = Math.ceil(screen.width * pixelsPerPoint);
    const height = Math.ceil(screen.height * pixelsPerPoint);
    this.listScreenTargets().forEach(target => target.setSize(width, height));
    this.passes.uniforms.targetSize.value.set(width, height);
    this.passes.uniforms.pixelsPerPoint.value = pixelsPerPoint;
    return pixelsPerPoint;
  }

  private drawScene(scene: Scene, camera: Camera): void {
    const { passes } = this;
    const hasSelection = scene.selectedIndex !== null;
    passes.clearTarget(this.sceneTarget);
    this.cutPass.drawCaps(scene, camera, this.sceneTarget);
    if (!scene.xRay) {
      passes.drawModel('opaque', 'opaque');
    } else if (hasSelection) {
      passes.drawModel('opaque', 'surfaces', 'selected');
    }
    if (scene.edges) {
      passes.drawModel('edge', 'edges');
    }
    if (scene.xRay) {
      passes.drawModel('ghost', 'surfaces', 'unselected');
    } else {
      passes.drawModel('transparent', 'transparent');
    }
    if (hasSelection && !scene.xRay) {
      passes.drawModel('occludedSelection', 'surfaces', 'selected');
    }
    this.cutPass.drawOutline(scene);
  }

  private drawPicture(screen: Size): void {
    const pixelsPerPoint = this.resizeTargets(screen);
    const { magnifierCircle, magnifierSource } = this.passes.uniforms;
    if (this.magnifier) {
      const { center, source } = this.magnifier;
      magnifierCircle.value.set(center.x, screen.height - center.y, MAGNIFIER_RADIUS).multiplyScalar(pixelsPerPoint);
      magnifierSource.value.set(source.x, screen.height - source.y).multiplyScalar(pixelsPerPoint);
    } else {
      magnifierCircle.value.setZ(0);
    }
    this.renderer.setRenderTarget(null);
    this.passes.drawQuad('present');
  }

  private accumulateSample(scene: Scene, sampleIndex: number): void {
    const { uniforms, quadMaterials } = this.passes;
    uniforms.silhouetteStrength.value = scene.edges ? SILHOUETTE_STRENGTH : 0;
    // Occlusion grows from 0 to twice its strength, so that it fades in as the average converges.
    uniforms.occlusionStrength.value = (2 * OCCLUSION_STRENGTH * sampleIndex) / (REST_SAMPLE_COUNT - 1);
    uniforms.noiseSeed.value = (3 * sampleIndex) / (REST_SAMPLE_COUNT - 1);
    quadMaterials.depthEffects.blendAlpha = 1 / (sampleIndex + 1);
    this.renderer.setRenderTarget(this.accumulationTarget);
    this.passes.drawQuad('depthEffects');
  }
}
