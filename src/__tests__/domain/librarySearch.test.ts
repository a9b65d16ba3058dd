import { searchItems, sortModels } from '@/domain/librarySearch';

test.each([
  ['cafe', ['Café roof']],
  ['ROOF café', ['Café roof']],
  ['齿轮', ['齿轮箱']],
  ['(v2)', ['Pump (v2)']],
  ['cafe pump', []],
  ['  ', ['Café roof', '齿轮箱', 'Pump (v2)']],
])('query "%s" matches %j', (query, expected) => {
  expect(searchItems(['Café roof', '齿轮箱', 'Pump (v2)'], query, name => name)).toEqual(expected);
});

test('names sort without case or diacritics, and numbers by value', () => {
  const models = ['Part 10', 'part 2', 'Flange', 'Écrou'].map(name => ({ name, createdAt: '' }));

  expect(sortModels(models, 'name').map(model => model.name)).toEqual(['Écrou', 'Flange', 'part 2', 'Part 10']);
});

test('newest first compares instants across time zones', () => {
  const models = [
    { name: 'older', createdAt: '2026-01-08T14:00:00+02:00' },
    { name: 'newer', createdAt: '2026-01-08T13:00:00Z' },
  ];

  expect(sortModels(models, 'newest').map(model => model.name)).toEqual(['newer', 'older']);
});
