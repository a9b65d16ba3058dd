import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import type { SheetPalette } from '@/domain/drawing/sheetStyle';
import { searchItems } from '@/domain/librarySearch';
import type { Manifest } from '@/domain/manifest';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { ViewerPanel } from '../chrome/ViewerPanel';

interface LayerPanelProps {
  layers: Manifest['layers'];
  hiddenIndices: ReadonlySet<number>;
  palette: SheetPalette;
  onChange: (hiddenIndices: number[]) => void;
  onClose: () => void;
}

export function LayerPanel({ layers, hiddenIndices, palette, onChange, onClose }: LayerPanelProps) {
  const { triggerHaptic } = usePlatform();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => searchItems([...layers.keys()], query, index => layers[index].name), [layers, query]);

  function toggleLayer(layerIndex: number): void {
    const next = new Set(hiddenIndices);
    triggerHaptic('selection');
    onChange([...(next.delete(layerIndex) ? next : next.add(layerIndex))]);
  }

  function renderRow({ item: layerIndex }: { item: number }) {
    const { name, color } = layers[layerIndex];
    const isShown = !hiddenIndices.has(layerIndex);
    const swatchColor = palette.getColor('stroke', color);
    return (
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={isShown}
        onPress={() => toggleLayer(layerIndex)}
        style={styles.row}
      >
        <View style={[styles.swatch, { borderColor: swatchColor }, isShown && { backgroundColor: swatchColor }]} />
        <Text font="medium" color={isShown ? 'text' : 'textMuted'} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Icon icon={isShown ? Eye : EyeOff} color={isShown ? 'text' : 'textMuted'} />
      </Touchable>
    );
  }

  return (
    <ViewerPanel
      title="Layers"
      subtitle={`${layers.length - hiddenIndices.size} of ${layers.length} shown`}
      action={
        hiddenIndices.size > 0
          ? { label: 'Show all', onPress: () => onChange([]) }
          : { label: 'Hide all', onPress: () => onChange([...layers.keys()]) }
      }
      onClose={onClose}
    >
      <SearchField placeholder="Search layers" value={query} onChangeText={setQuery} style={styles.search} />
      <View style={styles.list}>
        <FlashList
          data={rows}
          keyExtractor={String}
          renderItem={renderRow}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textMuted" align="center" style={styles.empty}>
              No layers match “{query.trim()}”
            </Text>
          }
          contentContainerStyle={styles.listContent}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  list: { flex: 1, marginVertical: spacing.xs },
  listContent: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.xs,
  },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1.5 },
  name: { flex: 1 },
  empty: { padding: spacing.xxl },
});
