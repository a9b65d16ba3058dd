import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import Plane from 'lucide-react-native/icons/plane';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { findStorey, getFloorElevation, isTooSmallToWalk } from '@/domain/viewer/firstPerson';
import { countDecimals, formatDecimal } from '@/domain/viewer/units';
import { type NavigationMode, SPEEDS } from '@/domain/viewer/viewerState';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { ToolCard } from '../chrome/ToolCard';

const MODE_OPTIONS = [
  { value: 'walk', label: 'Walk', icon: Footprints },
  { value: 'fly', label: 'Fly', icon: Plane },
] as const;
const SPEED_OPTIONS = SPEEDS.map(speed => ({ value: speed, label: `${speed}×` }));
/** Elevations get the decimals of a length of this size. */
const TYPICAL_ELEVATION_METRES = 10;

export function WalkCard({ onChooseStorey }: { onChooseStorey: () => void }) {
  const styles = useStyles();
  const session = useViewerSession();
  const scene = useScene(current => current);
  const { space, mode, speed, floorElevation } = scene;
  const hasStoreys = space.storeys.length > 0;
  const sourceElevation = getFloorElevation(scene) + space.originOffset.z;

  return (
    <ToolCard label="Walk and fly" contentStyle={styles.content}>
      <View style={styles.row}>
        <SegmentedControl<NavigationMode>
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={newMode => session.setMode(newMode)}
          style={styles.segments}
        />
        <SegmentedControl
          label="Speed"
          options={SPEED_OPTIONS}
          value={speed}
          onChange={newSpeed => session.updateState({ speed: newSpeed })}
          style={styles.segments}
        />
      </View>
      {(hasStoreys || floorElevation !== null) && (
        <Touchable onPress={onChooseStorey} style={styles.storey}>
          <Icon icon={Layers} color="textMuted" />
          <Text variant="footnote" color="textMuted">
            {hasStoreys ? 'Storey' : 'Floor'}
          </Text>
          <Text variant="footnote" font="semibold" numberOfLines={1} style={styles.storeyName}>
            {floorElevation === null ? 'Lowest point' : (findStorey(scene)?.name ?? 'Chosen surface')}
          </Text>
          <Text variant="footnote" font="mono" color="textMuted">
            {formatDecimal(sourceElevation, countDecimals(TYPICAL_ELEVATION_METRES * space.unitsPerMetre))} {space.unit}
          </Text>
          <Icon icon={ChevronsUpDown} size={16} color="textMuted" />
        </Touchable>
      )}
      {mode === 'walk' && isTooSmallToWalk(space) && (
        <Banner
          tone="info"
          icon={Plane}
          title="Too small to walk in"
          action={{ label: 'Fly instead', onPress: () => session.setMode('fly') }}
        />
      )}
    </ToolCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.sm, padding: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  segments: { flexGrow: 1 },
  storey: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  storeyName: { flex: 1 },
}));
