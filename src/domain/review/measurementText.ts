import { METRES_PER_UNIT } from '../viewer/units';
import { calculateAngle, type Measurement, type MeasurePoint, type Offset } from './measurement';

export type UnitSystem = 'metric' | 'imperial';

const INCHES_PER_FOOT = 12;
const MIN_METRES_SHOWN_IN_METRES = 2;
/** The most decimals shown, however precise the package is. */
const MAX_DECIMAL_COUNTS = { millimetres: 2, metres: 3, inches: 3, feetAndInches: 2, units: 3, degrees: 1 };

export interface MeasurementText {
  value: string;
  /** The lengths along the axes, for a distance. */
  deltas: string[];
}

/** Rounds value to the finest power of ten that its uncertainty cannot change. */
function roundToUncertainty(value: number, uncertainty: number, maxDecimalCount: number): number {
  const decimalCount = Math.min(maxDecimalCount, Math.floor(-Math.log10(2 * uncertainty)));
  return Number((Math.round(value * 10 ** decimalCount) / 10 ** decimalCount).toFixed(Math.max(0, decimalCount)));
}

function formatInches(inches: number, uncertainty: number): string {
  const roundedInches = roundToUncertainty(inches, uncertainty, MAX_DECIMAL_COUNTS.feetAndInches);
  if (roundedInches < INCHES_PER_FOOT) {
    return `${roundToUncertainty(inches, uncertainty, MAX_DECIMAL_COUNTS.inches)} in`;
  }
  const remainder = roundToUncertainty(roundedInches % INCHES_PER_FOOT, 0, MAX_DECIMAL_COUNTS.feetAndInches);
  return `${Math.floor(roundedInches / INCHES_PER_FOOT)} ft ${remainder} in`;
}

/** Returns a formatter for the length of offset and for its deltas, so that metric values share one unit. */
function createLengthFormatter(offset: Offset, system: UnitSystem): (length: number) => string {
  const { deltas, uncertainty, metresPerUnit } = offset;
  if (metresPerUnit === null) {
    return length => `${roundToUncertainty(length, uncertainty, MAX_DECIMAL_COUNTS.units)} units`;
  }
  if (system === 'imperial') {
    const factor = metresPerUnit / METRES_PER_UNIT.in;
    return length => formatInches(length * factor, uncertainty * factor);
  }
  const unit = Math.hypot(...deltas) * metresPerUnit >= MIN_METRES_SHOWN_IN_METRES ? 'm' : 'mm';
  const factor = metresPerUnit / METRES_PER_UNIT[unit];
  const maxDecimalCount = unit === 'm' ? MAX_DECIMAL_COUNTS.metres : MAX_DECIMAL_COUNTS.millimetres;
  return length => `${roundToUncertainty(length * factor, uncertainty * factor, maxDecimalCount)} ${unit}`;
}

export function formatOffset(offset: Offset, system: UnitSystem): MeasurementText {
  const formatLength = createLengthFormatter(offset, system);
  return {
    value: formatLength(Math.hypot(...offset.deltas)),
    deltas: offset.deltas.map(delta => formatLength(Math.abs(delta))),
  };
}

export function formatMeasurement(
  { kind, points }: Measurement,
  calculateOffset: (start: MeasurePoint, end: MeasurePoint) => Offset,
  system: UnitSystem,
): MeasurementText {
  if (kind === 'distance') {
    return formatOffset(calculateOffset(points[0], points[1]), system);
  }
  const { degrees, uncertainty } = calculateAngle(
    calculateOffset(points[1], points[0]),
    calculateOffset(points[1], points[2]),
  );
  return { value: `${roundToUncertainty(degrees, uncertainty, MAX_DECIMAL_COUNTS.degrees)}°`, deltas: [] };
}
