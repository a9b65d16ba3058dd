import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import List from 'lucide-react-native/icons/list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { getComponentSize } from '@/domain/viewer/modelSpace';
import { formatSize } from '@/domain/viewer/units';
import { DOUBLE_TAP_DELAY_MS } from '@/hooks/viewer/useCanvasGesture';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { FactRow } from '../chrome/FactRow';
import { ToolCard } from '../chrome/ToolCard';

/** The selected component while no tool is open. It lies over the stage, so that a tap does not move the model. */
export function SelectionCard() {
  const selectedIndex = useScene(scene => scene.selectedIndex);
  const hasSelection = selectedIndex !== null;
  const [isShown, setIsShown] = useState(hasSelection);

  // A card that appeared at once could catch the second tap of a double tap.
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(hasSelection), DOUBLE_TAP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasSelection]);

  return (
    isShown &&
    hasSelection && (
      <ToolCard label="Selection">
        <SelectionDetails componentIndex={selectedIndex} />
      </ToolCard>
    )
  );
}

export function SelectionDetails({ componentIndex }: { componentIndex: number }) {
  const session = useViewerSession();
  const space = useScene(scene => scene.space);
  const component = useScene(scene => scene.tree.components[componentIndex]);
  const isHidden = useScene(scene => scene.visibility.hiddenFlags[componentIndex] === 1);
  return (
    <View style={styles.details}>
      <Text aria-live="polite" variant="headline" font="semibold" numberOfLines={2}>
        {component.name}
      </Text>
      <FactRow label="Bounding size" value={formatSize(getComponentSize(space, component), space.unit)} />
      <View style={styles.actions}>
        <Button
          label="Isolate"
          icon={Focus}
          variant="secondary"
          onPress={() => session.isolateComponent(componentIndex)}
          style={styles.action}
        />
        <Button
          label={isHidden ? 'Show' : 'Hide'}
          icon={isHidden ? Eye : EyeOff}
          variant="secondary"
          onPress={() => session.setComponentHidden(componentIndex, !isHidden)}
          style={styles.action}
        />
        <IconButton
          icon={List}
          label="Properties"
          variant="outline"
          onPress={() => session.updateState({ activeTool: 'properties' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
