/** A touch that moves further than this is a drag, in the 3D viewer and on a sheet. */
export const DRAG_THRESHOLD_POINTS = 6;
/** The greatest distance between the two taps of a double tap. */
export const DOUBLE_TAP_DISTANCE_POINTS = 30;
