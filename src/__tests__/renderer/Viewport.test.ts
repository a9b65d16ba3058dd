import { openHeadlessViewer } from '../../../dev/platform/openHeadlessViewer';
import { createRecordingGl } from '../support/FakeGlSurface';
import { createTableSource, TABLE_MANIFEST } from '../support/viewerFixtures';

const FRAME_SECONDS = 1 / 60;
const [fullLevel, reducedLevel] = TABLE_MANIFEST.levels;
const LARGE_MODEL = { levels: [{ ...fullLevel, triangleCount: 10_000_000 }, reducedLevel] };

async function openViewer(manifestChanges?) {
  const recorder = createRecordingGl();
  const viewer = await openHeadlessViewer(
    createTableSource(manifestChanges),
    recorder.surface,
    { width: 390, height: 844 },
    3,
  );
  const { viewport } = viewer.session;

  /** Advances until the viewport is idle, and returns the triangle count of each presented frame. */
  function drawUntilIdle() {
    const triangleCounts = [];
    for (let isRunning = true; isRunning;) {
      recorder.resetCounts();
      isRunning = viewport.advanceFrame(FRAME_SECONDS);
      triangleCounts.push(...Array(recorder.frameCount).fill(recorder.triangleCount));
    }
    return triangleCounts;
  }
  return { ...viewer, recorder, viewport, drawUntilIdle };
}

test('a change draws one frame, then eight anti-aliasing samples, then nothing', async () => {
  const { drawUntilIdle } = await openViewer();
  expect(drawUntilIdle()).toEqual(Array(9).fill(fullLevel.triangleCount));
  expect(drawUntilIdle()).toEqual([]);
});

test('a large model is drawn reduced in motion and whole at rest', async () => {
  const { model, drawUntilIdle } = await openViewer(LARGE_MODEL);
  await model.loadRestLevel();
  expect(drawUntilIdle()).toEqual([reducedLevel.triangleCount, ...Array(8).fill(fullLevel.triangleCount)]);
});

test('a large model is drawn reduced until its full detail is loaded', async () => {
  const { drawUntilIdle } = await openViewer(LARGE_MODEL);
  expect(drawUntilIdle()).toEqual(Array(9).fill(reducedLevel.triangleCount));
});

test('the picture is not refined while a finger rests on it', async () => {
  const { viewport, drawUntilIdle } = await openViewer();
  viewport.beginDrag('orbit', { x: 100, y: 100 });
  expect(drawUntilIdle()).toHaveLength(1);
});

test.each([
  ['orbiting', session => session.viewport.rig.applyDrag('orbit', { x: 5, y: 5 })],
  ['zooming', session => session.viewport.rig.applyZoom(1.1)],
  ['exploding', session => session.updateState({ explode: 40 })],
  ['moving a cut', session => session.replaceEditedPlane({ ...session.scene.cutPlanes[0], offset: 100 })],
])('%s uploads nothing', async (_action, act) => {
  const { session, viewport, recorder, drawUntilIdle } = await openViewer();
  session.toggleTool('cut');
  drawUntilIdle();
  recorder.resetCounts();

  act(session);
  viewport.advanceFrame(FRAME_SECONDS);

  expect(recorder).toMatchObject({ frameCount: 1, uploadCount: 0 });
});

test('a model that is closed while it loads uploads nothing more', async () => {
  const { model, recorder } = await openViewer(LARGE_MODEL);
  recorder.resetCounts();

  const loading = model.loadRestLevel();
  model.dispose();
  await loading;

  expect(recorder.uploadCount).toBe(0);
});
