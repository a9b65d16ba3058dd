import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';
import { MathUtils } from 'three';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useToast } from '@/contexts/ToastContext';
import type { Vector } from '@/domain/manifest';
import { getOffsetRange, getUnitNormal, setCutNormal, setCutOffset } from '@/domain/viewer/cutPlanes';
import { countDecimals, formatDecimal } from '@/domain/viewer/units';
import type { CutPlane } from '@/domain/viewer/viewerState';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { createThemedStyles, radii, spacing } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';
import { NumberField } from '../chrome/NumberField';
import { ToolCard } from '../chrome/ToolCard';
import { ToolSlider } from '../chrome/ToolSlider';
import { CutPlaneTabs } from './CutPlaneTabs';

const OFFSET_STEP_COUNT = 1000;
const AXIS_OPTIONS = [
  { value: 'x', label: 'X' },
  { value: 'y', label: 'Y' },
  { value: 'z', label: 'Z' },
  { value: 'custom', label: 'Custom' },
] as const;

export function CutCard() {
  const styles = useStyles();
  const session = useViewerSession();
  const editedIndex = useScene(scene => scene.editedPlaneIndex);
  const plane = useScene(scene => scene.cutPlanes.at(scene.editedPlaneIndex));
  if (!plane) {
    return null;
  }
  return (
    <ToolCard label="Cut">
      <CutPlaneTabs />
      <View key={editedIndex} style={styles.content}>
        <View style={styles.row}>
          <SegmentedControl
            label="Cut axis"
            options={AXIS_OPTIONS}
            value={plane.axis}
            onChange={axis => session.setEditedPlaneAxis(axis)}
            style={styles.fill}
          />
          <Touchable
            onPress={() => session.replaceEditedPlane({ ...plane, flipped: !plane.flipped })}
            style={styles.flip}
          >
            <Icon icon={ArrowLeftRight} size={16} />
            <Text variant="footnote" font="semibold" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
              Flip
            </Text>
          </Touchable>
        </View>
        {plane.axis === 'custom' && <NormalRow plane={plane} />}
        <OffsetRow plane={plane} />
      </View>
    </ToolCard>
  );
}

function NormalRow({ plane }: { plane: CutPlane }) {
  const styles = useStyles();
  const session = useViewerSession();
  const showToast = useToast();

  function setCoordinate(axisIndex: number, value: number): void {
    const normal: Vector = [...plane.normal];
    normal[axisIndex] = value;
    const turnedPlane = setCutNormal(session.scene.space, plane, normal);
    if (turnedPlane === plane) {
      showToast("X, Y and Z can't all be zero", 'danger');
    }
    session.replaceEditedPlane(turnedPlane);
  }

  return (
    <View style={styles.row}>
      <RowLabel>Normal</RowLabel>
      {plane.normal.map((coordinate, axisIndex) => (
        <NumberField
          key={axisIndex}
          label={`Normal ${AXIS_OPTIONS[axisIndex].label}`}
          prefix={AXIS_OPTIONS[axisIndex].label}
          text={String(coordinate)}
          onCommit={value => setCoordinate(axisIndex, value)}
          style={styles.fill}
        />
      ))}
    </View>
  );
}

/** Offsets are shown and typed in the source file's coordinates. */
function OffsetRow({ plane }: { plane: CutPlane }) {
  const styles = useStyles();
  const session = useViewerSession();
  const showToast = useToast();
  const space = useScene(scene => scene.space);
  const { min, max } = getOffsetRange(space, plane.normal);
  const sourceShift = getUnitNormal(plane.normal).dot(space.originOffset);
  const formatOffset = (offset: number) => formatDecimal(offset + sourceShift, countDecimals(2 * space.radius));
  const setOffset = (offset: number) => session.replaceEditedPlane(setCutOffset(space, plane, offset));
  const offsetText = formatOffset(plane.offset);

  function commitTypedOffset(sourceOffset: number): void {
    const offset = sourceOffset - sourceShift;
    if (offset < min || offset > max) {
      showToast(`The model spans ${formatOffset(min)} to ${formatOffset(max)} ${space.unit}`);
    }
    setOffset(offset);
  }

  return (
    <View style={styles.row}>
      <RowLabel>Offset</RowLabel>
      <ToolSlider
        label="Cut offset"
        step={Math.round(MathUtils.inverseLerp(min, max, plane.offset) * OFFSET_STEP_COUNT)}
        stepCount={OFFSET_STEP_COUNT}
        valueText={`${offsetText} ${space.unit}`}
        onChange={step => setOffset(MathUtils.lerp(min, max, step / OFFSET_STEP_COUNT))}
      />
      <NumberField
        label="Offset"
        text={offsetText}
        suffix={space.unit}
        onCommit={commitTypedOffset}
        style={Math.max(formatOffset(min).length, formatOffset(max).length) > 6 ? styles.wideField : styles.field}
      />
    </View>
  );
}

function RowLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE} style={styles.rowLabel}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowLabel: { minWidth: 48, paddingLeft: spacing.xs },
  fill: { flex: 1 },
  flip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  field: { width: 96 },
  wideField: { width: 132 },
}));
