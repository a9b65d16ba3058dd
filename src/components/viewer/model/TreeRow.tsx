import Box from 'lucide-react-native/icons/box';
import Boxes from 'lucide-react-native/icons/boxes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import { isLeaf, listAncestors } from '@/domain/viewer/componentTree';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const INDENT = 16;
/** Deeper rows are not indented further, which leaves room for their names. */
const MAX_INDENTED_DEPTH = 6;

interface TreeRowProps {
  componentIndex: number;
  isExpanded: boolean;
  /** A search result is not indented, and names its parent instead. */
  isSearchResult: boolean;
  onToggleExpanded: (componentIndex: number) => void;
}

export const TreeRow = memo(function TreeRow({
  componentIndex,
  isExpanded,
  isSearchResult,
  onToggleExpanded,
}: TreeRowProps) {
  const styles = useStyles();
  const session = useViewerSession();
  const { triggerHaptic } = usePlatform();
  const isSelected = useScene(scene => scene.selectedIndex === componentIndex);
  const isHidden = useScene(scene => scene.visibility.hiddenFlags[componentIndex] === 1);

  const { tree } = session.scene;
  const { name } = tree.components[componentIndex];
  const isAssembly = !isLeaf(tree, componentIndex);
  const ancestors = listAncestors(tree, componentIndex);
  const paddingLeft = isSearchResult ? spacing.md : INDENT * Math.min(ancestors.length, MAX_INDENTED_DEPTH);
  const iconColor = isSelected ? 'accent' : 'textMuted';

  function toggleSelected(): void {
    triggerHaptic('selection');
    session.updateState({ selectedIndex: isSelected ? null : componentIndex });
  }

  return (
    <View style={[styles.row, { paddingLeft }, isSelected && styles.selectedRow]}>
      {!isSearchResult && !isAssembly && <View style={styles.disclosure} />}
      {!isSearchResult && isAssembly && (
        <Touchable
          aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
          onPress={() => onToggleExpanded(componentIndex)}
          style={styles.disclosure}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textMuted" />
        </Touchable>
      )}
      <Touchable aria-label={name} aria-selected={isSelected} onPress={toggleSelected} style={styles.summary}>
        <Icon icon={isAssembly ? Boxes : Box} size={17} color={iconColor} strokeWidth={1.75} />
        <Text
          font={isSelected ? 'semibold' : 'medium'}
          color={isSelected || isHidden ? iconColor : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
          {isSearchResult && ancestors.length > 0 && (
            <Text variant="footnote" color="textMuted">{`  in ${tree.components[ancestors[0]].name}`}</Text>
          )}
        </Text>
        {isAssembly && (
          <Text variant="caption" font="mono" color="textMuted">
            {tree.leafCounts[componentIndex]}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
        onPress={() => session.setComponentHidden(componentIndex, !isHidden)}
        style={[styles.visibility, isHidden && styles.dimmed]}
      >
        <Icon icon={isHidden ? EyeOff : Eye} color={iconColor} />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, marginHorizontal: spacing.sm, borderRadius: radii.sm },
  selectedRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  disclosure: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE, marginHorizontal: -6 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  visibility: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.65 },
}));
