import { readFileSync } from 'node:fs';
import { describeFailure } from '@/services/conversionFailure';

function listConversionErrorCodes() {
  const [enumeration] = / +- FORMAT_NOT_SUPPORTED\n( +- \w+\n)+/.exec(readFileSync('server/api/openapi.yaml', 'utf8'));
  return enumeration.match(/\w+/g);
}

test('every conversion error code of the API has its own title', () => {
  const errorCodes = [...listConversionErrorCodes(), 'CODE_OF_A_LATER_RELEASE'];
  const titles = errorCodes.map(
    errorCode => describeFailure({ errorCode, sourceFormat: 'step', missingFiles: [] }).title,
  );

  expect([...new Set(titles)]).toEqual(titles);
});

test.each([
  ['rvt', 'IFC'],
  ['nwd', 'IFC'],
  ['dwg', 'DXF or PDF'],
  ['sldprt', 'STEP'],
])('the advice for a .%s file is to export %s', (sourceFormat, expected) => {
  const { advice } = describeFailure({ errorCode: 'NO_DISPLAY_GEOMETRY', sourceFormat, missingFiles: [] });

  expect(advice).toContain(`Export it as ${expected} `);
});

test('missing files are named, with the advice to upload a ZIP', () => {
  const missingFiles = Array.from({ length: 10 }, (_, index) => `${index}.ipt`);

  expect(describeFailure({ errorCode: 'REFERENCED_FILES_MISSING', sourceFormat: 'iam', missingFiles })).toMatchObject({
    cause: 'This assembly also needs 0.ipt, 1.ipt, 2.ipt, 3.ipt, 4.ipt, 5.ipt, 6.ipt, 7.ipt and 2 more.',
    advice: expect.stringContaining('ZIP'),
  });
});
