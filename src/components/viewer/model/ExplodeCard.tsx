import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { ToolCard } from '../chrome/ToolCard';
import { ToolSlider } from '../chrome/ToolSlider';

export function ExplodeCard() {
  const styles = useStyles();
  const session = useViewerSession();
  const percent = useScene(scene => scene.explode);
  const setPercent = (explode: number) => session.updateState({ explode });

  if (session.scene.tree.totalLeafCount < 2) {
    return (
      <ToolCard label="Explode" contentStyle={styles.empty}>
        <Text font="semibold">Nothing to explode</Text>
        <Text variant="footnote" color="textMuted">
          This model has a single component. Use Cut to look inside it.
        </Text>
      </ToolCard>
    );
  }
  return (
    <ToolCard label="Explode" contentStyle={styles.content}>
      <View style={styles.row}>
        <Text font="semibold">Explode</Text>
        <Touchable onPress={() => setPercent(0)} style={styles.reset}>
          <Icon icon={RotateCcw} size={16} color="textMuted" />
          <Text variant="footnote" font="semibold" color="textMuted">
            Reset
          </Text>
        </Touchable>
      </View>
      <View style={styles.row}>
        <ToolSlider
          label="Explode distance"
          step={percent}
          stepCount={100}
          valueText={`${percent}%`}
          onChange={setPercent}
        />
        <View style={styles.value}>
          <Text variant="footnote" font="mono" align="center">
            {percent}%
          </Text>
        </View>
      </View>
    </ToolCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  empty: { gap: spacing.xs, padding: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.lg },
  reset: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  value: { minWidth: 50, padding: 7, borderRadius: radii.sm, backgroundColor: colors.background },
}));
