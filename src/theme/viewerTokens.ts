import { SheetPalette } from '@/domain/drawing/sheetStyle';
import { type ColorScheme, FLOATING_SHADOW, palettes, type ThemeColors } from './tokens';

/** Colours that lie on a model or stand for an axis are the same in both themes. */
const MODEL_COLORS = {
  accent: palettes.dark.accent,
  edge: '#0B0C0E',
  caps: ['#FF8F40', '#FFC266', '#E66133', '#FFCC85'],
} as const;

export const AXIS_COLORS = { X: '#FF8080', Y: '#4CD68F', Z: '#6CB0FF', label: '#14161A' } as const;

export const JOYSTICK_COLORS = {
  base: 'rgba(24, 25, 27, 0.6)',
  border: 'rgba(255, 255, 255, 0.25)',
  arrow: 'rgba(255, 255, 255, 0.8)',
  knob: palettes.dark.text,
  heldKnob: palettes.dark.accent,
  label: palettes.dark.onAccent,
} as const;

/** Controls that float over the model keep their size, so their labels grow less than other text. */
export const OVERLAY_FONT_SCALE = 1.2;

function createCanvasColors({ canvasTop, canvasBottom, text }: ThemeColors) {
  return { ...MODEL_COLORS, top: canvasTop, bottom: canvasBottom, xRayEdge: text };
}

export const canvasPalettes = {
  dark: createCanvasColors(palettes.dark),
  light: createCanvasColors(palettes.light),
} satisfies Record<ColorScheme, object>;

export const sheetPalettes: Record<ColorScheme, SheetPalette> = {
  dark: new SheetPalette(palettes.dark.background, palettes.dark.text),
  light: new SheetPalette(palettes.light.surface, palettes.light.text),
};

/** Returns the style of a surface that floats over the canvas. */
export function createFloatingStyle(colors: ThemeColors, borderRadius: number) {
  return {
    borderRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  };
}
