import { Box2, Line3, Vector2, Vector3 } from 'three';

import type { Tile } from '../drawing/sheet';
import type { LoadedTile } from '../drawing/TileCache';
import type { TileElement } from '../drawing/tileSvg';

const COORDINATES_PER_SEGMENT = 4;
const SEGMENTS_PER_CHUNK = 48;
const PAIR_COUNTS: Record<string, number> = { M: 1, m: 1, l: 1, q: 2, c: 3, z: 0 };

/** Consecutive straight segments of a path, on the tile's grid: start X and Y, then end X and Y, for each. */
interface SegmentChunk {
  coordinates: number[];
  bounds: Box2;
}

/** A straight piece of a stroke, in sheet coordinates with Z at 0. */
export interface SheetSegment {
  line: Line3;
  tile: Tile;
}

/** A path is parsed when it is first snapped to, and forgotten with its tile. */
const chunksByElement = new WeakMap<TileElement, SegmentChunk[]>();

/** Returns the coordinates of the straight segments. Only text has curves. */
function parseSegments(pathData: string): number[] {
  const tokens = pathData.match(/[A-Za-z]|-?\d+/g) ?? [];
  const coordinates: number[] = [];
  let [x, y, subpathX, subpathY] = [0, 0, 0, 0];
  for (let index = 0; index < tokens.length; index++) {
    const command = tokens[index];
    index += 2 * PAIR_COUNTS[command];
    const endX = command === 'z' ? subpathX : x + Number(tokens[index - 1]);
    const endY = command === 'z' ? subpathY : y + Number(tokens[index]);
    if (command === 'l' || command === 'z') {
      coordinates.push(x, y, endX, endY);
    } else if (command === 'm' || command === 'M') {
      subpathX = endX;
      subpathY = endY;
    }
    x = endX;
    y = endY;
  }
  return coordinates;
}

function getChunks(element: TileElement): SegmentChunk[] {
  const cachedChunks = chunksByElement.get(element);
  if (cachedChunks) {
    return cachedChunks;
  }
  const allCoordinates = parseSegments(element.pathData);
  const chunkLength = SEGMENTS_PER_CHUNK * COORDINATES_PER_SEGMENT;
  const chunks: SegmentChunk[] = [];
  const point = new Vector2();
  for (let start = 0; start < allCoordinates.length; start += chunkLength) {
    const chunk = { coordinates: allCoordinates.slice(start, start + chunkLength), bounds: new Box2() };
    for (let index = 0; index < chunk.coordinates.length; index += 2) {
      chunk.bounds.expandByPoint(point.fromArray(chunk.coordinates, index));
    }
    chunks.push(chunk);
  }
  chunksByElement.set(element, chunks);
  return chunks;
}

/** Returns the visible segments that pass within radius of center. */
export function findNearbySegments(
  tiles: LoadedTile[],
  hiddenLayerIndices: ReadonlySet<number>,
  center: Vector3,
  radius: number,
): SheetSegment[] {
  const segments: SheetSegment[] = [];
  const closestPoint = new Vector3();
  for (const { tile, elements } of tiles) {
    const { origin, step } = tile;
    const gridCenter = new Vector2(center.x - origin[0], origin[1] - center.y).divideScalar(step);
    const region = new Box2().setFromPoints([gridCenter]).expandByScalar(radius / step);
    const toSheetPoint = (x: number, y: number) => new Vector3(origin[0] + x * step, origin[1] - y * step);
    const chunks = elements
      .filter(element => element.paint === 'stroke' && !hiddenLayerIndices.has(element.layerIndex))
      .flatMap(element => getChunks(element).filter(chunk => chunk.bounds.intersectsBox(region)));
    for (const { coordinates } of chunks) {
      for (let index = 0; index < coordinates.length; index += COORDINATES_PER_SEGMENT) {
        const start = toSheetPoint(coordinates[index], coordinates[index + 1]);
        const line = new Line3(start, toSheetPoint(coordinates[index + 2], coordinates[index + 3]));
        if (line.closestPointToPoint(center, true, closestPoint).distanceTo(center) <= radius) {
          segments.push({ line, tile });
        }
      }
    }
  }
  return segments;
}
