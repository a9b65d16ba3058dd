import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { type ComponentTree, listAncestors } from '@/domain/viewer/componentTree';
import { createComponentSearch, listExpandedRows, listInitiallyExpanded } from '@/domain/viewer/treeRows';

/** Returns the component indices that the model tree lists. A new selection expands its ancestors. */
export function useTreeRows(tree: ComponentTree, query: string, selectedIndex: number | null) {
  const [expandedIndices, setExpandedIndices] = useState<ReadonlySet<number>>(
    () => new Set(listInitiallyExpanded(tree)),
  );
  const [revealedIndex, setRevealedIndex] = useState<number | null>(null);
  if (selectedIndex !== revealedIndex) {
    setRevealedIndex(selectedIndex);
    if (selectedIndex !== null) {
      setExpandedIndices(new Set([...expandedIndices, ...listAncestors(tree, selectedIndex)]));
    }
  }

  const toggleExpanded = useCallback((componentIndex: number) => {
    setExpandedIndices(current => {
      const next = new Set(current);
      return next.delete(componentIndex) ? next : next.add(componentIndex);
    });
  }, []);

  const searchComponents = useMemo(() => createComponentSearch(tree), [tree]);
  const searchText = useDeferredValue(query.trim());
  const rows = useMemo(
    () => (searchText === '' ? listExpandedRows(tree, expandedIndices) : searchComponents(searchText)),
    [tree, expandedIndices, searchComponents, searchText],
  );
  return { rows, isSearching: searchText !== '', expandedIndices, toggleExpanded };
}
