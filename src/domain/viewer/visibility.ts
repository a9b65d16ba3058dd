import { type ComponentTree, isLeaf, NO_PARENT } from './componentTree';

export interface Visibility {
  /** 1 for a hidden component, by component index. */
  hiddenFlags: Uint8Array;
  hiddenLeafCount: number;
}

/** Expands hiddenIds to their subtrees. Unknown IDs are ignored. */
export function resolveVisibility(tree: ComponentTree, hiddenIds: string[]): Visibility {
  const hiddenFlags = new Uint8Array(tree.components.length);
  const remainingIds = new Set(hiddenIds);
  let hiddenLeafCount = 0;
  for (let index = 0; index < hiddenFlags.length && remainingIds.size > 0; index++) {
    if (remainingIds.delete(tree.components[index].id) && !hiddenFlags[index]) {
      hiddenFlags.fill(1, index, tree.subtreeEnds[index]);
      hiddenLeafCount += tree.leafCounts[index];
    }
  }
  return { hiddenFlags, hiddenLeafCount };
}

/** Returns the hidden IDs after hiding or showing the subtree of index. */
export function setSubtreeHidden(tree: ComponentTree, hiddenIds: string[], index: number, hidden: boolean): string[] {
  const { hiddenFlags } = resolveVisibility(tree, hiddenIds);
  return listHiddenRoots(tree, hiddenFlags.fill(hidden ? 1 : 0, index, tree.subtreeEnds[index]));
}

/** Returns the hidden IDs that leave only the subtree of index visible. */
export function isolateSubtree(tree: ComponentTree, index: number): string[] {
  return listHiddenRoots(tree, new Uint8Array(tree.components.length).fill(1).fill(0, index, tree.subtreeEnds[index]));
}

/** Returns the half-open ranges of flagged indices, which stay few when one part of thousands is isolated. */
export function listHiddenRanges(hiddenFlags: Uint8Array): [number, number][] {
  const ranges: [number, number][] = [];
  let start = hiddenFlags.indexOf(1);
  while (start !== -1) {
    const nextVisibleIndex = hiddenFlags.indexOf(0, start);
    const end = nextVisibleIndex === -1 ? hiddenFlags.length : nextVisibleIndex;
    ranges.push([start, end]);
    start = hiddenFlags.indexOf(1, end);
  }
  return ranges;
}

/** Returns the hidden IDs for the result of listHiddenRanges. */
export function resolveHiddenRanges(tree: ComponentTree, ranges: [number, number][]): string[] {
  const hiddenFlags = new Uint8Array(tree.components.length);
  ranges.forEach(([start, end]) => hiddenFlags.fill(1, start, end));
  return listHiddenRoots(tree, hiddenFlags);
}

/** Returns the IDs of the largest subtrees whose leaves are all flagged in hiddenFlags. */
function listHiddenRoots(tree: ComponentTree, hiddenFlags: Uint8Array): string[] {
  const hasVisibleLeaf = new Uint8Array(hiddenFlags.length);
  for (let index = hiddenFlags.length - 1; index >= 0; index--) {
    if (isLeaf(tree, index) && !hiddenFlags[index]) {
      hasVisibleLeaf[index] = 1;
    }
    if (hasVisibleLeaf[index] && tree.parentIndices[index] !== NO_PARENT) {
      hasVisibleLeaf[tree.parentIndices[index]] = 1;
    }
  }
  const ids: string[] = [];
  for (let index = 0; index < hiddenFlags.length; index = hasVisibleLeaf[index] ? index + 1 : tree.subtreeEnds[index]) {
    if (!hasVisibleLeaf[index]) {
      ids.push(tree.components[index].id);
    }
  }
  return ids;
}
