import type { LengthUnit, Vector } from '../manifest';

export const METRES_PER_UNIT: Record<LengthUnit, number> = { mm: 0.001, cm: 0.01, m: 1, in: 0.0254, ft: 0.3048 };

const SIGNIFICANT_DIGIT_COUNT = 4;
const MAX_DECIMAL_COUNT = 6;

/** Returns the number of decimals that shows a length as large as magnitude to four significant digits. */
export function countDecimals(magnitude: number): number {
  const integerDigitCount = Math.floor(Math.log10(magnitude || 1)) + 1;
  return Math.min(MAX_DECIMAL_COUNT, Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount));
}

/** Like toFixed, without a minus sign on a result of zero. */
export function formatDecimal(value: number, decimalCount: number): string {
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

/** Formats a bounding size, such as "50 × 100 × 60.5 mm". */
export function formatSize(size: number[], unit: LengthUnit): string {
  const finestDecimalCount = countDecimals(Math.max(...size) / 100);
  const lengths = size.map(length => Number(length.toFixed(Math.min(finestDecimalCount, countDecimals(length)))));
  return `${lengths.join(' × ')} ${unit}`;
}

/** Formats coordinates, such as "500000.125, 12, 0 m", with the decimals that suit a model of modelRadius. */
export function formatPosition(position: Vector, modelRadius: number, unit: LengthUnit): string {
  return `${position.map(coordinate => Number(coordinate.toFixed(countDecimals(modelRadius)))).join(', ')} ${unit}`;
}

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[-+]?(\d{1,15}(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
