import { z } from 'zod';

import { createNameSchema } from '../formInputs';
import { upAxisSchema, vectorSchema } from '../manifest';
import { viewerStateSchema } from '../viewer/viewerState';

export const SAVED_VIEWS_ENTRY = 'views.json';
export const MAX_SAVED_VIEW_COUNT = 50;
const MAX_VIEW_NAME_LENGTH = 60;

export const viewNameSchema = createNameSchema(MAX_VIEW_NAME_LENGTH);

const indexSchema = z.int().nonnegative();

const modelViewSchema = viewerStateSchema
  .pick({ explode: true, cutPlanes: true, mode: true, orthographic: true, xRay: true, floorElevation: true })
  .extend({
    kind: z.literal('model'),
    upAxis: upAxisSchema,
    target: vectorSchema,
    yaw: z.number(),
    pitch: z.number(),
    /** The length that the shorter side of the stage covers at target, so that a view suits every screen. */
    extent: z.number().positive(),
    /** Half-open ranges of component indices. */
    hiddenRanges: z.array(z.tuple([indexSchema, indexSchema])),
  });

const sheetViewSchema = z.object({
  kind: z.literal('sheet'),
  sheetIndex: indexSchema,
  center: z.tuple([z.number(), z.number()]),
  extent: z.number().positive(),
  hiddenLayerIndices: z.array(indexSchema),
});

const savedViewSchema = z.object({
  id: z.string().min(1).max(64),
  name: viewNameSchema,
  view: z.discriminatedUnion('kind', [modelViewSchema, sheetViewSchema]),
});

export type ModelView = z.infer<typeof modelViewSchema>;
export type SheetView = z.infer<typeof sheetViewSchema>;
export type SavedView = z.infer<typeof savedViewSchema>;

/** Parses the content of SAVED_VIEWS_ENTRY, leaving out invalid views. Throws if text is not such a document. */
export function parseSavedViews(text: string): SavedView[] {
  const { views } = z.object({ views: z.array(z.unknown()) }).parse(JSON.parse(text));
  return views.slice(0, MAX_SAVED_VIEW_COUNT).flatMap(view => savedViewSchema.safeParse(view).data ?? []);
}

export function serializeSavedViews(views: SavedView[]): string {
  return JSON.stringify({ views });
}

/** Appends the received views that are new, as far as the limit allows. The user's own views never change. */
export function mergeSavedViews(ownViews: SavedView[], receivedViews: SavedView[]): SavedView[] {
  const views = [...ownViews, ...receivedViews];
  return views
    .filter((view, index) => views.findIndex(other => other.id === view.id) === index)
    .slice(0, MAX_SAVED_VIEW_COUNT);
}
