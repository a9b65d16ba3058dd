import { GEOMETRY_ENTRY, type Manifest, type ManifestLevel } from '../manifest';

const MAX_MOTION_TRIANGLE_COUNT = 2_000_000;
/** Instancing lets a small file draw more triangles than a phone's GPU finishes before its watchdog fires. */
const MAX_REST_TRIANGLE_COUNT = 40_000_000;
const GEOMETRY_MEMORY_FRACTION = 1 / 6;

/** Not even the coarsest level of a model fits the device's memory budget. */
export class ModelTooLargeError extends Error {
  override name = 'ModelTooLargeError';
}

export interface LevelSelection {
  rest: ManifestLevel;
  /** The same object as rest where one level serves both. */
  motion: ManifestLevel;
  /** True when rest is not the full detail. */
  isReduced: boolean;
}

/** Chooses the finest levels that fit a device with deviceMemoryBytes of RAM. Throws ModelTooLargeError. */
export function selectLevels(manifest: Manifest, deviceMemoryBytes: number): LevelSelection {
  const budgetBytes = deviceMemoryBytes * GEOMETRY_MEMORY_FRACTION;
  const levels =
    manifest.levels.length > 0
      ? manifest.levels
      : [{ path: GEOMETRY_ENTRY, triangleCount: manifest.triangleCount, byteLength: 0 }];
  const coarsest = levels[levels.length - 1];

  for (const [index, rest] of levels.entries()) {
    const motion = levels.slice(index).find(level => level.triangleCount <= MAX_MOTION_TRIANGLE_COUNT) ?? coarsest;
    const byteLength = rest.byteLength + (motion === rest ? 0 : motion.byteLength);
    if (byteLength <= budgetBytes && (rest.triangleCount <= MAX_REST_TRIANGLE_COUNT || rest === coarsest)) {
      return { rest, motion, isReduced: index > 0 };
    }
  }
  throw new ModelTooLargeError(`coarsest level has ${coarsest.byteLength} bytes; the budget is ${budgetBytes}`);
}
