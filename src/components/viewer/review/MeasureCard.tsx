import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import type { MeasurementKind } from '@/domain/review/measurement';
import { formatMeasurement, type MeasurementText, type UnitSystem } from '@/domain/review/measurementText';
import type { MeasureSession } from '@/store/MeasureSession';
import { setPreferences } from '@/store/preferencesStore';
import { spacing } from '@/theme';
import { ToolCard } from '../chrome/ToolCard';
import { ReviewCardHeader } from './ReviewCardHeader';

const KINDS = [
  { value: 'distance', label: 'Distance' },
  { value: 'angle', label: 'Angle' },
] as const;
const UNIT_SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'ft/in' },
] as const;
const PROMPTS: Record<MeasurementKind, string[]> = {
  distance: ['Tap the first point', 'Tap the second point'],
  angle: ['Tap a point on one side', 'Tap the corner of the angle', 'Tap a point on the other side'],
};
const AXES = [
  { label: 'X', color: 'danger' },
  { label: 'Y', color: 'success' },
  { label: 'Z', color: 'info' },
] as const;

interface MeasureCardProps {
  session: MeasureSession;
  unitSystem: UnitSystem;
  onClose: () => void;
  /** Further controls below the result. */
  children?: ReactNode;
}

export function MeasureCard({ session, unitSystem, onClose, children }: MeasureCardProps) {
  const kind = useStore(session.store, state => state.kind);
  const pendingPointCount = useStore(session.store, state => state.pendingPoints.length);
  const latest = useStore(session.store, state => state.measurements.at(-1));

  useEffect(() => () => session.discardPendingPoints(), [session]);

  return (
    <ToolCard label="Measure">
      <ReviewCardHeader title="Measure" onClose={onClose}>
        {latest && (
          <IconButton
            icon={Trash}
            label="Clear measurements"
            variant="compact"
            onPress={() => session.clearMeasurements()}
          />
        )}
        {(latest || pendingPointCount > 0) && (
          <IconButton icon={Undo} label="Undo" variant="compact" onPress={() => session.undoLastStep()} />
        )}
      </ReviewCardHeader>
      <View style={styles.content}>
        <View accessible role="status" aria-live="polite" style={styles.result}>
          {latest?.kind === kind && pendingPointCount === 0 ? (
            <Result {...formatMeasurement(latest, session.target.calculateOffset, unitSystem)} />
          ) : (
            <>
              <Text font="medium">{PROMPTS[kind][pendingPointCount]}</Text>
              <Text variant="footnote" color="textMuted">
                Hold and drag to use the magnifier.
              </Text>
            </>
          )}
        </View>
        {children}
        <View style={styles.options}>
          <SegmentedControl
            label="Measurement"
            options={KINDS}
            value={kind}
            onChange={value => session.setKind(value)}
            style={styles.option}
          />
          <SegmentedControl
            label="Units"
            options={UNIT_SYSTEMS}
            value={unitSystem}
            onChange={value => setPreferences({ unitSystem: value })}
            style={styles.option}
          />
        </View>
      </View>
    </ToolCard>
  );
}

function Result({ value, deltas }: MeasurementText) {
  return (
    <>
      <Text variant="title" font="monoBold">
        {value}
      </Text>
      <View style={styles.deltas}>
        {deltas.map((delta, axis) => (
          <Text key={axis} variant="footnote" font="mono">
            <Text variant="footnote" font="monoBold" color={AXES[axis].color}>
              {AXES[axis].label}
            </Text>{' '}
            {delta}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  // A prompt and a result take the same height, so the model does not move between two taps.
  result: { justifyContent: 'center', minHeight: 48, paddingHorizontal: spacing.xs },
  deltas: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
