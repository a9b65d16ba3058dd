import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PackageViewer } from '@/components/viewer/PackageViewer';
import { PlatformContext } from '@/contexts/PlatformContext';
import { ToastContext } from '@/contexts/ToastContext';
import { createQueryClient } from '@/services/queryClient';
import { loadViewerState, readManifestOverrides } from '@/store/viewerStateStore';
import { FakeGlSurface } from '../../support/FakeGlSurface';
import { createFakePlatform } from '../../support/fakePlatform';
import { createTableSource, TABLE_ENTRIES, TABLE_MANIFEST } from '../../support/viewerFixtures';

const [fullLevel, reducedLevel] = TABLE_MANIFEST.levels;

beforeEach(() => AsyncStorage.clear());

function renderViewer(source) {
  const recorders = [];
  const GlSurface = props => <FakeGlSurface {...props} onRecorderCreate={recorder => recorders.push(recorder)} />;
  const platform = { ...createFakePlatform(), GlSurface };
  const showToast = jest.fn();
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <ToastContext value={showToast}>
          <QueryClientProvider client={createQueryClient()}>
            <Profiler id="viewer" onRender={onRender}>
              <PackageViewer
                modelId="table"
                title="My table"
                sourceFormat="step"
                sourceSizeBytes={2048}
                source={source}
                onBack={jest.fn()}
              />
            </Profiler>
          </QueryClientProvider>
        </ToastContext>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  return { platform, recorders, showToast, onRender };
}

