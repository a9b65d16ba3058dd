import { useState } from 'react';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import type { LengthUnit } from '@/domain/manifest';
import { METRES_PER_UNIT, parseDecimal } from '@/domain/viewer/units';
import { UnitControl } from '../chrome/UnitControl';

interface CalibrationDialogProps {
  initialUnit: LengthUnit;
  onCalibrate: (trueMetres: number) => void;
  onClose: () => void;
}

export function CalibrationDialog({ initialUnit, onCalibrate, onClose }: CalibrationDialogProps) {
  const [text, setText] = useState('');
  const [unit, setUnit] = useState(initialUnit);
  const [error, setError] = useState<string | null>(null);

  function applyLength(): void {
    const length = parseDecimal(text);
    if (length === null || length <= 0) {
      setError('Enter a length above 0, such as 12.5');
    } else {
      onCalibrate(length * METRES_PER_UNIT[unit]);
      onClose();
    }
  }

  return (
    <Dialog
      visible
      title="Calibrate"
      message="Enter the true length of the distance you just measured."
      dismissible={text === ''}
      actions={[{ label: 'Set scale', onPress: applyLength }]}
      onClose={onClose}
    >
      <TextField label="True length" value={text} error={error} onChangeText={setText} inputMode="decimal" autoFocus />
      <UnitControl unit={unit} onChange={setUnit} />
    </Dialog>
  );
}
