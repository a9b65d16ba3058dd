import { Color, SRGBColorSpace } from 'three';
import { type DrawingSheet, getLongSide } from './sheet';
import type { Paint } from './tileSvg';

const MIN_LINE_CONTRAST = 3.5;
/** A fill on a dark sheet stays dark enough for the foreground colour to be read on it. */
const MAX_DARK_AREA_CONTRAST = 2.6;
const MIX_STEP = 0.04;

/** In points. Thin strokes are also several times faster to draw in software than wide ones. */
const MIN_STROKE_WIDTH = 0.6;
/** Line weights are shown as on a plot with this long side, in millimetres. */
const PLOT_SIDE = 420;
/** Zooming in widens lines only until a plotted millimetre has this many points. */
const MAX_POINTS_PER_MILLIMETRE = 4;

/** Adapts the colours of a drawing, which were chosen for a black screen or for white paper, to a background. */
export class SheetPalette {
  private readonly cache = new Map<string, string>();

  constructor(
    readonly background: string,
    readonly foreground: string,
  ) {}

  /** An undefined color is the foreground. */
  getColor(paint: Paint, color: string | undefined): string {
    if (paint === 'mask' || color === undefined) {
      return paint === 'mask' ? this.background : this.foreground;
    }
    const key = paint + color;
    const adapted = this.cache.get(key) ?? `#${this.adaptColor(paint, new Color(color)).getHexString()}`;
    this.cache.set(key, adapted);
    return adapted;
  }

  private adaptColor(paint: Paint, color: Color): Color {
    const background = new Color(this.background);
    const foreground = new Color(this.foreground);
    const isDark = getLuminance(background) < getLuminance(foreground);
    const { h, s, l } = color.getHSL({ h: 0, s: 0, l: 0 }, SRGBColorSpace);
    if (paint === 'area') {
      // A pale tint on paper is a faint tint on a dark sheet.
      if (isDark && l > 0.5) {
        color.setHSL(h, s, 1 - l, SRGBColorSpace).add(background);
      }
      while (isDark && calculateContrast(color, background) > MAX_DARK_AREA_CONTRAST) {
        color.lerp(background, MIX_STEP);
      }
      return color;
    }
    // Black ink is white on a dark sheet.
    if (isDark && l < 0.5 && calculateContrast(color, background) < MIN_LINE_CONTRAST) {
      color.setHSL(h, s, 1 - l, SRGBColorSpace);
    }
    while (calculateContrast(color, background) < MIN_LINE_CONTRAST) {
      color.lerp(foreground, MIX_STEP);
    }
    return color;
  }
}

function getLuminance({ r, g, b }: Color): number {
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** Returns the WCAG contrast ratio. */
export function calculateContrast(first: Color, second: Color): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the points that one millimetre of line weight takes when sheet is shown at scale. */
export function getWeightScale(sheet: DrawingSheet, scale: number): number {
  return Math.min((getLongSide(sheet.fitBounds) * scale) / PLOT_SIDE, MAX_POINTS_PER_MILLIMETRE);
}

/** Returns the width of a stroke in points. */
export function getStrokeWidth(weight: number, weightScale: number): number {
  return Math.max(weight * weightScale, MIN_STROKE_WIDTH);
}
