import type { PackageSource } from '../packageSource';
import type { Tile } from './sheet';
import { parseTileSvg, type TileElement } from './tileSvg';

/** About 10 MB of path data. */
const MAX_CACHED_POINT_COUNT = 1_200_000;

export interface LoadedTile {
  tile: Tile;
  elements: TileElement[];
}

/** Reads and parses tiles, and keeps the most recently used ones. */
export class TileCache {
  /** Ordered from the least recently used. */
  private readonly entries = new Map<Tile, Promise<LoadedTile>>();
  private pointCount = 0;

  constructor(private readonly source: Pick<PackageSource, 'readText'>) {}

  loadTiles(tiles: Tile[]): Promise<LoadedTile[]> {
    const loadedTiles = Promise.all(tiles.map(tile => this.loadTile(tile)));
    for (const tile of this.entries.keys()) {
      if (this.pointCount > MAX_CACHED_POINT_COUNT) {
        this.entries.delete(tile);
        this.pointCount -= tile.pointCount;
      }
    }
    return loadedTiles;
  }

  private loadTile(tile: Tile): Promise<LoadedTile> {
    const entry =
      this.entries.get(tile) ?? this.source.readText(tile.path).then(text => ({ tile, elements: parseTileSvg(text) }));
    if (!this.entries.delete(tile)) {
      this.pointCount += tile.pointCount;
    }
    this.entries.set(tile, entry);
    return entry;
  }
}
