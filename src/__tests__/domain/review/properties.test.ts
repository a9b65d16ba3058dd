import { formatQuantity, groupProperties, readComponentProperties } from '@/domain/review/properties';
import { createTableSource, TABLE_ENTRIES } from '../../support/viewerFixtures';

test('the index locates the record of each component', async () => {
  const records = JSON.parse(Buffer.from(TABLE_ENTRIES['properties.json']).toString());

  const actual = await Promise.all(
    records.map((_record, index) => readComponentProperties(createTableSource(), index)),
  );

  expect(actual).toMatchObject(records);
});

test('a package without property entries has empty records', async () => {
  const source = createTableSource({}, { 'properties.idx': undefined, 'properties.json': undefined });

  expect(await readComponentProperties(source, 1)).toEqual({ properties: [] });
});

test('a record with an impossible length is refused', async () => {
  const source = createTableSource({}, { 'properties.idx': new Uint8Array([0, 0, 0, 0, 255, 255, 255, 255]) });

  await expect(readComponentProperties(source, 0)).rejects.toThrow('has byte length 4294967294');
});

test.each([
  [6000, 3, 'mm', 'metric', '6 cm³'],
  [785.398, 3, 'mm', 'metric', '785 mm³'],
  [31.26, 2, 'm', 'metric', '31.3 m²'],
  [645.16, 2, 'mm', 'imperial', '1 in²'],
  [3456, 3, 'in', 'imperial', '2 ft³'],
])('%d to the power %d in %s is shown in the %s system as %s', (value, exponent, unit, system, expected) => {
  expect(formatQuantity(value, exponent, unit, system)).toBe(expected);
});

test('general properties come before the property sets', () => {
  const groups = groupProperties([
    { group: 'Pset_WallCommon', name: 'FireRating', value: 'EI 60' },
    { group: '', name: 'Type', value: 'IfcWall' },
  ]);

  expect(groups.map(group => group.title)).toEqual(['General', 'Pset_WallCommon']);
});
