import { MathUtils, Vector2, Vector3 } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Manifest, UpAxis } from '@/domain/manifest';
import { createViewPose, getImmediateChanges, interpolateViewState } from '@/domain/review/modelView';
import type { ModelView } from '@/domain/review/savedViews';
import { getBasis, getEye, type Point } from '@/domain/viewer/camera';
import { addCutPlane, createCutPlane, type CutAxis } from '@/domain/viewer/cutPlanes';
import { isTooSmallToWalk } from '@/domain/viewer/firstPerson';
import { STANDARD_VIEWS, type StandardView } from '@/domain/viewer/orbit';
import { createScene, getComponentBoxes, type Scene, updateScene } from '@/domain/viewer/scene';
import { findStoreyArea } from '@/domain/viewer/storeyArea';
import { Transition } from '@/domain/viewer/Transition';
import {
  createSessionState,
  type CutPlane,
  type NavigationMode,
  type SessionState,
  type ViewerState,
  type ViewerTool,
} from '@/domain/viewer/viewerState';
import { isolateSubtree, setSubtreeHidden } from '@/domain/viewer/visibility';
import type { CanvasColors } from '@/renderer/uniforms';
import { Viewport } from '@/renderer/Viewport';
import { MeasureSession } from './MeasureSession';
import { createModelMeasureTarget } from './modelMeasureTarget';

const SAVED_VIEW_MOVE_SECONDS = 1;

/** One open 3D model: its state, its viewport, and the commands that the viewer's controls call. */
export class ViewerSession {
  readonly store: StoreApi<Scene>;
  readonly viewport: Viewport;
  readonly measureSession: MeasureSession;

  constructor(manifest: Manifest, state: ViewerState, colors: CanvasColors) {
    this.store = createStore(() => createScene(manifest, createSessionState(state)));
    this.viewport = new Viewport(this.scene, colors);
    this.store.subscribe(scene => this.viewport.setScene(scene));
    this.measureSession = new MeasureSession(createModelMeasureTarget(this.viewport, this.store.getState));
    this.measureSession.store.subscribe(({ cursor }) => this.viewport.showMagnifier(cursor?.magnifier ?? null));
  }

  get scene(): Scene {
    return this.store.getState();
  }

  private get viewDirection(): Vector3 {
    return getBasis(this.viewport.rig.settledCamera.pose).forward;
  }

  getViewerState(): ViewerState {
    return { ...this.scene, standpoint: this.viewport.rig.getStandpoint() };
  }

  updateState(changes: Partial<SessionState>): void {
    this.store.setState(updateScene(this.scene, changes), true);
  }

  /** Opens tool, or closes it if it is open. Closing Walk/Fly returns to orbiting. */
  toggleTool(tool: ViewerTool): void {
    const { activeTool, mode, cutPlanes } = this.scene;
    if (tool === activeTool) {
      this.updateState({ activeTool: null, mode: tool === 'walk' ? 'orbit' : mode });
      return;
    }
    this.updateState({ activeTool: tool, mode: tool === 'walk' && mode === 'orbit' ? 'walk' : mode });
    if (tool === 'cut' && cutPlanes.length === 0) {
      this.addCutPlane();
    }
  }

  setMode(mode: NavigationMode): void {
    this.updateState({ mode });
    // Eye height is far from a small model, so each mode starts from its own overview.
    if (isTooSmallToWalk(this.scene.space)) {
      this.viewport.rig.showOverview({ ...STANDARD_VIEWS.home, yaw: this.viewport.rig.settledCamera.pose.yaw });
    }
  }

  showStandardView(view: StandardView): void {
    const { activeTool } = this.scene;
    this.updateState({ mode: 'orbit', activeTool: activeTool === 'walk' ? null : activeTool });
    this.viewport.rig.showOverview(STANDARD_VIEWS[view]);
  }

