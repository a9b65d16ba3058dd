import { type Line3, Vector3 } from 'three';

import type { Tile } from '../drawing/sheet';
import { type MeasurePoint, SNAP_RADII, type SnapKind } from './measurement';
import type { SheetSegment } from './sheetSegments';

/** Crossings are sought among this many of the nearest segments. */
const MAX_CROSSING_SEGMENT_COUNT = 12;

interface Candidate {
  position: Vector3;
  tile: Tile;
}

function findCrossing(first: Line3, second: Line3): Vector3 | null {
  const [firstDirection, secondDirection] = [first, second].map(line => line.delta(new Vector3()));
  const offset = second.start.clone().sub(first.start);
  const determinant = firstDirection.clone().cross(secondDirection).z;
  const fractions = [secondDirection, firstDirection].map(direction => offset.clone().cross(direction).z / determinant);
  return fractions.every(fraction => fraction >= 0 && fraction <= 1) ? first.at(fractions[0], new Vector3()) : null;
}

/** A line that continues in the next tile ends on the border of this one, where it has no corner. */
function isCutByTile({ position: { x, y }, tile }: Candidate): boolean {
  const [minX, minY, maxX, maxY] = tile.bounds;
  return tile.parentIndex !== null && Math.min(x - minX, y - minY, maxX - x, maxY - y) < tile.step;
}

/** Snaps touch, in sheet coordinates, to the nearest end or crossing of segments, or else to the nearest segment. */
export function snapToSegments(
  segments: SheetSegment[],
  touch: Vector3,
  unitsPerPoint: number,
): Omit<MeasurePoint, 'ownerIndex'> {
  const sortByDistance = <Item extends Candidate>(candidates: Item[]) =>
    candidates.sort((left, right) => left.position.distanceToSquared(touch) - right.position.distanceToSquared(touch));
  const edges = sortByDistance(
    segments.map(segment => ({ ...segment, position: segment.line.closestPointToPoint(touch, true, new Vector3()) })),
  );
  const nearestEdges = edges.slice(0, MAX_CROSSING_SEGMENT_COUNT);
  const crossings = nearestEdges.flatMap(({ line, tile }, index) =>
    nearestEdges
      .slice(0, index)
      .flatMap(other => findCrossing(line, other.line) ?? [])
      .map(position => ({ position, tile })),
  );
  const ends = segments.flatMap(({ line, tile }) => [line.start, line.end].map(position => ({ position, tile })));
  const vertices = sortByDistance([...ends, ...crossings].filter(vertex => !isCutByTile(vertex)));

  function snapToNearest(snap: SnapKind, candidates: Candidate[]) {
    const nearest = candidates.at(0);
    return nearest && nearest.position.distanceTo(touch) <= SNAP_RADII[snap] * unitsPerPoint
      ? { snap, position: nearest.position.toArray(), uncertainty: nearest.tile.step / 2 + nearest.tile.tolerance }
      : null;
  }
  return (
    snapToNearest('vertex', vertices) ??
    snapToNearest('edge', edges) ?? { snap: 'surface', position: touch.toArray(), uncertainty: unitsPerPoint / 4 }
  );
}
