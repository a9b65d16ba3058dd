import { z } from 'zod';

const pointSchema = z.tuple([z.number(), z.number()]);

const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .refine(([minX, minY, maxX, maxY]) => minX <= maxX && minY <= maxY, 'a minimum exceeds its maximum');

const extentSchema = boundsSchema.refine(([minX, minY, maxX, maxY]) => minX < maxX || minY < maxY, 'a single point');

const tileSchema = z.object({
  path: z.string().regex(/^(sheets|tiles)\/[\w-]+\.svg$/),
  parentIndex: z.int().nonnegative().nullable(),
  bounds: boundsSchema,
  origin: pointSchema,
  step: z.number().positive(),
  tolerance: z.number().nonnegative(),
  pointCount: z.int().nonnegative(),
  elementCount: z.int().nonnegative(),
});

/** A sheet of a drawing's manifest. docs/package-format.md explains each field. */
export const drawingSheetSchema = z.object({
  name: z.string(),
  path: z.string().regex(/^sheets\/[\w-]+\.svg$/),
  kind: z.enum(['model', 'layout']),
  millimetresPerUnit: z.number().positive(),
  unitAssumed: z.boolean(),
  precision: z.number().positive(),
  bounds: extentSchema,
  fitBounds: extentSchema,
  viewports: z.array(z.object({ outline: z.array(pointSchema).min(3), scale: z.number().positive() })),
  tiles: z
    .array(tileSchema)
    .min(1)
    .refine(tiles => tiles.every((tile, index) => (tile.parentIndex ?? -1) < index), 'a tile precedes its parent'),
});

/** Minimum X and Y, then maximum X and Y, in sheet units with Y up. */
export type Bounds = z.infer<typeof boundsSchema>;
export type Tile = z.infer<typeof tileSchema>;
export type DrawingSheet = z.infer<typeof drawingSheetSchema>;

/** Tells a drawing's sheet from a PDF's page. */
export function isDrawingSheet(sheet: { name: string }): sheet is DrawingSheet {
  return 'tiles' in sheet;
}

export function getLongSide([minX, minY, maxX, maxY]: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}
