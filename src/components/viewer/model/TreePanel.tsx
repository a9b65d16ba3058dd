import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/common/Card';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { useTreeRows } from '@/hooks/viewer/useTreeRows';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/format';
import { ViewerPanel } from '../chrome/ViewerPanel';
import { SelectionDetails } from './SelectionDetails';
import { TreeRow } from './TreeRow';

export function TreePanel() {
  const session = useViewerSession();
  const { tree } = session.scene;
  const selectedIndex = useScene(scene => scene.selectedIndex);
  const hasHiddenLeaves = useScene(scene => scene.visibility.hiddenLeafCount > 0);
  const [query, setQuery] = useState('');
  const { rows, isSearching, expandedIndices, toggleExpanded } = useTreeRows(tree, query, selectedIndex);
  const listRef = useRef<FlashListRef<number>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);

  const revealRow = useEffectEvent((componentIndex: number) => {
    const index = rows.indexOf(componentIndex);
    const visible = listRef.current?.computeVisibleIndices();
    if (index >= 0 && visible && (index <= visible.startIndex || index >= visible.endIndex - 2)) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
  });
  useEffect(() => {
    if (isListLoaded && selectedIndex !== null) {
      revealRow(selectedIndex);
    }
  }, [isListLoaded, selectedIndex, isSearching]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <ViewerPanel
      title="Model tree"
      subtitle={formatCount(tree.totalLeafCount, 'component')}
      action={hasHiddenLeaves ? { label: 'Show all', onPress: () => session.showAllComponents() } : undefined}
      onClose={() => session.toggleTool('tree')}
    >
      <SearchField placeholder="Search components" value={query} onChangeText={changeQuery} style={styles.search} />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={String}
          renderItem={({ item }) => (
            <TreeRow
              componentIndex={item}
              isExpanded={expandedIndices.has(item)}
              isSearchResult={isSearching}
              onToggleExpanded={toggleExpanded}
            />
          )}
          ListEmptyComponent={
            <Text color="textMuted" align="center" style={styles.empty}>
              No components match “{query.trim()}”
            </Text>
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setIsListLoaded(true)}
        />
      </View>
      {selectedIndex !== null && (
        <>
          <Divider />
          <SelectionDetails componentIndex={selectedIndex} />
        </>
      )}
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  list: { flex: 1, marginVertical: spacing.sm },
  empty: { padding: spacing.xxl },
});
