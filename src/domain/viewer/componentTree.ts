import type { ManifestComponent } from '../manifest';

export const NO_PARENT = -1;

/** The model tree as arrays by component index. The subtree of index is the range [index, subtreeEnds[index]). */
export interface ComponentTree {
  components: ManifestComponent[];
  parentIndices: Int32Array;
  subtreeEnds: Int32Array;
  leafCounts: Int32Array;
  totalLeafCount: number;
}

/** components is in depth-first pre-order, as parseManifest guarantees. */
export function buildComponentTree(components: ManifestComponent[]): ComponentTree {
  const count = components.length;
  const parentIndices = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    const { parentId } = components[index];
    let parentIndex = index - 1;
    while (parentIndex !== NO_PARENT && components[parentIndex].id !== parentId) {
      parentIndex = parentIndices[parentIndex];
    }
    parentIndices[index] = parentIndex;
  }

  const subtreeEnds = new Int32Array(count);
  const leafCounts = new Int32Array(count);
  let totalLeafCount = 0;
  for (let index = count - 1; index >= 0; index--) {
    if (subtreeEnds[index] === 0) {
      subtreeEnds[index] = index + 1;
      leafCounts[index] = 1;
      totalLeafCount++;
    }
    const parentIndex = parentIndices[index];
    if (parentIndex !== NO_PARENT) {
      subtreeEnds[parentIndex] ||= subtreeEnds[index];
      leafCounts[parentIndex] += leafCounts[index];
    }
  }
  return { components, parentIndices, subtreeEnds, leafCounts, totalLeafCount };
}

export function isLeaf(tree: ComponentTree, index: number): boolean {
  return tree.subtreeEnds[index] === index + 1;
}

/** Returns the indices of the leaves in the subtree of rootIndex, or in the whole tree. */
export function listLeaves(tree: ComponentTree, rootIndex?: number): number[] {
  const endIndex = rootIndex === undefined ? tree.components.length : tree.subtreeEnds[rootIndex];
  const leaves: number[] = [];
  for (let index = rootIndex ?? 0; index < endIndex; index++) {
    if (isLeaf(tree, index)) {
      leaves.push(index);
    }
  }
  return leaves;
}

/** Returns the indices from the parent of index up to its root. */
export function listAncestors(tree: ComponentTree, index: number): number[] {
  const ancestors: number[] = [];
  for (let current = tree.parentIndices[index]; current !== NO_PARENT; current = tree.parentIndices[current]) {
    ancestors.push(current);
  }
  return ancestors;
}
