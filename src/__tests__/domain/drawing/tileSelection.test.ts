import fc from 'fast-check';
import { MAX_ELEMENT_COUNT, MAX_POINT_COUNT, selectTiles } from '@/domain/drawing/tileSelection';

const SHEET_SIDE = 1024;

/** Returns a tree of five levels in which every tile is as full as the server allows. */
function createTiles(x = 0, y = 0, side = SHEET_SIDE, parentIndex = null, tiles = []) {
  const isLeaf = side === SHEET_SIDE / 16;
  const [pointCount, elementCount] = parentIndex === null ? [150_000, 1000] : [60_000, 295];
  const bounds = [x, y, x + side, y + side];
  const index = tiles.push({ bounds, parentIndex, pointCount, elementCount, tolerance: isLeaf ? 0 : side / 500 }) - 1;
  for (const quarter of isLeaf ? [] : [0, 1, 2, 3]) {
    createTiles(x + ((quarter & 1) * side) / 2, y + ((quarter >> 1) * side) / 2, side / 2, index, tiles);
  }
  return tiles;
}

const tiles = createTiles();
const coordinate = fc.integer({ min: 0, max: SHEET_SIDE });
const radius = fc.integer({ min: 1, max: SHEET_SIDE });

function selectAround(x, y, viewRadius) {
  return selectTiles(tiles, [x - viewRadius, y - viewRadius, x + viewRadius, y + viewRadius], 400 / viewRadius);
}

test('no view exceeds the budget', () => {
  const property = fc.property(coordinate, coordinate, radius, (x, y, viewRadius) => {
    const selection = selectAround(x, y, viewRadius);
    expect(selection.reduce((sum, tile) => sum + tile.pointCount, 0)).toBeLessThanOrEqual(MAX_POINT_COUNT);
    expect(selection.reduce((sum, tile) => sum + tile.elementCount, 0)).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
  });
  fc.assert(property, { seed: 1 });
});

test('exactly one tile covers each visible point', () => {
  const inner = fc.integer({ min: 0, max: SHEET_SIDE - 1 }).map(value => value + 0.5);
  const property = fc.property(inner, inner, radius, (x, y, viewRadius) => {
    const covering = selectAround(x, y, viewRadius).filter(
      ({ bounds: [minX, minY, maxX, maxY] }) => minX < x && x < maxX && minY < y && y < maxY,
    );
    expect(covering).toHaveLength(1);
  });
  fc.assert(property, { seed: 1 });
});

test('a close view of the corner of four tiles has full detail', () => {
  expect(selectAround(512, 512, 1).map(tile => tile.tolerance)).toEqual([0, 0, 0, 0]);
});
