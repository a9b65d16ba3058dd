import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { nanoid } from 'nanoid/non-secure';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { MAX_SAVED_VIEW_COUNT, type SavedView } from '@/domain/review/savedViews';
import { useSavedViews } from '@/hooks/review/useSavedViews';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { ToolCard } from '../chrome/ToolCard';
import { ReviewCardHeader } from './ReviewCardHeader';
import { SavedViewDialog } from './SavedViewDialog';

const EMPTY_MESSAGES = {
  pending: '',
  error: "Your saved views couldn't be read. Close this card and try again.",
  success: 'No views yet. Saved views go with the model when you share it.',
};

interface SavedViewsCardProps {
  modelId: string;
  captureView: () => SavedView['view'];
  onShow: (view: SavedView['view']) => void;
  onClose: () => void;
}

export function SavedViewsCard({ modelId, captureView, onShow, onClose }: SavedViewsCardProps) {
  const { query, update } = useSavedViews(modelId);
  const [activeId, setActiveId] = useState<string | null>(null);
  // The view in the dialog: a stored one, or a new one that has not been saved yet.
  const [editedView, setEditedView] = useState<SavedView | null>(null);
  const listRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<string, number>());
  const views = query.data ?? [];
  const activeIndex = views.findIndex(view => view.id === activeId);
  const isEditedViewStored = views.some(view => view.id === editedView?.id);
  const isFull = views.length >= MAX_SAVED_VIEW_COUNT;

  function showView({ id, view }: SavedView): void {
    setActiveId(id);
    listRef.current?.scrollTo({ x: (chipOffsetsRef.current.get(id) ?? 0) - MIN_TOUCH_SIZE });
    onShow(view);
  }

  function closeDialog(): void {
    setEditedView(null);
    update.reset();
  }

  function saveView(saved: SavedView): void {
    setActiveId(saved.id);
    update.mutate(
      stored =>
        stored.some(view => view.id === saved.id)
          ? stored.map(view => (view.id === saved.id ? saved : view))
          : [...stored, saved],
      { onSuccess: closeDialog },
    );
  }

  function deleteEditedView(): void {
    update.mutate(stored => stored.filter(view => view.id !== editedView?.id), { onSuccess: closeDialog });
  }

  return (
    <ToolCard label="Saved views">
      <ReviewCardHeader title="Saved views" onClose={onClose}>
        {activeIndex >= 0 && (
          <IconButton
            icon={Pencil}
            label="Edit view"
            variant="compact"
            onPress={() => setEditedView(views[activeIndex])}
          />
        )}
      </ReviewCardHeader>
      {views.length === 0 ? (
        <Text variant="footnote" color={query.isError ? 'danger' : 'textMuted'} style={styles.message}>
          {EMPTY_MESSAGES[query.status]}
        </Text>
      ) : (
        <ScrollView
          ref={listRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {views.map(view => (
            <View key={view.id} onLayout={event => chipOffsetsRef.current.set(view.id, event.nativeEvent.layout.x)}>
              <Chip label={view.name} selected={view.id === activeId} onPress={() => showView(view)} />
            </View>
          ))}
        </ScrollView>
      )}
      <View style={styles.actions}>
        <Button
          label={isFull ? `Limit of ${MAX_SAVED_VIEW_COUNT} views` : 'Save this view'}
          icon={Plus}
          variant="secondary"
          disabled={isFull || !query.isSuccess}
          onPress={() => setEditedView({ id: nanoid(), name: `View ${views.length + 1}`, view: captureView() })}
          style={styles.save}
        />
        {views.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous view"
              variant="outline"
              onPress={() => showView(views[activeIndex > 0 ? activeIndex - 1 : views.length - 1])}
            />
            <IconButton
              icon={ChevronRight}
              label="Next view"
              variant="outline"
              onPress={() => showView(views[(activeIndex + 1) % views.length])}
            />
          </>
        )}
      </View>
      {editedView && (
        <SavedViewDialog
          title={isEditedViewStored ? 'Edit view' : 'Name this view'}
          initialName={editedView.name}
          hasFailed={update.isError}
          onSave={name => saveView({ ...editedView, name })}
          onDelete={isEditedViewStored ? deleteEditedView : undefined}
          onClose={closeDialog}
        />
      )}
    </ToolCard>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  save: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
