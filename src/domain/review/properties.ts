import { z } from 'zod';

import { InvalidPackageError, type LengthUnit } from '../manifest';
import type { PackageSource } from '../packageSource';
import { METRES_PER_UNIT } from '../viewer/units';
import type { UnitSystem } from './measurementText';

const PROPERTIES_ENTRY = 'properties.json';
const PROPERTY_INDEX_ENTRY = 'properties.idx';
const OFFSET_BYTE_LENGTH = 4;
const MAX_RECORD_BYTE_LENGTH = 1024 * 1024;
/** Volume and area are measured on triangles, which approximate curved faces to about this many digits. */
const SIGNIFICANT_DIGIT_COUNT = 3;

/** From the largest unit to the smallest. */
const DISPLAY_UNITS: Record<UnitSystem, LengthUnit[]> = { metric: ['m', 'cm', 'mm'], imperial: ['ft', 'in'] };
/** A quantity is shown in the largest unit in which it has at least this value. */
const MIN_DISPLAYED_VALUES: Record<LengthUnit, number> = { m: 0.1, cm: 1, mm: 0, ft: 1, in: 0 };

const componentPropertiesSchema = z.object({
  volume: z.number().optional(),
  area: z.number().optional(),
  properties: z.array(z.object({ group: z.string().default(''), name: z.string(), value: z.string() })).default([]),
});

export type ComponentProperties = z.infer<typeof componentPropertiesSchema>;

export interface PropertyGroup {
  title: string;
  data: { name: string; value: string }[];
}

/** Reads the record of one component. A package without property entries has an empty record for each. */
export async function readComponentProperties(
  source: PackageSource,
  componentIndex: number,
): Promise<ComponentProperties> {
  if (!(await source.hasEntry(PROPERTY_INDEX_ENTRY))) {
    return { properties: [] };
  }
  const bytes = await source.readBytes(
    PROPERTY_INDEX_ENTRY,
    componentIndex * OFFSET_BYTE_LENGTH,
    2 * OFFSET_BYTE_LENGTH,
  );
  const offsets = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const start = offsets.getUint32(0, true);
  const byteLength = offsets.getUint32(OFFSET_BYTE_LENGTH, true) - start - 1;
  if (byteLength < 0 || byteLength > MAX_RECORD_BYTE_LENGTH) {
    throw new InvalidPackageError(`property record of component ${componentIndex} has byte length ${byteLength}`);
  }
  const text = new TextDecoder().decode(await source.readBytes(PROPERTIES_ENTRY, start, byteLength));
  return componentPropertiesSchema.parse(JSON.parse(text));
}

/** Formats an area (exponent 2) or a volume (exponent 3) that is given in that power of unit. */
export function formatQuantity(value: number, exponent: 2 | 3, unit: LengthUnit, system: UnitSystem): string {
  const convertTo = (target: LengthUnit) => value * (METRES_PER_UNIT[unit] / METRES_PER_UNIT[target]) ** exponent;
  const displayUnit = DISPLAY_UNITS[system].find(target => convertTo(target) >= MIN_DISPLAYED_VALUES[target]) ?? unit;
  const roundedValue = Number(convertTo(displayUnit).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return `${roundedValue} ${displayUnit}${exponent === 2 ? '²' : '³'}`;
}

/** Groups properties under their headings, in order of first appearance, with the general ones first. */
export function groupProperties(properties: ComponentProperties['properties']): PropertyGroup[] {
  const groups = new Map<string, PropertyGroup>([['', { title: 'General', data: [] }]]);
  for (const { group: title, name, value } of properties) {
    const group = groups.get(title) ?? { title, data: [] };
    group.data.push({ name, value });
    groups.set(title, group);
  }
  return [...groups.values()].filter(group => group.data.length > 0);
}
