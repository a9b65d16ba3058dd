import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { calculateCalibration, findMeasuredSpace, getMetresPerUnit } from '@/domain/review/sheetScale';
import type { SheetMeasuring } from '@/hooks/review/useSheetMeasuring';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { CalibrationDialog } from './CalibrationDialog';

/** Says which scale the latest distance uses, and calibrates that scale from it. */
export function SheetScaleRow({ measuring, sheetIndex }: { measuring: SheetMeasuring; sheetIndex: number }) {
  const { target, session, unitSystem, corrections, correctUnit } = measuring;
  const { sheets } = target;
  const [isCalibrating, setIsCalibrating] = useState(false);
  const latest = useStore(session.store, state => state.measurements.at(-1));
  const points = latest?.kind === 'distance' ? latest.points : null;
  const spaceIndex = points ? findMeasuredSpace(sheets, points[0], points[1]).sheetIndex : sheetIndex;
  const { [spaceIndex]: calibration, ...otherCalibrations } = corrections.calibrations;
  const dependsOnPoints = !points && sheets[sheetIndex].viewports.length > 0;
  const hasUnit = dependsOnPoints || getMetresPerUnit(sheets, spaceIndex, corrections) !== null;
  const setCalibrations = (calibrations: typeof otherCalibrations) => correctUnit({ ...corrections, calibrations });

  function describeScale(): string {
    if (dependsOnPoints) {
      return 'True size inside a view, paper size elsewhere';
    }
    if (calibration) {
      return 'Using your calibration';
    }
    if (!hasUnit) {
      return points ? 'This drawing has no unit' : 'No unit. Measure a known length to calibrate.';
    }
    return sheets[spaceIndex].kind === 'model' ? 'True size' : 'Size on the paper';
  }

  const renderAction = (label: string, onPress: () => void) => (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="footnote" font="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.row}>
      <Text variant="footnote" color={hasUnit ? 'textMuted' : 'warning'} style={styles.description}>
        {describeScale()}
      </Text>
      {calibration !== undefined && renderAction('Reset', () => setCalibrations(otherCalibrations))}
      {points && renderAction('Calibrate', () => setIsCalibrating(true))}
      {points && isCalibrating && (
        <CalibrationDialog
          initialUnit={unitSystem === 'metric' ? 'mm' : 'ft'}
          onCalibrate={metres =>
            setCalibrations({ ...otherCalibrations, ...calculateCalibration(sheets, points, metres) })
          }
          onClose={() => setIsCalibrating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  description: { flex: 1 },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.md },
});
