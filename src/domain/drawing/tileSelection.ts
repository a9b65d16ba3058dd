import type { Bounds, Tile } from './sheet';

export const MAX_POINT_COUNT = 300_000;
export const MAX_ELEMENT_COUNT = 1500;
/** Simplification by less than this many points on the screen is not visible. */
const MAX_SCREEN_ERROR = 0.12;

/**
 * Returns the tiles to draw for visibleBounds at scale. Starting from the roots, it replaces the coarsest tile by its
 * children for as long as that shows and fits the budget.
 */
export function selectTiles(tiles: Tile[], visibleBounds: Bounds, scale: number): Tile[] {
  const visibleChildren = new Map<Tile | null, Tile[]>();
  for (const tile of tiles) {
    if (intersects(tile.bounds, visibleBounds)) {
      const parent = tile.parentIndex === null ? null : tiles[tile.parentIndex];
      visibleChildren.set(parent, [...(visibleChildren.get(parent) ?? []), tile]);
    }
  }

  let selection = visibleChildren.get(null) ?? [];
  const candidates = [...selection];
  while (candidates.length > 0) {
    const [coarsest] = candidates.sort((left, right) => right.tolerance - left.tolerance).splice(0, 1);
    const children = visibleChildren.get(coarsest);
    if (children && coarsest.tolerance * scale > MAX_SCREEN_ERROR) {
      const refined = selection.flatMap(tile => (tile === coarsest ? children : [tile]));
      if (fitsBudget(refined)) {
        selection = refined;
        candidates.push(...children);
      }
    }
  }
  // Outliers come last in the manifest, and must not cover the main content.
  return [...selection].reverse();
}

function intersects(first: Bounds, second: Bounds): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

function fitsBudget(tiles: Tile[]): boolean {
  const pointCount = tiles.reduce((sum, tile) => sum + tile.pointCount, 0);
  // Each tile is also one group element.
  const elementCount = tiles.reduce((sum, tile) => sum + tile.elementCount + 1, 0);
  return pointCount <= MAX_POINT_COUNT && elementCount <= MAX_ELEMENT_COUNT;
}
