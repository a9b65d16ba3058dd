import { MathUtils } from 'three';

import type { Point } from '../viewer/camera';
import type { MeasurementKind } from './measurement';

const ARC_RADIUS = 22;
const ARC_SEGMENT_COUNT = 8;
const ANGLE_LABEL_DISTANCE = 52;
/** The label of a shorter line would hide it, so it moves above the line. */
const MIN_LABELLED_LENGTH = 120;
const RAISED_LABEL_DISTANCE = 26;

export const SEGMENT_COUNTS: Record<MeasurementKind, number> = { distance: 1, angle: 2 + ARC_SEGMENT_COUNT };

/** Where a measurement is drawn on the screen. */
export interface AnnotationLayout {
  segments: [Point, Point][];
  label: Point;
}

export function layOutAnnotation(kind: MeasurementKind, points: Point[]): AnnotationLayout {
  return kind === 'distance' ? layOutDistance(points[0], points[1]) : layOutAngle(points[0], points[1], points[2]);
}

function layOutDistance(start: Point, end: Point): AnnotationLayout {
  const isShort = Math.hypot(end.x - start.x, 2 * (end.y - start.y)) < MIN_LABELLED_LENGTH;
  const y = isShort ? Math.min(start.y, end.y) - RAISED_LABEL_DISTANCE : (start.y + end.y) / 2;
  return { segments: [[start, end]], label: { x: (start.x + end.x) / 2, y } };
}

function layOutAngle(first: Point, vertex: Point, second: Point): AnnotationLayout {
  const [firstAngle, secondAngle] = [first, second].map(end => Math.atan2(end.y - vertex.y, end.x - vertex.x));
  const sweep = MathUtils.euclideanModulo(secondAngle - firstAngle + Math.PI, 2 * Math.PI) - Math.PI;
  const getArcPoint = (fraction: number, radius: number): Point => ({
    x: vertex.x + radius * Math.cos(firstAngle + sweep * fraction),
    y: vertex.y + radius * Math.sin(firstAngle + sweep * fraction),
  });
  const arc = Array.from({ length: ARC_SEGMENT_COUNT }, (_segment, index): [Point, Point] => [
    getArcPoint(index / ARC_SEGMENT_COUNT, ARC_RADIUS),
    getArcPoint((index + 1) / ARC_SEGMENT_COUNT, ARC_RADIUS),
  ]);
  return { segments: [[vertex, first], [vertex, second], ...arc], label: getArcPoint(0.5, ANGLE_LABEL_DISTANCE) };
}
