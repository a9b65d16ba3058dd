import { createStore } from 'zustand/vanilla';
import { type Magnifier, positionMagnifier } from '@/domain/review/magnifier';
import {
  type Measurement,
  type MeasurementKind,
  type MeasurePoint,
  type Offset,
  POINT_COUNTS,
  subtractPoints,
} from '@/domain/review/measurement';
import type { Point, Rectangle } from '@/domain/viewer/camera';

/** Each new measurement beyond this replaces the oldest. */
const MAX_MEASUREMENT_COUNT = 20;

/** What a viewer provides so that its content can be measured. */
export interface MeasureTarget {
  snapPoint: (point: Point) => MeasurePoint | null;
  /** Returns null for a point that is not shown. */
  projectPoint: (point: MeasurePoint) => Point | null;
  calculateOffset: (start: MeasurePoint, end: MeasurePoint) => Offset;
  getStage: () => Rectangle;
  /** Calls listener whenever the results of projectPoint may have changed, until the returned function is called. */
  subscribeToView: (listener: () => void) => () => void;
}

export interface MeasureState {
  kind: MeasurementKind;
  measurements: Measurement[];
  /** The points of the unfinished measurement. */
  pendingPoints: MeasurePoint[];
  /** Set while a finger is held on the canvas. */
  cursor: { magnifier: Magnifier; snappedPoint: MeasurePoint | null } | null;
}

/** The measurements of one open viewer, in 3D or on sheets. */
export class MeasureSession {
  readonly store = createStore<MeasureState>(() => ({
    kind: 'distance',
    measurements: [],
    pendingPoints: [],
    cursor: null,
  }));

  constructor(readonly target: MeasureTarget) {}

  setKind(kind: MeasurementKind): void {
    this.store.setState({ kind, pendingPoints: [] });
  }

  moveCursor(point: Point): void {
    const magnifier = positionMagnifier(point, this.target.getStage());
    this.store.setState({ cursor: { magnifier, snappedPoint: this.target.snapPoint(point) } });
  }

  hideCursor(): void {
    this.store.setState({ cursor: null });
  }

  /** Adds the point that a touch snaps to, unless there is none or it was just added. Returns whether it did. */
  addPoint(touchPoint: Point): boolean {
    const { kind, measurements, pendingPoints } = this.store.getState();
    const point = this.target.snapPoint(touchPoint);
    if (!point || pendingPoints.some(pending => subtractPoints(point, pending).lengthSq() === 0)) {
      return false;
    }
    const points = [...pendingPoints, point];
    this.store.setState(
      points.length < POINT_COUNTS[kind]
        ? { pendingPoints: points }
        : { pendingPoints: [], measurements: [...measurements, { kind, points }].slice(-MAX_MEASUREMENT_COUNT) },
    );
    return true;
  }

  /** Removes the last point of the unfinished measurement, or else the last measurement. */
  undoLastStep(): void {
    const { measurements, pendingPoints } = this.store.getState();
    this.store.setState(
      pendingPoints.length > 0
        ? { pendingPoints: pendingPoints.slice(0, -1) }
        : { measurements: measurements.slice(0, -1) },
    );
  }

  discardPendingPoints(): void {
    this.store.setState({ pendingPoints: [], cursor: null });
  }

  clearMeasurements(): void {
    this.store.setState({ measurements: [], pendingPoints: [] });
  }
}
