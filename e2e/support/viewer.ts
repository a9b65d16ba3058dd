// Operates the 3D viewer by touch.
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import type { ModelNode } from '../../dev/models/encodeGlb';
import { getButton, launchWithModel, openViewer } from './app';
import { SAMPLES_DIRECTORY } from './settings';
import { createModelFile } from './viewerModels';

const DRAG_STEP_COUNT = 20;

export interface Point {
  x: number;
  y: number;
}

/** Converts parts on the server and opens the result. */
export async function openModel(page: Page, parts: ModelNode[]): Promise<void> {
  await launchWithModel(page, createModelFile(parts));
  await openViewer(page, 'Model');
  await expect(getButton(page, 'Home')).toBeVisible();
}

export async function openSample(page: Page, fileName: string): Promise<void> {
  const { model } = await launchWithModel(page, path.join(SAMPLES_DIRECTORY, fileName));
  await openViewer(page, model.name);
  await expect(getButton(page, 'Home')).toBeVisible();
}

export async function chooseMenuItem(page: Page, menuName: 'More' | 'Standard views', itemName: string): Promise<void> {
  await getButton(page, menuName).tap();
  await page.getByRole('menuitem', { name: itemName, exact: true }).tap();
}

/** Shows a view in which lengths can be measured: orthographic, and without edges. */
export async function showFlatView(page: Page, viewName: 'Top' | 'Front'): Promise<void> {
  await chooseMenuItem(page, 'More', 'Edges');
  await chooseMenuItem(page, 'Standard views', 'Orthographic');
  await chooseMenuItem(page, 'Standard views', viewName);
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function typeNumber(page: Page, fieldName: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: fieldName, exact: true });
  await field.fill(text);
  await field.press('Enter');
}

/** Returns the point at the given fractions of a slider's or a joystick's box. */
export async function getControlPoint(page: Page, name: string, xFraction: number, yFraction = 0.5): Promise<Point> {
  const box = (await page.getByRole('slider', { name }).boundingBox())!;
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Puts one finger on each start point and moves it to its end point. Returns a function that lifts the fingers. */
export async function holdFingers(page: Page, starts: Point[], ends = starts): Promise<() => Promise<void>> {
  const devTools = await page.context().newCDPSession(page);
  const getPoints = (fraction: number) =>
    starts.map(({ x, y }, id) => ({ id, x: x + (ends[id].x - x) * fraction, y: y + (ends[id].y - y) * fraction }));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  for (let step = 1; step <= DRAG_STEP_COUNT && ends !== starts; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getPoints(step / DRAG_STEP_COUNT),
    });
  }
  return async () => void (await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }));
}

export async function dragFingers(page: Page, starts: Point[], ends: Point[]): Promise<void> {
  const liftFingers = await holdFingers(page, starts, ends);
  await liftFingers();
}

export async function dragSlider(page: Page, name: string, endFraction: number): Promise<void> {
  await dragFingers(page, [await getControlPoint(page, name, 0.5)], [await getControlPoint(page, name, endFraction)]);
}

/** Spreads two fingers vertically about center. */
export function pinchAt(page: Page, { x, y }: Point, startSpan: number, endSpan: number): Promise<void> {
  const getFingers = (span: number) => [
    { x, y: y - span / 2 },
    { x, y: y + span / 2 },
  ];
  return dragFingers(page, getFingers(startSpan), getFingers(endSpan));
}

export async function chooseLongPressItem(page: Page, point: Point, itemName: string): Promise<void> {
  const liftFinger = await holdFingers(page, [point]);
  const item = page.getByRole('menuitem', { name: itemName });
  await expect(item).toBeVisible();
  await liftFinger();
  await item.tap();
}
