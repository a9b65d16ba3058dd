import { Box3, Vector3 } from 'three';
import { upAxisSchema } from '@/domain/manifest';
import { explodeExtent, measureLeafExtents } from '@/domain/viewer/explode';
import { getComponentBoxes, updateScene } from '@/domain/viewer/scene';
import { parseViewerState } from '@/domain/viewer/viewerState';
import { createTableScene } from '../../support/viewerFixtures';

// The tray's centre is (250, 200, 735), and the assembly's (500, 300, 375).
test.each([
  [0, [250, 200, 735]],
  [50, [62.5, 125, 1005]],
  [100, [-125, 50, 1275]],
])(
  'at %i percent, explode moves a part by 1.5 times that share of its distance from the centre',
  (explode, expected) => {
    const [box] = getComponentBoxes(createTableScene({ explode }), 8);
    expect(box.getCenter(new Vector3()).toArray()).toEqual(expected);
  },
);

test('the shared extent of many leaves bounds them when exploded', () => {
  const { space } = createTableScene();
  const leaves = Array.from({ length: 1001 }, (_leaf, x) => ({ center: [x, 300, 375], boundingSize: [2, 2, 2] }));
  const boxes = measureLeafExtents(space, leaves).map(extent => explodeExtent(extent, space.center, 100));
  expect(boxes).toEqual([new Box3(new Vector3(-751, 299, 374), new Vector3(1751, 301, 376))]);
});

test('only visible parts are framed', () => {
  expect(updateScene(createTableScene(), { hiddenComponentIds: ['2', '5'] }).boxes).toHaveLength(2);
});

test('with everything hidden, the whole model is framed', () => {
  const scene = createTableScene({ hiddenComponentIds: ['0'] });
  expect(scene.boxes).toEqual([scene.space.bounds]);
});

test.each(upAxisSchema.options)('the up axis %s is turned to +Z without mirroring', upAxisOverride => {
  const { rotation } = createTableScene({ upAxisOverride }).space;
  const axis = Object.assign(new Vector3(), { [upAxisOverride.at(-1)]: upAxisOverride.length === 1 ? 1 : -1 });
  expect(axis.applyMatrix4(rotation).z).toBe(1);
  expect(rotation.determinant()).toBe(1);
});

test("the user's unit correction takes precedence over the sender's", () => {
  expect(createTableScene({}, { unitOverride: 'cm' }).space.unit).toBe('cm');
  expect(createTableScene({ unitOverride: 'ft' }, { unitOverride: 'cm' }).space.unit).toBe('ft');
});

test('an invalid field of the stored state takes its default, and the others are kept', () => {
  expect(parseViewerState({ explode: 400, speed: 2 })).toMatchObject({ explode: 0, speed: 2 });
});
