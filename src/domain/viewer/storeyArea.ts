import { Box2, Vector2 } from 'three';

import { listLeaves } from './componentTree';
import type { Scene } from './scene';

const STOREY_HEIGHT_METRES = 3;
/** This share of a storey's parts is ignored on each side, as trees, fences and the terrain lie far from a building. */
const OUTLIER_FRACTION = 0.1;
/** Fewer parts do not outline a storey, and the whole model is taken instead. */
const MIN_PART_COUNT = 10;

/**
 * Returns the part of the plan in which most parts of the storey at elevation stand.
 * A model has storeys only while its up axis is uncorrected, so package and world coordinates agree.
 */
export function findStoreyArea({ tree, space }: Pick<Scene, 'tree' | 'space'>, elevation: number): Box2 {
  const ceiling = elevation + STOREY_HEIGHT_METRES * space.unitsPerMetre;
  const centers = listLeaves(tree)
    .map(index => tree.components[index].center)
    .filter(center => center[2] >= elevation && center[2] <= ceiling);
  if (centers.length < MIN_PART_COUNT) {
    const { min, max } = space.bounds;
    return new Box2(new Vector2(min.x, min.y), new Vector2(max.x, max.y));
  }
  const [sortedX, sortedY] = [0, 1].map(axis => Float64Array.from(centers, center => center[axis]).sort());
  const firstIndex = Math.floor(OUTLIER_FRACTION * centers.length);
  const [min, max] = [firstIndex, centers.length - 1 - firstIndex].map(
    index => new Vector2(sortedX[index], sortedY[index]),
  );
  return new Box2(min, max);
}
