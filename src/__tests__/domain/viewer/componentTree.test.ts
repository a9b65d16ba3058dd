import fc from 'fast-check';
import { listAncestors, listLeaves } from '@/domain/viewer/componentTree';
import { createComponentSearch, listExpandedRows, listInitiallyExpanded } from '@/domain/viewer/treeRows';
import { isolateSubtree, resolveVisibility, setSubtreeHidden } from '@/domain/viewer/visibility';
import { createTableScene } from '../../support/viewerFixtures';

const { tree } = createTableScene();

test('an assembly counts the leaves below it', () => {
  expect([...tree.leafCounts]).toEqual([6, 1, 2, 1, 1, 2, 1, 1, 1]);
});

test('ancestors run from the parent to the root', () => {
  expect(listAncestors(tree, 7)).toEqual([5, 0]);
});

test('the tree opens with its only root expanded and its subassemblies collapsed', () => {
  expect(listExpandedRows(tree, new Set(listInitiallyExpanded(tree)))).toEqual([0, 1, 2, 5, 8]);
});

test.each([
  ['CAFE', [8]],
  ['leg front', [3, 6]],
  ['drawer', []],
])('searching for "%s" ignores case, accents and word order', (query, expected) => {
  expect(createComponentSearch(tree)(query)).toEqual(expected);
});

test('isolating a part hides the largest subtrees around it', () => {
  expect(isolateSubtree(tree, 3)).toEqual(['1', '4', '5', '8']);
});

test('showing a part of a hidden assembly keeps its siblings hidden', () => {
  expect(setSubtreeHidden(tree, ['2'], 3, false)).toEqual(['4']);
});

test('unknown and redundant hidden IDs are not counted', () => {
  expect(resolveVisibility(tree, ['2', '3', 'missing']).hiddenLeafCount).toBe(2);
});

test('after any sequence of hiding and showing, each leaf has the state that was last set on it or an ancestor', () => {
  const property = fc.property(fc.array(fc.tuple(fc.nat(8), fc.boolean())), commands => {
    let hiddenIds = [];
    const expected = new Set();
    for (const [index, hidden] of commands) {
      hiddenIds = setSubtreeHidden(tree, hiddenIds, index, hidden);
      listLeaves(tree, index).forEach(leaf => (hidden ? expected.add(leaf) : expected.delete(leaf)));
    }
    const { hiddenFlags } = resolveVisibility(tree, hiddenIds);
    expect(new Set(listLeaves(tree).filter(leaf => hiddenFlags[leaf]))).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
