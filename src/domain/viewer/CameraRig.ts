import { type Box3, MathUtils, Vector3 } from 'three';

import {
  type Camera,
  type CameraPose,
  getEye,
  getFocalLength,
  interpolatePose,
  type Orientation,
  type Point,
  type Rectangle,
  type Size,
} from './camera';
import {
  advanceFirstPerson,
  createEntrancePose,
  createFirstPersonPose,
  createStandingPose,
  type FirstPersonSettings,
  type Joysticks,
} from './firstPerson';
import { focusPose, framePose, ORBIT_FOCAL_RATIO, orbitPose, panPose, STANDARD_VIEWS, zoomPose } from './orbit';
import { Transition } from './Transition';
import type { Standpoint } from './viewerState';

const MOVE_SECONDS = 0.5;
const REFIT_SECONDS = 0.25;
const INERTIA_TIME_CONSTANT_SECONDS = 0.25;
/** In points per second. A slower release is a stop, not a fling. */
const MIN_FLING_SPEED = 120;
const MIN_INERTIA_SPEED = 6;

export type DragKind = 'orbit' | 'pan';

export interface RigSettings extends FirstPersonSettings {
  orthographic: boolean;
  /** The visible, exploded model. Not empty. */
  boxes: Box3[];
}

/** Moves the camera over time: gestures, inertia, joysticks and animated changes of view. */
export class CameraRig {
  readonly camera: Camera;
  /** Replaces transitions with jumps, and turns inertia off. */
  reducedMotion = false;

  private joysticks: Joysticks = { move: { x: 0, y: 0 }, look: { x: 0, y: 0 } };
  private poseTransition: Transition<CameraPose> | null = null;
  private stageTransition: Transition<Rectangle> | null = null;
  private inertia: { kind: DragKind; velocity: Point } | null = null;
  private pivot = new Vector3();
  private fallSpeed = 0;
  /** True until the user pans or zooms. Meanwhile the whole model is kept on the stage. */
  private tracksModel = true;
  private hasAdvanced = false;

  /** onChange is called whenever advance has new work. */
  constructor(
    private settings: RigSettings,
    standpoint: Standpoint | null,
    private readonly onChange: () => void,
  ) {
    this.camera = {
      pose: { ...STANDARD_VIEWS.home, target: settings.space.center, distance: 1, focalRatio: ORBIT_FOCAL_RATIO },
      orthographic: settings.orthographic && this.isOrbiting,
      screen: { width: 1, height: 1 },
      stage: { x: 0, y: 0, width: 1, height: 1 },
    };
    this.camera.pose =
      standpoint && !this.isOrbiting
        ? createFirstPersonPose(settings.space, new Vector3(...standpoint.eye), standpoint)
        : this.createOverviewPose(STANDARD_VIEWS.home);
  }

  private get isOrbiting(): boolean {
    return this.settings.mode === 'orbit';
  }

  /** The camera as it will be when its transitions have finished. */
  get settledCamera(): Camera {
    const { pose, stage } = this.camera;
    return { ...this.camera, pose: this.poseTransition?.end ?? pose, stage: this.stageTransition?.end ?? stage };
  }

  getStandpoint(): Standpoint | null {
    const { pose } = this.settledCamera;
    return this.isOrbiting ? null : { eye: getEye(pose).toArray(), yaw: pose.yaw, pitch: pose.pitch };
  }

  setLayout(screen: Size, stage: Rectangle): void {
    const isResized = screen.width !== this.camera.screen.width || screen.height !== this.camera.screen.height;
    const seconds = isResized ? 0 : REFIT_SECONDS;
    this.camera.screen = screen;
    this.stageTransition = new Transition(this.camera.stage, stage, this.getDuration(seconds), interpolateRectangle);
    this.refitModel(seconds);
    this.onChange();
  }

  applySettings(settings: RigSettings): void {
    const previous = this.settings;
    this.settings = settings;
    this.camera.orthographic = settings.orthographic && this.isOrbiting;
    if (settings.space !== previous.space || this.isOrbiting !== (previous.mode === 'orbit')) {
      this.showOverview({ yaw: this.settledCamera.pose.yaw, pitch: STANDARD_VIEWS.home.pitch });
    } else if (settings.boxes !== previous.boxes || settings.orthographic !== previous.orthographic) {
      this.refitModel(REFIT_SECONDS);
    }
  }

  /** Moves to where the whole model is in view. */
  showOverview(orientation: Orientation = this.settledCamera.pose): void {
    this.tracksModel = true;
    this.moveTo(this.createOverviewPose(orientation), MOVE_SECONDS);
  }

  frameBoxes(boxes: Box3[]): void {
    if (this.isOrbiting) {
      this.tracksModel = false;
      this.moveTo(framePose(this.settledCamera, this.settledCamera.pose, boxes), MOVE_SECONDS);
    }
  }

  showPose(pose: CameraPose, seconds: number): void {
    this.tracksModel = false;
    this.moveTo(pose, seconds);
  }

