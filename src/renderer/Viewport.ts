import type { Magnifier } from '@/domain/review/magnifier';
import type { MeasurePoint } from '@/domain/review/measurement';
import { type Camera, type Point, unprojectPoint } from '@/domain/viewer/camera';
import { CameraRig, type DragKind } from '@/domain/viewer/CameraRig';
import type { Scene } from '@/domain/viewer/scene';
import { type ModelRenderer, REST_SAMPLE_COUNT } from './ModelRenderer';
import type { PickResult } from './PickPass';
import type { CanvasColors } from './uniforms';

/** The picture is refined once nothing has changed for this long. */
const REST_DELAY_SECONDS = 0.12;
const NOMINAL_FRAME_SECONDS = 1 / 60;
/** Time advances by no more than this per frame, so that a stall does not teleport the camera. */
const MAX_FRAME_SECONDS = 0.25;

export interface ViewportOutput {
  renderer: ModelRenderer;
  /** Schedules a call of advanceFrame. */
  requestFrame: () => void;
  onFirstFrame?: () => void;
}

/** Advances by seconds, and returns whether it continues. */
export type SceneAnimation = (seconds: number) => boolean;

/** Decides when and what to draw. It outlives a GL context, so the camera survives the loss of one. */
export class Viewport {
  readonly rig: CameraRig;

  private output: ViewportOutput | null = null;
  private readonly cameraListeners = new Set<(camera: Camera) => void>();
  private sceneAnimation: SceneAnimation | null = null;
  private hasChanged = true;
  private isIdle = true;
  private isDragging = false;
  private secondsSinceChange = 0;
  private restSampleCount = 0;

  constructor(
    private scene: Scene,
    private colors: CanvasColors,
  ) {
    this.rig = new CameraRig(scene, scene.standpoint, () => this.invalidate());
  }

  get componentCount(): number {
    return this.scene.tree.components.length;
  }

  /** Draws and picks with output, until the returned function is called or another output is attached. */
  attachOutput(output: ViewportOutput): () => void {
    this.output = output;
    this.isIdle = true;
    output.renderer.magnifier = null;
    const unsubscribe = this.subscribeToCamera(() => {
      unsubscribe();
      output.onFirstFrame?.();
    });
    this.invalidate();
    return () => {
      unsubscribe();
      this.output = this.output === output ? null : this.output;
    };
  }

  setScene(scene: Scene): void {
    this.scene = scene;
    this.rig.applySettings(scene);
    this.invalidate();
  }

  setColors(colors: CanvasColors): void {
    this.colors = colors;
    this.invalidate();
  }

  /** Schedules a new picture. */
  invalidate(): void {
    this.hasChanged = true;
    this.output?.requestFrame();
  }

  /** Calls listener after each frame of motion, until the returned function is called. */
  subscribeToCamera(listener: (camera: Camera) => void): () => void {
    this.cameraListeners.add(listener);
    return () => void this.cameraListeners.delete(listener);
  }

  pickSurface(point: Point): PickResult | null {
    return this.output?.renderer.pickSurface(this.scene, this.rig.camera, point, this.isDragging) ?? null;
  }

  snapPoint(point: Point): MeasurePoint | null {
    return this.output?.renderer.snapPoint(this.scene, this.rig.camera, point) ?? null;
  }

  showMagnifier(magnifier: Magnifier | null): void {
    const renderer = this.output?.renderer;
    if (renderer && renderer.magnifier !== magnifier) {
      renderer.magnifier = magnifier;
      renderer.presentPicture(this.rig.camera.screen);
    }
  }

  /** Returns the current picture as a PNG data URI. */
  async capturePicture(): Promise<string> {
    if (!this.output) {
      throw new Error('viewport has no output to capture');
    }
    return this.output.renderer.capturePicture(this.rig.camera.screen);
  }

  /** Runs animation before each frame, in place of the previous one. */
  animateScene(animation: SceneAnimation): void {
    this.sceneAnimation = animation;
    this.invalidate();
  }

  /** Anchors a gesture on the surface at point. Off the model, an orbit turns about the middle of the stage. */
  beginDrag(kind: DragKind, point: Point): void {
    this.isDragging = true;
    if (this.scene.mode === 'orbit') {
      const { camera } = this.rig;
      const { target } = camera.pose;
      const fallback = kind === 'orbit' ? target : unprojectPoint(camera, point, camera.pose.distance);
      this.rig.setPivot(this.pickSurface(point)?.position ?? fallback);
    }
  }

  endDrag(kind: DragKind, velocity: Point): void {
    this.isDragging = false;
    this.rig.startInertia(kind, velocity);
    this.invalidate();
  }

  /** Draws a frame if one is due, and returns whether it must be called again. */
  advanceFrame(elapsedSeconds: number): boolean {
    if (!this.output) {
      return false;
    }
    const { renderer } = this.output;
    const { camera } = this.rig;
    const seconds = this.isIdle ? NOMINAL_FRAME_SECONDS : Math.min(elapsedSeconds, MAX_FRAME_SECONDS);
    if (!this.sceneAnimation?.(seconds)) {
      this.sceneAnimation = null;
    }
    if (this.rig.advance(seconds) || this.hasChanged) {
      this.hasChanged = false;
      this.secondsSinceChange = 0;
      this.restSampleCount = 0;
      renderer.renderFrame(this.scene, camera, this.colors, null);
      this.cameraListeners.forEach(listener => listener(camera));
    } else {
      this.secondsSinceChange += seconds;
      if (this.secondsSinceChange >= REST_DELAY_SECONDS && this.needsRestSample()) {
        renderer.renderFrame(this.scene, camera, this.colors, this.restSampleCount++);
      }
    }
    this.isIdle = this.secondsSinceChange > 0 && !this.needsRestSample();
    return !this.isIdle;
  }

  /** A finger that pauses is likely to move again, and must not wait for a full-detail frame. */
  private needsRestSample(): boolean {
    return !this.isDragging && this.restSampleCount < REST_SAMPLE_COUNT;
  }
}
