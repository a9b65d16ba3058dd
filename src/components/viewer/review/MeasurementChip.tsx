import Ruler from 'lucide-react-native/icons/ruler';
import { useStore } from 'zustand';
import type { MeasureSession } from '@/store/MeasureSession';
import { formatCount } from '@/utils/format';
import { StatusChip } from '../chrome/StatusChip';

export function MeasurementChip({ session }: { session: MeasureSession }) {
  const count = useStore(session.store, state => state.measurements.length);
  return (
    count > 0 && (
      <StatusChip icon={Ruler} label={formatCount(count, 'measurement')} onClear={() => session.clearMeasurements()} />
    )
  );
}
