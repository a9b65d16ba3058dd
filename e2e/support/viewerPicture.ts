// Measures the pixels of the 3D canvas, without the controls that float over it.
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { Color } from 'three';

/** Caps and the selected part are orange. */
const HUES = { orange: 25, green: 120, cyan: 180, blue: 240, magenta: 300 };
const HUE_TOLERANCE = 28;
/** The background and the edges are greyer than this. */
const MIN_CHROMA = 36;

export type Hue = keyof typeof HUES;

/** Waits until the camera has stopped and the picture has been refined, and returns it. */
export async function capturePicture(page: Page): Promise<PNG> {
  const dataUrl = await page.locator('canvas').evaluate(async (canvas: HTMLCanvasElement) => {
    let previous = '';
    for (;;) {
      for (let frameIndex = 0; frameIndex < 12; frameIndex++) {
        await new Promise(requestAnimationFrame);
      }
      const current = canvas.toDataURL();
      if (current === previous) {
        return current;
      }
      previous = current;
    }
  });
  return PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

function readColor({ data, width }: PNG, x: number, y: number): [number, number, number] {
  const offset = 4 * (Math.round(y) * width + Math.round(x));
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns undefined for the background. */
export function getHueAt(picture: PNG, x: number, y: number): Hue | undefined {
  const [red, green, blue] = readColor(picture, x, y);
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) {
    return undefined;
  }
  const degrees = 360 * new Color(red / 255, green / 255, blue / 255).getHSL({ h: 0, s: 0, l: 0 }).h;
  return (Object.keys(HUES) as Hue[]).find(hue => Math.abs(HUES[hue] - degrees) < HUE_TOLERANCE);
}

/** Measures the pixels that have hue. x and y are their centroid. */
export function measureRegion(picture: PNG, hue: Hue) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  const sums = { x: 0, y: 0, brightness: 0 };
  let area = 0;
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      if (getHueAt(picture, x, y) === hue) {
        area++;
        sums.x += x;
        sums.y += y;
        sums.brightness += Math.max(...readColor(picture, x, y));
        bounds.left = Math.min(bounds.left, x);
        bounds.right = Math.max(bounds.right, x + 1);
        bounds.top = Math.min(bounds.top, y);
        bounds.bottom = y + 1;
      }
    }
  }
  const size = { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
  return { ...bounds, ...size, area, x: sums.x / area, y: sums.y / area, brightness: sums.brightness / area };
}

/** Returns the darkest and the lightest green channel in a small square. On a cap these are its hatch and its fill. */
export function measureGreenRange(picture: PNG, x: number, y: number): { min: number; max: number } {
  const values = Array.from(
    { length: 400 },
    (_value, index) => readColor(picture, x - 10 + (index % 20), y - 10 + index / 20)[1],
  );
  return { min: Math.min(...values), max: Math.max(...values) };
}