async function layOutCanvas() {
  const canvas = await screen.findByLabelText('3D model', { includeHiddenElements: true });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

async function openViewer(manifestChanges?) {
  const viewer = renderViewer(createTableSource(manifestChanges));
  await layOutCanvas();
  await screen.findByRole('button', { name: 'Home' });
  return { ...viewer, recorder: viewer.recorders[0] };
}

function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

function typeNumber(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

function dragCanvas() {
  fireGestureHandler(
    getByGestureTestId('camera-drag'),
    [10, 20, 30].map(translationX => ({ translationX })),
  );
}

describe('opening', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('a bad manifest gives an error screen', async () => {
    renderViewer(createTableSource({ version: 2 }));
    expect(await screen.findByText("This file can't be opened")).toBeVisible();
  });

  test('truncated geometry gives an error screen', async () => {
    renderViewer(createTableSource({}, { 'geometry.glb': TABLE_ENTRIES['geometry.glb'].slice(0, -100) }));
    await layOutCanvas();
    expect(await screen.findByText("This file can't be opened")).toBeVisible();
  });

  test('a model beyond the memory budget opens at lower detail and says so', async () => {
    await openViewer({ levels: [{ ...fullLevel, byteLength: 3e9 }, reducedLevel] });
    expect(screen.getByText('Lower detail on this device')).toBeVisible();
  });

  test('a model with no level within the memory budget explains why it cannot open', async () => {
    renderViewer(createTableSource({ levels: [{ ...fullLevel, byteLength: 3e9 }] }));
    expect(await screen.findByText('Too large for this device')).toBeVisible();
  });
});

describe('rendering', () => {
  test('a camera gesture draws frames without rendering React', async () => {
    const { recorder, onRender } = await openViewer();
    await waitFor(() => expect(recorder.frameCount).toBeGreaterThanOrEqual(9));
    onRender.mockClear();
    recorder.resetCounts();

    dragCanvas();

    await waitFor(() => expect(recorder.frameCount).toBeGreaterThan(2));
    expect(onRender).not.toHaveBeenCalled();
  });

  test('nothing is drawn in the background, and drawing resumes on return', async () => {
    const { platform, recorder } = await openViewer();
    await act(async () => platform.foreground.emit(false));
    recorder.resetCounts();

    press('Cut');
    await waitFor(async () => expect((await loadViewerState('table')).cutPlanes).toHaveLength(1));
    expect(recorder.frameCount).toBe(0);

    await act(async () => platform.foreground.emit(true));
    await waitFor(() => expect(recorder.frameCount).toBeGreaterThan(0));
  });

  test('each of 20 closed viewers has freed its buffers, programs and render targets', async () => {
    for (let round = 0; round < 20; round++) {
      const { recorder } = await openViewer();
      screen.unmount();
      // three keeps four placeholder textures and three scratch framebuffers for as long as their context lives.
      const expected = [...Array(3).fill('createFramebuffer'), ...Array(4).fill('createTexture')];
      await waitFor(() => expect([...recorder.liveObjects].map(object => object.name).sort()).toEqual(expected));
    }
  });
});

describe('tools', () => {
  test('a model with one component has nothing to explode', async () => {
    const chain = TABLE_MANIFEST.components.map((component, index) => ({
      ...component,
      parentId: index ? `${index - 1}` : null,
    }));
    await openViewer({ components: chain });
    press('Explode');
    expect(screen.getByText('Nothing to explode')).toBeVisible();
  });

  test('a typed offset outside the model is limited, with a message', async () => {
    const { showToast } = await openViewer();
    press('Cut');
    typeNumber('Offset', '9000');
    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('750');
    expect(showToast).toHaveBeenCalledWith('The model spans 0 to 750 mm');
  });

  test('a typed offset that is not a number changes nothing, with a message', async () => {
    const { showToast } = await openViewer();
    press('Cut');
    typeNumber('Offset', 'top');
    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('375');
    expect(showToast).toHaveBeenCalledWith('Enter a number, such as 12.5', 'danger');
  });

  test("offsets are shown in the source file's coordinates", async () => {
    await openViewer({ originOffset: [0, 0, 500_000] });
    press('Cut');
    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('500375');
  });

  test('Walk suggests Fly for a model under 2 m', async () => {
    await openViewer();
    press('Walk/Fly');
    press('Fly instead');
    expect(screen.getByRole('radio', { name: 'Fly' })).toBeChecked();
  });

  test('choosing a storey stands 1.7 m above it, inside the model', async () => {
    await openViewer();
    press('Walk/Fly');
    press(/Storey/);
    press('Table top', 'menuitem');
    screen.unmount();
    expect((await loadViewerState('table')).standpoint.eye.map(Math.round)).toEqual([500, 300, 720 + 1700]);
  });

  test('Info shows the size, the assumed unit, the source and the warnings', async () => {
    await openViewer();
    press('Info');
    for (const text of [
      '1000 × 600 × 750 mm',
      'Millimetres (assumed)',
      'STEP · 2.0 KB',
      'The file drawer.step is missing.',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('corrections of the unit and the up axis are kept for sharing', async () => {
    await openViewer();
    press('Info');
    press('in', 'radio');
    press('Y', 'radio');
    expect(screen.getByText('1000 × 750 × 600 in')).toBeVisible();
    screen.unmount();
    expect(await readManifestOverrides('table')).toEqual({ unitOverride: 'in', upAxisOverride: 'y' });
  });

  test('explode, mode and speed are restored when the model is reopened', async () => {
    await openViewer();
    press('Explode');
    fireEvent(screen.getByLabelText('Explode distance'), 'valueChange', 70);
    press('Walk/Fly');
    press('2×', 'radio');
    screen.unmount();

    await openViewer();
    expect(screen.getByText('Exploded 70%')).toBeVisible();
    expect(screen.getByRole('radio', { name: '2×' })).toBeChecked();
  });
});

describe('model tree', () => {
  beforeEach(async () => {
    await openViewer();
    press('Tree');
    // FlashList reports its first layout on the next animation frame.
    await act(() => new Promise(requestAnimationFrame));
  });

  test('each occurrence of a part hides on its own', () => {
    press('Expand Left legs');
    press('Hide Front leg');
    press('Expand Right legs');
    expect(screen.getByRole('button', { name: 'Show Front leg' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide Front leg' })).toBeOnTheScreen();
  });

  test('Isolate hides every other part, and Show all brings them back', () => {
    press('Left legs');
    press('Isolate');
    expect(screen.getByText('4 hidden')).toBeVisible();
    press('Show all');
    expect(screen.queryByText('4 hidden')).toBeNull();
  });

  test('a search result can be selected to read its bounding size', () => {
    fireEvent.changeText(screen.getByLabelText('Search components'), 'cafe');
    expect(screen.queryByText('Glass top')).toBeNull();
    press('Café tray');
    expect(screen.getByText('300 × 200 × 30 mm')).toBeVisible();
  });

  test('a search without results says so', () => {
    fireEvent.changeText(screen.getByLabelText('Search components'), 'drawer');
    expect(screen.getByText('No components match “drawer”')).toBeVisible();
  });
});
