import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type LengthUnit, lengthUnitSchema } from '@/domain/manifest';

const UNIT_OPTIONS = lengthUnitSchema.options.map(unit => ({ value: unit, label: unit }));

export function UnitControl({ unit, onChange }: { unit: LengthUnit; onChange: (unit: LengthUnit) => void }) {
  return <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={onChange} />;
}
