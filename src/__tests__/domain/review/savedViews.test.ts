import fc from 'fast-check';
import { mergeSavedViews, parseSavedViews, serializeSavedViews } from '@/domain/review/savedViews';

const view = { kind: 'sheet', sheetIndex: 0, center: [1, 2], extent: 3, hiddenLayerIndices: [4] };
const entrance = { id: 'a', name: 'Entrée <1>', view };

test('a view of an unknown kind is left out, and the others are kept', () => {
  const text = serializeSavedViews([{ id: 'b', name: 'Later', view: { kind: 'markup' } }, entrance]);

  expect(parseSavedViews(text)).toEqual([entrance]);
});

test('arbitrary values are never taken for views', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), views => expect(parseSavedViews(JSON.stringify({ views }))).toEqual([])),
    { seed: 1 },
  );
});

test("merging adds the new views and keeps the user's own names", () => {
  const roof = { id: 'b', name: 'Roof', view };

  expect(mergeSavedViews([entrance], [{ ...entrance, name: 'Door' }, roof])).toEqual([entrance, roof]);
});
