import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PackageViewer } from '@/components/viewer/PackageViewer';
import { PlatformContext } from '@/contexts/PlatformContext';
import { ToastContext } from '@/contexts/ToastContext';
import { createPlanSource, PLAN_MANIFEST } from '../../support/drawingFixtures';
import { createFakePlatform } from '../../support/fakePlatform';

jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

function renderViewer(manifestChanges = {}) {
  const source = createPlanSource({ 'manifest.json': JSON.stringify({ ...PLAN_MANIFEST, ...manifestChanges }) });
  render(
    <GestureHandlerRootView>
      <PlatformContext value={createFakePlatform()}>
        <ToastContext value={jest.fn()}>
          <PackageViewer modelId="plan" title="Plan" sourceFormat={null} source={source} onBack={jest.fn()} />
        </ToastContext>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  // A list finishes its layout in the frames after it mounts.
  await act(() => jest.runOnlyPendingTimersAsync());
}

describe('a drawing', () => {
  function listHiddenLayers() {
    return screen.queryAllByRole('switch', { checked: false }).map(row => row.props.accessibilityLabel);
  }

  async function openLayers() {
    renderViewer();
    await press('Layers');
  }

  test("starts from the file's own layer visibility", async () => {
    await openLayers();

    expect(listHiddenLayers()).toEqual(['E-LITE']);
  });

  test('remembers which layers are hidden', async () => {
    await openLayers();
    await press('Show all');
    await press('A-DOOR', 'switch');
    screen.unmount();

    await openLayers();

    expect(listHiddenLayers()).toEqual(['A-DOOR']);
  });

  test('finds layers by name', async () => {
    await openLayers();

    fireEvent.changeText(screen.getByPlaceholderText('Search layers'), 'wall');

    expect(screen.getAllByRole('switch')).toHaveLength(2);
  });

  test('gives the paper size of a chosen layout', async () => {
    renderViewer();
    await press('Sheets');
    await press('A-101 Plan', 'radio');
    await press('Close');

    await press('Info');

    expect(screen.getByText('400 × 277 mm')).toBeOnTheScreen();
  });

  test('keeps its numbers when the unit is corrected', async () => {
    renderViewer();
    await press('Info');

    await press('cm', 'radio');

    expect(screen.getByText('13376 × 14177 cm')).toBeOnTheScreen();
  });

  test('lists what the conversion left out', async () => {
    renderViewer({ warnings: [{ code: 'ENTITY_UNSUPPORTED', detail: 'Left out 2 attached images.' }] });

    await press('Info');

    expect(screen.getByText(/Left out 2 attached images/)).toBeOnTheScreen();
  });
});

describe('a PDF', () => {
  async function fireViewEvent(name, value) {
    fireEvent(await screen.findByTestId('pdf-view', { includeHiddenElements: true }), name, value);
  }

  async function openDocument() {
    renderViewer({ documentPath: 'document.pdf', sheets: [], layers: [] });
    await fireViewEvent('load', 3);
  }

  test('shows the page that is chosen from the list', async () => {
    await openDocument();

    await press('Pages');
    await press('Page 3', 'radio');

    expect(screen.getByTestId('pdf-view')).toHaveTextContent('file:///document.pdf#2');
  });

  test('cannot go past a last page that was reached by swiping', async () => {
    await openDocument();

    await fireViewEvent('pageChange', 2);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('reopens at the page that was last shown', async () => {
    await openDocument();
    await press('Next');
    screen.unmount();

    await openDocument();

    expect(screen.getByTestId('pdf-view')).toHaveTextContent('file:///document.pdf#1');
  });

  test('says so when it cannot be drawn', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    await openDocument();

    await fireViewEvent('error', new Error('bad cross-reference table'));

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
  });
});