  /** Moves to eye height above the walk floor at position. */
  standAt(position: Vector3): void {
    this.moveTo(createStandingPose(this.settings, position, this.settledCamera.pose.yaw), MOVE_SECONDS);
  }

  /** Stops the camera, and makes pivot the fixed point of the following drags and zooms. */
  setPivot(pivot: Vector3): void {
    if (this.isOrbiting) {
      this.pivot = pivot;
      this.inertia = null;
      this.poseTransition = null;
      this.camera.pose = focusPose(this.camera, pivot);
    }
  }

  applyDrag(kind: DragKind, drag: Point): void {
    const { camera } = this;
    if (!this.isOrbiting) {
      const focalLength = getFocalLength(camera);
      const orientation = {
        yaw: camera.pose.yaw + drag.x / focalLength,
        pitch: camera.pose.pitch + drag.y / focalLength,
      };
      camera.pose = createFirstPersonPose(this.settings.space, getEye(camera.pose), orientation);
    } else if (kind === 'orbit') {
      camera.pose = orbitPose(camera.pose, this.pivot, drag);
    } else {
      this.tracksModel = false;
      camera.pose = panPose(camera, this.pivot, drag);
    }
    this.onChange();
  }

  applyZoom(magnification: number): void {
    if (this.isOrbiting && magnification > 0) {
      this.tracksModel = false;
      this.camera.pose = zoomPose(this.camera.pose, this.pivot, magnification, this.settings.space.radius);
      this.onChange();
    }
  }

  /** Continues a released drag. velocity is in points per second. */
  startInertia(kind: DragKind, velocity: Point): void {
    if (!this.reducedMotion && Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED) {
      this.inertia = { kind, velocity };
      this.onChange();
    }
  }

  stopInertia(): void {
    this.inertia = null;
  }

  setJoystick(name: keyof Joysticks, deflection: Point): void {
    this.joysticks[name] = deflection;
    this.onChange();
  }

  /** Advances time by seconds, and returns whether the camera was in motion. */
  advance(seconds: number): boolean {
    const { camera, stageTransition, poseTransition, inertia } = this;
    this.hasAdvanced = true;
    if (stageTransition) {
      camera.stage = stageTransition.advance(seconds);
      this.stageTransition = stageTransition.isFinished ? null : stageTransition;
    }
    if (poseTransition) {
      camera.pose = poseTransition.advance(seconds);
      this.poseTransition = poseTransition.isFinished ? null : poseTransition;
      return true;
    }
    if (inertia) {
      this.advanceInertia(inertia.kind, inertia.velocity, seconds);
    }
    const isTravelling = !this.isOrbiting && this.advanceTravel(seconds);
    return isTravelling || stageTransition !== null || inertia !== null;
  }

  private advanceInertia(kind: DragKind, { x, y }: Point, seconds: number): void {
    const decay = Math.exp(-seconds / INERTIA_TIME_CONSTANT_SECONDS);
    const integral = INERTIA_TIME_CONSTANT_SECONDS * (1 - decay);
    this.applyDrag(kind, { x: x * integral, y: y * integral });
    const velocity = { x: x * decay, y: y * decay };
    this.inertia = Math.hypot(velocity.x, velocity.y) < MIN_INERTIA_SPEED ? null : { kind, velocity };
  }

  private advanceTravel(seconds: number): boolean {
    const { camera, fallSpeed, settings, joysticks } = this;
    const next = advanceFirstPerson({ pose: camera.pose, fallSpeed }, settings, joysticks, seconds);
    camera.pose = next.pose;
    this.fallSpeed = next.fallSpeed;
    const isDeflected = [joysticks.move, joysticks.look].some(({ x, y }) => x !== 0 || y !== 0);
    return isDeflected || fallSpeed > 0 || next.fallSpeed > 0;
  }

  private createOverviewPose(orientation: Orientation): CameraPose {
    return this.isOrbiting
      ? framePose(this.settledCamera, orientation, this.settings.boxes)
      : createEntrancePose(this.settings, orientation);
  }

  private refitModel(seconds: number): void {
    if (this.tracksModel && this.isOrbiting) {
      this.moveTo(this.createOverviewPose(this.settledCamera.pose), seconds);
    }
  }

  private moveTo(pose: CameraPose, seconds: number): void {
    this.inertia = null;
    this.fallSpeed = 0;
    this.poseTransition = new Transition(this.camera.pose, pose, this.getDuration(seconds), interpolatePose);
    this.onChange();
  }

  /** Nothing is animated before the first frame. */
  getDuration(seconds: number): number {
    return this.hasAdvanced && !this.reducedMotion ? seconds : 0;
  }
}

function interpolateRectangle(start: Rectangle, end: Rectangle, fraction: number): Rectangle {
  return {
    x: MathUtils.lerp(start.x, end.x, fraction),
    y: MathUtils.lerp(start.y, end.y, fraction),
    width: MathUtils.lerp(start.width, end.width, fraction),
    height: MathUtils.lerp(start.height, end.height, fraction),
  };
}
