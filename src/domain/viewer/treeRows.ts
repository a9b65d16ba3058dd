import type { ComponentTree } from './componentTree';

/** Returns the indices of the components whose ancestors are all in expandedIndices. */
export function listExpandedRows(tree: ComponentTree, expandedIndices: ReadonlySet<number>): number[] {
  const rows: number[] = [];
  let index = 0;
  while (index < tree.components.length) {
    rows.push(index);
    index = expandedIndices.has(index) ? index + 1 : tree.subtreeEnds[index];
  }
  return rows;
}

/** Returns the chain of only children from the root, so that the tree opens on its first choice. */
export function listInitiallyExpanded(tree: ComponentTree): number[] {
  const indices: number[] = [];
  while (tree.subtreeEnds[indices.length] === tree.components.length) {
    indices.push(indices.length);
  }
  return indices;
}

/** Returns a function that lists the components whose name has every word of a query, ignoring case and accents. */
export function createComponentSearch(tree: ComponentTree): (query: string) => number[] {
  let foldedNames: string[] | undefined;
  return query => {
    foldedNames ??= tree.components.map(component => foldText(component.name));
    const words = foldText(query).split(/\s+/);
    const matches: number[] = [];
    foldedNames.forEach((name, index) => {
      if (words.every(word => name.includes(word))) {
        matches.push(index);
      }
    });
    return matches;
  };
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
