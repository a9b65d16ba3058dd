import { captureModelView } from '@/domain/review/modelView';
import { loadSavedViews, updateSavedViews } from '@/store/savedViewStore';
import { openHeadlessViewer } from '../../../dev/platform/openHeadlessViewer';
import { createRecordingGl } from '../support/FakeGlSurface';
import { createTableSource } from '../support/viewerFixtures';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1194, height: 834 };

async function openSession(screen) {
  const { session } = await openHeadlessViewer(createTableSource(), createRecordingGl().surface, screen, 1);
  session.viewport.advanceFrame(0);
  return session;
}

function captureSettledView(session) {
  while (session.viewport.advanceFrame(0.1));
  return captureModelView(session.scene, session.viewport.rig.camera);
}

async function createSectionView() {
  const session = await openSession(PHONE);
  session.addCutPlane();
  session.setComponentHidden(2, true);
  session.updateState({ explode: 80 });
  session.showStandardView('back');
  return captureSettledView(session);
}

test('a view saved on a phone shows the same on a tablet', async () => {
  const view = await createSectionView();
  const session = await openSession(TABLET);

  session.showSavedView(view);

  expect(captureSettledView(session)).toEqual({ ...view, extent: expect.closeTo(view.extent) });
});

test('the move to a view passes through intermediate explode values', async () => {
  const session = await openSession(PHONE);

  session.showSavedView(await createSectionView());
  session.viewport.advanceFrame(0.1);

  expect(session.scene.explode).toBeGreaterThan(0);
  expect(session.scene.explode).toBeLessThan(80);
});

test('a view saved while flying returns to the same standpoint', async () => {
  const session = await openSession(PHONE);
  session.setMode('fly');
  const view = captureSettledView(session);
  session.showStandardView('top');

  session.showSavedView(view);

  expect(captureSettledView(session)).toMatchObject({ mode: 'fly', target: view.target.map(x => expect.closeTo(x)) });
});

test('views that are too large to store leave the stored ones unchanged', async () => {
  const stored = [{ id: 'a', name: 'Section', view: await createSectionView() }];
  await updateSavedViews('table', () => stored);

  await expect(updateSavedViews('table', () => Array(10_000).fill(stored[0]))).rejects.toThrow(RangeError);

  expect((await loadSavedViews('table')).map(view => view.name)).toEqual(['Section']);
});
