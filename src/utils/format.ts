import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

const FORMAT_ALIASES = new Map([
  ['stp', 'STEP'],
  ['igs', 'IGES'],
  ['wrl', 'VRML'],
]);

/** Formats a size in binary units, with one decimal below 10: `434 KB`, `2.4 MB`, `120 MB`. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${value.toFixed(unitIndex > 0 && value < 9.95 ? 1 : 0)} ${SIZE_UNITS[unitIndex]}`;
}

/** Formats `count` with a noun that has a regular plural: `1 credit`, `1,200 components`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(timestamp: string): string {
  return isToday(timestamp) ? 'Today' : format(timestamp, isThisYear(timestamp) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDateTime(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'MMM d, HH:mm' : 'MMM d, yyyy, HH:mm');
}

/** Formats whole seconds as `m:ss`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `sourceFormat` is a lower-case extension, or null for a shared package that does not record its source. */
export function formatSourceFormat(sourceFormat: string | null): string {
  return sourceFormat ? (FORMAT_ALIASES.get(sourceFormat) ?? sourceFormat.toUpperCase()) : 'CADPKG';
}
