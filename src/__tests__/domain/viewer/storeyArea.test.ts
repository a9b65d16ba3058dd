import { buildComponentTree } from '@/domain/viewer/componentTree';
import { findStoreyArea } from '@/domain/viewer/storeyArea';

test('the area of a storey leaves out distant trees and other storeys', () => {
  const walls = Array.from({ length: 20 }, (_wall, index) => [index % 2 ? 100 : 110, index < 10 ? 50 : 58, 1.5]);
  const centers = [...walls, [-200, 0, 2], [300, 400, 2], ...Array(10).fill([0, 0, 4.5])];
  const tree = buildComponentTree(centers.map((center, index) => ({ id: String(index), parentId: null, center })));

  expect(findStoreyArea({ tree, space: { unitsPerMetre: 1 } }, 0)).toMatchObject({
    min: { x: 100, y: 50 },
    max: { x: 110, y: 58 },
  });
});