  /** Moves the camera, the explode distance and the cut planes to view together. */
  showSavedView(view: ModelView): void {
    const { rig } = this.viewport;
    this.updateState(getImmediateChanges(this.scene, view));
    const start = this.scene;
    rig.showPose(createViewPose(start.space, rig.settledCamera, view), SAVED_VIEW_MOVE_SECONDS);
    const progress = new Transition(0, 1, rig.getDuration(SAVED_VIEW_MOVE_SECONDS), MathUtils.lerp);
    this.viewport.animateScene(seconds => {
      this.updateState(interpolateViewState(start.space, start, view, progress.advance(seconds)));
      return !progress.isFinished;
    });
  }

  /** Selects the part at point, or clears the selection where there is none. Returns whether there is one. */
  selectAt(point: Point): boolean {
    const hit = this.viewport.pickSurface(point);
    this.updateState({ selectedIndex: hit?.componentIndex ?? null });
    return hit !== null;
  }

  /** Frames the part at point, or the whole model where there is none. */
  frameAt(point: Point): void {
    if (this.scene.mode !== 'orbit') {
      return;
    }
    const hit = this.viewport.pickSurface(point);
    if (hit) {
      this.viewport.rig.frameBoxes(getComponentBoxes(this.scene, hit.componentIndex));
    } else {
      this.viewport.rig.showOverview();
    }
  }

  setComponentHidden(componentIndex: number, hidden: boolean): void {
    const { tree, hiddenComponentIds } = this.scene;
    this.updateState({ hiddenComponentIds: setSubtreeHidden(tree, hiddenComponentIds, componentIndex, hidden) });
  }

  isolateComponent(componentIndex: number): void {
    this.updateState({ hiddenComponentIds: isolateSubtree(this.scene.tree, componentIndex) });
    if (this.scene.mode === 'orbit') {
      this.viewport.rig.showOverview();
    }
  }

  showAllComponents(): void {
    this.updateState({ hiddenComponentIds: [] });
  }

  addCutPlane(): void {
    const cutPlanes = addCutPlane(this.scene.space, this.scene.cutPlanes, this.viewDirection);
    this.updateState({ cutPlanes, editedPlaneIndex: cutPlanes.length - 1 });
  }

  replaceEditedPlane(replacement: CutPlane): void {
    const { cutPlanes, editedPlaneIndex } = this.scene;
    this.updateState({
      cutPlanes: cutPlanes.map((plane, index) => (index === editedPlaneIndex ? replacement : plane)),
    });
  }

  setEditedPlaneAxis(axis: CutAxis): void {
    this.replaceEditedPlane(createCutPlane(this.scene.space, axis, this.viewDirection));
  }

  /** Removing the last plane closes the Cut tool. */
  removeEditedPlane(): void {
    const { cutPlanes, editedPlaneIndex } = this.scene;
    if (cutPlanes.length <= 1) {
      this.removeAllPlanes();
      return;
    }
    this.updateState({
      cutPlanes: cutPlanes.filter((_plane, index) => index !== editedPlaneIndex),
      editedPlaneIndex: Math.max(0, editedPlaneIndex - 1),
    });
  }

  removeAllPlanes(): void {
    const { activeTool } = this.scene;
    this.updateState({ cutPlanes: [], editedPlaneIndex: 0, activeTool: activeTool === 'cut' ? null : activeTool });
  }

  /** Raises the walk floor to the surface at position, and stands there. */
  walkFrom(position: Vector3): void {
    this.updateState({ mode: 'walk', activeTool: 'walk', floorElevation: position.z, selectedIndex: null });
    this.viewport.rig.standAt(position);
  }

  /** Stands on the floor at elevation, or on the model's bottom for null. From outside a storey, it moves inside. */
  standOnFloor(floorElevation: number | null): void {
    this.updateState({ floorElevation });
    const eye = getEye(this.viewport.rig.settledCamera.pose);
    const area = floorElevation === null ? null : findStoreyArea(this.scene, floorElevation);
    const { x, y } = !area || area.containsPoint(new Vector2(eye.x, eye.y)) ? eye : area.getCenter(new Vector2());
    this.viewport.rig.standAt(new Vector3(x, y));
  }

  /** Cut planes and the walk floor are in world coordinates, so they do not survive a change of the up axis. */
  setUpAxis(upAxisOverride: UpAxis): void {
    this.updateState({ upAxisOverride, cutPlanes: [], editedPlaneIndex: 0, floorElevation: null });
  }
}
