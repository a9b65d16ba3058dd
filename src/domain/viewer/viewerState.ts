import { z } from 'zod';

import { lengthUnitSchema, upAxisSchema, vectorSchema } from '../manifest';

export const MAX_CUT_PLANE_COUNT = 3;
export const SPEEDS = [0.5, 1, 2] as const;

const cutPlaneSchema = z.object({
  axis: z.enum(['x', 'y', 'z', 'custom']),
  /** As the user typed it: any length but zero. */
  normal: vectorSchema.refine(normal => Math.hypot(...normal) > 0),
  /** The distance from the origin along the unit normal. */
  offset: z.number(),
  /** The side that the normal points to is removed, or the opposite side when flipped. */
  flipped: z.boolean(),
});

const standpointSchema = z.object({ eye: vectorSchema, yaw: z.number(), pitch: z.number() });

/** A missing or invalid field takes its default, so that stored state never prevents a model from opening. */
export const viewerStateSchema = z.object({
  explode: z.number().min(0).max(100).catch(0),
  cutPlanes: z.array(cutPlaneSchema).max(MAX_CUT_PLANE_COUNT).catch([]),
  mode: z.enum(['orbit', 'walk', 'fly']).catch('orbit'),
  speed: z.literal(SPEEDS).catch(1),
  /** Each ID hides its whole subtree. */
  hiddenComponentIds: z.array(z.string()).catch([]),
  orthographic: z.boolean().catch(false),
  xRay: z.boolean().catch(false),
  edges: z.boolean().catch(true),
  /** The raised walk floor, or null for the bottom of the model. */
  floorElevation: z.number().nullable().catch(null),
  /** Where walking or flying resumes. */
  standpoint: standpointSchema.nullable().catch(null),
  /** The open sheet of a drawing, or page of a document. */
  sheetIndex: z.int().nonnegative().catch(0),
  /** Null stands for the drawing's own layer visibility. */
  hiddenLayerIndices: z.array(z.int().nonnegative()).nullable().catch(null),
  /** Metres per unit, by sheet index, as calibrated from a known length. */
  calibrations: z.record(z.string(), z.number().positive()).catch({}),
  unitOverride: lengthUnitSchema.nullable().catch(null),
  upAxisOverride: upAxisSchema.nullable().catch(null),
});

export type CutPlane = z.infer<typeof cutPlaneSchema>;
export type Standpoint = z.infer<typeof standpointSchema>;
/** What is stored per model. */
export type ViewerState = z.infer<typeof viewerStateSchema>;
export type NavigationMode = ViewerState['mode'];

export type ViewerTool = 'explode' | 'cut' | 'walk' | 'tree' | 'info' | 'measure' | 'properties' | 'views';

/** The state of an open viewer. */
export interface SessionState extends ViewerState {
  activeTool: ViewerTool | null;
  selectedIndex: number | null;
  editedPlaneIndex: number;
}

/** Returns the stored fields of value, with defaults for the missing ones. */
export function parseViewerState(value: object): ViewerState {
  return viewerStateSchema.parse(value);
}

export function createSessionState(state: ViewerState): SessionState {
  return { ...state, activeTool: state.mode === 'orbit' ? null : 'walk', selectedIndex: null, editedPlaneIndex: 0 };
}
