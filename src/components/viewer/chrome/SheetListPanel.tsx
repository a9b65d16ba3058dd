import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { ViewerPanel } from './ViewerPanel';

/** The list opens with this many rows above the selected one. */
const LEADING_ROW_COUNT = 3;

interface SheetRow {
  name: string;
  icon: LucideIcon;
  detail?: string;
}

interface SheetListPanelProps {
  title: string;
  rows: SheetRow[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** Lists the sheets of a drawing or the pages of a document. */
export function SheetListPanel({ title, rows, selectedIndex, onSelect, onClose }: SheetListPanelProps) {
  const styles = useStyles();

  function renderRow({ item: { name, icon, detail }, index }: { item: SheetRow; index: number }) {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Icon icon={isSelected ? Check : icon} color={isSelected ? 'accent' : 'textMuted'} />
        <Text
          font={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      </Touchable>
    );
  }

  return (
    <ViewerPanel title={title} subtitle={`${selectedIndex + 1} of ${rows.length}`} onClose={onClose}>
      <View role="radiogroup" style={styles.list}>
        <FlashList
          data={rows}
          renderItem={renderRow}
          initialScrollIndex={Math.max(0, selectedIndex - LEADING_ROW_COUNT)}
        />
      </View>
    </ViewerPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flex: 1, marginVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  selectedRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  name: { flex: 1 },
}));
