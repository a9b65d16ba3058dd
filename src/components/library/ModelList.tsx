import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useJobPolling } from '@/hooks/useJobPolling';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';
import { ModelCard } from './ModelCard';
import { ModelRow } from './ModelRow';

interface ModelListProps {
  models: LibraryModel[];
  columnCount: number;
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  emptyState: ReactElement;
  onOpenModel: (modelId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** Lets the last row scroll clear of the floating Upload button. */
const BOTTOM_PADDING = 72;

/** Rows, or a card grid if `columnCount` exceeds 1. Polls the jobs of the models that are in view. */
export function ModelList({ models, columnCount, scrollResetKey, emptyState, onOpenModel, onRefresh }: ModelListProps) {
  const listRef = useRef<FlashListRef<LibraryModel>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  const [visibleIndices, setVisibleIndices] = useState<number[]>([]);
  const ModelItem = columnCount > 1 ? ModelCard : ModelRow;

  // Indices, not items: FlashList reports no change when a new model takes an index that is already in view.
  const handleViewableItems = useCallback(({ viewableItems }: { viewableItems: ViewToken<LibraryModel>[] }) => {
    setVisibleIndices(viewableItems.flatMap(token => token.index ?? []));
  }, []);
  useJobPolling(visibleIndices.flatMap(index => models[index] ?? []));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback(
    ({ item }: { item: LibraryModel }) => <ModelItem model={item} onPress={onOpenModel} />,
    [ModelItem, onOpenModel],
  );

  if (models.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.emptyContent, columnCount > 1 && styles.emptyGrid]}
      >
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      // FlashList keeps the measured item heights when numColumns changes.
      key={columnCount}
      ref={listRef}
      data={models}
      numColumns={columnCount}
      keyExtractor={model => model.id}
      renderItem={renderItem}
      onViewableItemsChanged={handleViewableItems}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
  emptyContent: { flexGrow: 1 },
  emptyGrid: { paddingHorizontal: spacing.xxl },
});
