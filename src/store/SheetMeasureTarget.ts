import { Vector3 } from 'three';
import { createStore } from 'zustand/vanilla';
import type { DrawingSheet } from '@/domain/drawing/sheet';
import { type SheetCamera, toScreenPoint, toSheetPoint } from '@/domain/drawing/sheetCamera';
import type { LoadedTile } from '@/domain/drawing/TileCache';
import { type MeasurePoint, type Offset, SNAP_RADII } from '@/domain/review/measurement';
import { calculateSheetOffset, type UnitCorrections } from '@/domain/review/sheetScale';
import { findNearbySegments, type SheetSegment } from '@/domain/review/sheetSegments';
import { snapToSegments } from '@/domain/review/sheetSnap';
import type { Point, Rectangle } from '@/domain/viewer/camera';
import type { MeasureTarget } from './MeasureSession';

interface ShownSheet {
  sheetIndex: number;
  camera: SheetCamera;
  stage: Rectangle;
  tiles: LoadedTile[];
  hiddenLayerIndices: ReadonlySet<number>;
}

/** Measures on the sheets of a drawing. The canvas keeps store up to date with what it shows. */
export class SheetMeasureTarget implements MeasureTarget {
  readonly store = createStore<ShownSheet>(() => ({
    sheetIndex: 0,
    camera: { offsetX: 0, offsetY: 0, scale: 1 },
    stage: { x: 0, y: 0, width: 1, height: 1 },
    tiles: [],
    hiddenLayerIndices: new Set(),
  }));

  constructor(
    readonly sheets: DrawingSheet[],
    private corrections: UnitCorrections,
  ) {}

  setCorrections(corrections: UnitCorrections): void {
    this.corrections = corrections;
  }

  /** Returns the visible segments within radius of a screen point. radius is in points. */
  findSegments(point: Point, radius: number): SheetSegment[] {
    const { camera, tiles, hiddenLayerIndices } = this.store.getState();
    const { x, y } = toSheetPoint(camera, point);
    return findNearbySegments(tiles, hiddenLayerIndices, new Vector3(x, y), radius / camera.scale);
  }

  snapPoint = (point: Point): MeasurePoint => {
    const { camera, sheetIndex } = this.store.getState();
    const { x, y } = toSheetPoint(camera, point);
    const segments = this.findSegments(point, SNAP_RADII.vertex);
    return { ...snapToSegments(segments, new Vector3(x, y), 1 / camera.scale), ownerIndex: sheetIndex };
  };

  projectPoint = ({ position: [x, y], ownerIndex }: MeasurePoint): Point | null => {
    const { camera, sheetIndex } = this.store.getState();
    return ownerIndex === sheetIndex ? toScreenPoint(camera, { x, y }) : null;
  };

  calculateOffset = (start: MeasurePoint, end: MeasurePoint): Offset =>
    calculateSheetOffset(this.sheets, this.corrections, start, end);

  getStage = (): Rectangle => this.store.getState().stage;

  subscribeToView = (listener: () => void): (() => void) => this.store.subscribe(listener);
}
