import { type Box3, Vector3 } from 'three';

import type { Manifest } from '../manifest';
import { buildComponentTree, type ComponentTree, listLeaves } from './componentTree';
import {
  explodeExtent,
  getExplodeDisplacement,
  type LeafExtent,
  MAX_EXTENT_COUNT,
  measureLeafExtents,
} from './explode';
import { createModelSpace, type ModelSpace } from './modelSpace';
import type { SessionState } from './viewerState';
import { resolveVisibility, type Visibility } from './visibility';

/** The session state of an open model, with the values derived from it. Unchanged values keep their identity. */
export interface Scene extends SessionState {
  manifest: Manifest;
  tree: ComponentTree;
  space: ModelSpace;
  visibility: Visibility;
  /** The extents of the visible leaves, or of the model when all are hidden. */
  extents: LeafExtent[];
  /** extents at the current explode value. */
  boxes: Box3[];
}

export function createScene(manifest: Manifest, state: SessionState): Scene {
  const tree = buildComponentTree(manifest.components);
  const space = createModelSpace(manifest, state);
  const visibility = resolveVisibility(tree, state.hiddenComponentIds);
  const extents = measureVisibleExtents({ tree, space, visibility });
  return { ...state, manifest, tree, space, visibility, extents, boxes: explodeExtents(extents, space, state.explode) };
}

export function updateScene(previous: Scene, changes: Partial<SessionState>): Scene {
  const scene = { ...previous, ...changes };
  if (scene.unitOverride !== previous.unitOverride || scene.upAxisOverride !== previous.upAxisOverride) {
    scene.space = createModelSpace(scene.manifest, scene);
  }
  if (scene.hiddenComponentIds !== previous.hiddenComponentIds) {
    scene.visibility = resolveVisibility(scene.tree, scene.hiddenComponentIds);
  }
  if (scene.space !== previous.space || scene.visibility !== previous.visibility) {
    scene.extents = measureVisibleExtents(scene);
  }
  if (scene.extents !== previous.extents || scene.explode !== previous.explode) {
    scene.boxes = explodeExtents(scene.extents, scene.space, scene.explode);
  }
  return scene;
}

/** Returns boxes that contain the subtree of componentIndex where it is drawn. */
export function getComponentBoxes({ tree, space, explode }: Scene, componentIndex: number): Box3[] {
  const leaves = listLeaves(tree, componentIndex).map(index => tree.components[index]);
  return explodeExtents(measureLeafExtents(space, leaves), space, explode);
}

/** Returns where a package position of a leaf is drawn: in world coordinates, exploded. */
export function toDrawnPosition(scene: Scene, leafIndex: number, packagePosition: Vector3): Vector3 {
  return packagePosition.clone().applyMatrix4(scene.space.rotation).add(getLeafDisplacement(scene, leafIndex));
}

/** The inverse of toDrawnPosition. */
export function toPackagePosition(scene: Scene, leafIndex: number, drawnPosition: Vector3): Vector3 {
  const worldToPackage = scene.space.rotation.clone().invert();
  return drawnPosition.clone().sub(getLeafDisplacement(scene, leafIndex)).applyMatrix4(worldToPackage);
}

function getLeafDisplacement({ tree, space, explode }: Scene, leafIndex: number): Vector3 {
  const center = new Vector3(...tree.components[leafIndex].center).applyMatrix4(space.rotation);
  return getExplodeDisplacement(center, space.center, explode);
}

function explodeExtents(extents: LeafExtent[], space: ModelSpace, explodePercent: number): Box3[] {
  return extents.map(extent => explodeExtent(extent, space.center, explodePercent));
}

function measureVisibleExtents({
  tree,
  space,
  visibility,
}: Pick<Scene, 'tree' | 'space' | 'visibility'>): LeafExtent[] {
  const { hiddenFlags, hiddenLeafCount } = visibility;
  if (hiddenLeafCount === tree.totalLeafCount || (hiddenLeafCount === 0 && tree.totalLeafCount > MAX_EXTENT_COUNT)) {
    return [{ bounds: space.bounds, centers: space.bounds }];
  }
  const visibleLeaves = listLeaves(tree)
    .filter(index => !hiddenFlags[index])
    .map(index => tree.components[index]);
  return measureLeafExtents(space, visibleLeaves);
}
