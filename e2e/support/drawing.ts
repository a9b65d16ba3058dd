// Operates the drawing and document viewers.
import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import type { TestFile } from './api';
import { launchWithModel, openViewer } from './app';
import { SAMPLES_DIRECTORY } from './settings';

export const PLAN_PATH = path.join(SAMPLES_DIRECTORY, 'floor-plan.dxf');
export const DRAWING_SET_PATH = path.join(SAMPLES_DIRECTORY, 'drawing-set.pdf');

/** Returns a DXF file of lines, each given as start X, start Y, end X and end Y. */
export function createDxfFile(lines: number[][]): TestFile {
  const entities = lines.map(([x1, y1, x2, y2]) => `0\nLINE\n10\n${x1}\n20\n${y1}\n11\n${x2}\n21\n${y2}\n`);
  return { name: 'Lines.dxf', buffer: Buffer.from(`0\nSECTION\n2\nENTITIES\n${entities.join('')}0\nENDSEC\n0\nEOF\n`) };
}

export function getPaths(page: Page): Locator {
  return page.getByRole('img', { name: 'Drawing' }).locator('path');
}

export async function openDrawing(page: Page, file: TestFile): Promise<void> {
  const { model } = await launchWithModel(page, file);
  await openViewer(page, model.name);
  await expect(getPaths(page).first()).toBeAttached();
}

export async function openDocument(page: Page): Promise<void> {
  const { model } = await launchWithModel(page, DRAWING_SET_PATH);
  await openViewer(page, model.name);
  await expect(page.getByRole('img', { name: 'Document' })).toBeVisible();
}

/** Returns the screen rectangle of the sheet's main content. */
export function measureContent(page: Page): Promise<DOMRect> {
  const mainTile = page.getByRole('img', { name: 'Drawing' }).locator('g').last();
  return mainTile.evaluate(group => group.getBoundingClientRect().toJSON());
}

/** Returns how much the finished picture is stretched. It is 1 once the sheet has been redrawn sharp. */
export function measurePictureScale(page: Page): Promise<number> {
  const picture = page.getByRole('img', { name: 'Drawing' }).locator('svg');
  return picture.evaluate(element => element.getBoundingClientRect().width / window.innerWidth);
}

export async function waitUntilRedrawn(page: Page): Promise<void> {
  await expect.poll(() => measurePictureScale(page)).toBeCloseTo(1, 3);
}
