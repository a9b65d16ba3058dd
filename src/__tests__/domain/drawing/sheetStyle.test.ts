import fc from 'fast-check';
import { Color } from 'three';
import { calculateContrast } from '@/domain/drawing/sheetStyle';
import { sheetPalettes } from '@/theme/viewerTokens';

const anyColor = fc.integer({ min: 0, max: 0xffffff }).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);

function getContrast(first, second) {
  return calculateContrast(new Color(first), new Color(second));
}

test.each(Object.entries(sheetPalettes))('every line colour is readable on a %s sheet', (_scheme, palette) => {
  const property = fc.property(anyColor, color => {
    expect(getContrast(palette.getColor('stroke', color), palette.background)).toBeGreaterThan(3);
  });
  fc.assert(property, { seed: 1, examples: [[undefined], ['#ffff00'], ['#0000ff'], ['#ffffff'], ['#000000']] });
});

test('foreground text is readable on every fill of a dark sheet', () => {
  const { dark } = sheetPalettes;
  const property = fc.property(anyColor, color => {
    expect(getContrast(dark.getColor('area', color), dark.foreground)).toBeGreaterThan(4.5);
  });
  fc.assert(property, { seed: 1, examples: [['#ffffff']] });
});

test('a mask has the colour of the sheet', () => {
  expect(sheetPalettes.dark.getColor('mask', '#ffffff')).toBe(sheetPalettes.dark.background);
});
