import { z } from 'zod';
import { drawingSheetSchema, isDrawingSheet } from './drawing/sheet';

export const MANIFEST_ENTRY = 'manifest.json';
export const THUMBNAIL_ENTRY = 'thumbnail.png';
export const GEOMETRY_ENTRY = 'geometry.glb';

/** A package violates docs/package-format.md, or has a version that this release does not know. */
export class InvalidPackageError extends Error {
  override name = 'InvalidPackageError';
}

export const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
export const lengthUnitSchema = z.enum(['mm', 'cm', 'm', 'in', 'ft']);
export const upAxisSchema = z.enum(['x', 'y', 'z', '-x', '-y', '-z']);

const countSchema = z.int().nonnegative();

const levelSchema = z.object({
  path: z.string().regex(/^(geometry|levels\/\d+)\.glb$/),
  triangleCount: countSchema,
  byteLength: countSchema,
});

const layerSchema = z.object({
  name: z.string(),
  visible: z.boolean(),
  color: z.optional(z.string().regex(/^#[0-9a-f]{6}$/i)),
});

const pageSchema = z.object({ name: z.string() });

const manifestSchema = z
  .object({
    version: z.literal(1),
    packageId: z.string().regex(/^[\w-]{1,64}$/),
    name: z.string().min(1),
    sourceFormat: z.string().max(16).optional(),
    dimension: z.enum(['2d', '3d']),
    unit: z.enum(['mm', 'm', 'in']),
    unitAssumed: z.boolean().default(false),
    unitOverride: lengthUnitSchema.optional(),
    upAxisOverride: upAxisSchema.optional(),
    bbox: z
      .tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()])
      .refine(bbox => [0, 1, 2].every(axis => bbox[axis] <= bbox[axis + 3]), 'a minimum exceeds its maximum'),
    originOffset: vectorSchema.default([0, 0, 0]),
    precision: z.number().nonnegative().default(0),
    triangleCount: countSchema.default(0),
    components: z.custom<ManifestComponent[]>(isComponentList, 'not a pre-order list of valid components'),
    levels: z.array(levelSchema).default([]),
    storeys: z.array(z.object({ name: z.string(), elevation: z.number() })).default([]),
    layers: z.array(layerSchema),
    sheets: z.array(z.union([drawingSheetSchema, pageSchema])).default([]),
    documentPath: z.literal('document.pdf').optional(),
    warnings: z.array(z.object({ code: z.string(), detail: z.string() })).default([]),
  })
  .refine(
    ({ dimension, components, sheets, documentPath }) =>
      dimension === '3d'
        ? components.length > 0
        : documentPath !== undefined || (sheets.length > 0 && sheets.every(isDrawingSheet)),
    'the package has no content for its dimension',
  );

export type Vector = z.infer<typeof vectorSchema>;
export type LengthUnit = z.infer<typeof lengthUnitSchema>;
export type UpAxis = z.infer<typeof upAxisSchema>;
export type ManifestLevel = z.infer<typeof levelSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export interface ManifestComponent {
  id: string;
  name: string;
  parentId: string | null;
  center: Vector;
  boundingSize: Vector;
}

/** Parses and validates the text of manifest.json. Throws InvalidPackageError. */
export function parseManifest(text: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(text.replace(/^\uFEFF/, '')));
  } catch (cause) {
    throw new InvalidPackageError(`${MANIFEST_ENTRY} is invalid: ${String(cause)}`, { cause });
  }
}

/** Returns the names of the entries without which the package cannot be opened. */
export function listRequiredEntries(manifest: Manifest): string[] {
  if (manifest.dimension === '3d') {
    return [...new Set([MANIFEST_ENTRY, GEOMETRY_ENTRY, ...manifest.levels.map(level => level.path)])];
  }
  const tilePaths = manifest.sheets.filter(isDrawingSheet).flatMap(sheet => sheet.tiles.map(tile => tile.path));
  return [MANIFEST_ENTRY, ...(manifest.documentPath ? [manifest.documentPath] : tilePaths)];
}

/** A plain loop, because a schema per component would dominate the time to the first frame without a JIT. */
function isComponentList(value: unknown): boolean {
  if (!Array.isArray(value)) {
    return false;
  }
  const ids = new Set<string>();
  const ancestorIds: (string | null)[] = [null];
  let depth = 0;
  for (let index = 0; index < value.length; index++) {
    const { id, name, parentId, center, boundingSize } = value[index] ?? {};
    while (depth >= 0 && ancestorIds[depth] !== parentId) {
      depth--;
    }
    if (
      depth < 0 ||
      typeof id !== 'string' ||
      typeof name !== 'string' ||
      !isVector(center) ||
      !isVector(boundingSize)
    ) {
      return false;
    }
    ancestorIds[++depth] = id;
    ids.add(id);
  }
  return ids.size === value.length;
}

function isVector(value: unknown): boolean {
  return Array.isArray(value) && value.length === 3 && value.every(Number.isFinite);
}
