import { parseTileSvg } from '@/domain/drawing/tileSvg';
import { InvalidPackageError } from '@/domain/manifest';
import { PLAN_MANIFEST, readPlanEntry } from '../../support/drawingFixtures';

function createTile(pathData) {
  const attributes = 'data-layer="2" data-paint="area" fill="#ff0000" fill-opacity="0.41"';
  return `<svg viewBox="0 0 9 9">\n<path ${attributes} d="${pathData}"/>\n</svg>\n`;
}

test('every element that the server wrote is read', () => {
  const [tile] = PLAN_MANIFEST.sheets[1].tiles;

  expect(parseTileSvg(readPlanEntry(tile.path))).toHaveLength(tile.elementCount);
});

test('an element keeps its layer, paint and path', () => {
  const pathData = 'M1 2l3-4q1 2 3 4c-1-2 3 4 5 6zm1 1l0 0';

  expect(parseTileSvg(createTile(pathData))).toEqual([
    { layerIndex: 2, paint: 'area', color: '#ff0000', opacity: 0.41, weight: 0, pathData },
  ]);
});

test.each(['l1 2', 'M1', 'M1 2q1 2', 'M1 2x', 'M1 2z3'])('the path %s never reaches the native parser', pathData => {
  expect(() => parseTileSvg(createTile(pathData))).toThrow(InvalidPackageError);
});
