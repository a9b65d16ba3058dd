import { act, render, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TileCache } from '@/domain/drawing/TileCache';
import { useSheetCamera } from '@/hooks/viewer/useSheetCamera';
import { useSheetFrame } from '@/hooks/viewer/useSheetFrame';
import { createPlanSource, PLAN_MANIFEST } from '../support/drawingFixtures';

const [sheet] = PLAN_MANIFEST.sheets;
const stage = { x: 0, y: 0, width: 390, height: 844 };

function Canvas({ cache, onRender }) {
  const { settledCamera, gesture } = useSheetCamera(sheet, stage, null);
  onRender(useSheetFrame(cache, sheet, settledCamera, stage)?.camera.offsetX);
  return (
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>
  );
}

/** Drags the sheet 60 points to the right, and keeps the finger down. */
async function beginPan() {
  const [source, onRender] = [createPlanSource(), jest.fn()];
  render(
    <GestureHandlerRootView>
      <ErrorBoundary fallback={null}>
        <Canvas cache={new TileCache(source)} onRender={onRender} />
      </ErrorBoundary>
    </GestureHandlerRootView>,
  );
  await waitFor(() => expect(onRender).toHaveBeenCalledWith(expect.any(Number)));
  const [fittedOffset] = onRender.mock.lastCall;
  onRender.mockClear();
  const { handlers } = getByGestureTestId('sheet-pan');
  await act(async () => {
    handlers.onBegin({});
    handlers.onStart({});
    [10, 20, 30].forEach(changeX => handlers.onChange({ changeX, changeY: 0 }));
  });
  return { source, onRender, fittedOffset, handlers };
}

test('nothing is rendered during a gesture', async () => {
  const { onRender } = await beginPan();

  expect(onRender).not.toHaveBeenCalled();
});

test('the end of a gesture redraws the sheet without reading it again', async () => {
  const { source, onRender, fittedOffset, handlers } = await beginPan();

  await act(async () => handlers.onFinalize({ velocityX: 0, velocityY: 0 }));

  await waitFor(() => expect(onRender).toHaveBeenLastCalledWith(expect.closeTo(fittedOffset + 60)));
  expect(source.readText).toHaveBeenCalledTimes(1);
});
