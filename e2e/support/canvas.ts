import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

/** The smallest difference of one colour channel that is not noise. */
const CHANNEL_THRESHOLD = 24;

/** Captures the middle half of the screen, which holds the model and none of the viewer's controls. */
export async function captureModelArea(page: Page): Promise<PNG> {
  const { width, height } = page.viewportSize()!;
  return PNG.sync.read(await page.screenshot({ clip: { x: 0, y: height / 4, width, height: height / 2 } }));
}

function calculatePixelFraction(image: PNG, predicate: (byteOffset: number) => boolean): number {
  let pixelCount = 0;
  for (let byteOffset = 0; byteOffset < image.data.length; byteOffset += 4) {
    pixelCount += Number(predicate(byteOffset));
  }
  return pixelCount / (image.width * image.height);
}

function arePixelsDifferent(left: PNG, leftOffset: number, right: PNG, rightOffset: number): boolean {
  return [0, 1, 2].some(
    channel => Math.abs(left.data[leftOffset + channel] - right.data[rightOffset + channel]) > CHANNEL_THRESHOLD,
  );
}

/** The background is a vertical gradient, so a pixel belongs to the model if it differs from the first of its row. */
export function calculateModelCoverage(image: PNG): number {
  return calculatePixelFraction(image, offset =>
    arePixelsDifferent(image, offset, image, offset - (offset % (image.width * 4))),
  );
}

export function calculateColorCoverage(image: PNG): number {
  return calculatePixelFraction(image, offset => {
    const channels = image.data.subarray(offset, offset + 3);
    return Math.max(...channels) - Math.min(...channels) > 2 * CHANNEL_THRESHOLD;
  });
}

export function calculateDifference(before: PNG, after: PNG): number {
  return calculatePixelFraction(before, offset => arePixelsDifferent(before, offset, after, offset));
}

/** Waits until the viewer has replaced its loading thumbnail with a rendered model. */
export async function expectModelRendered(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: '3D model' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect.poll(async () => calculateModelCoverage(await captureModelArea(page))).toBeGreaterThan(0.05);
}
