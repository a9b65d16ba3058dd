import { InvalidPackageError } from '../manifest';

export type Paint = 'stroke' | 'ink' | 'area' | 'mask';

export interface TileElement {
  layerIndex: number;
  paint: Paint;
  /** #rrggbb, or undefined for the foreground colour. */
  color: string | undefined;
  opacity: number;
  /** The plotted width of a stroke in millimetres. */
  weight: number;
  /** SVG path data on the tile's integer grid. */
  pathData: string;
}

const ATTRIBUTES_PATTERN = new RegExp(
  '^<path data-layer="(\\d+)" data-paint="(stroke|ink|area|mask)"(?: data-weight="(\\d\\.\\d+)" stroke-width="\\d+")? ' +
    '(?:fill|stroke)="(?:currentColor|(#[0-9a-f]{6}))"(?: \\w+-opacity="(\\d\\.\\d+)")?',
);

const FIRST_PAIR = '-?\\d+[ -]\\d+';
const NEXT_PAIR = '[ -]\\d+[ -]\\d+';
/**
 * Finds a command with the wrong arguments, on which react-native-svg's Android parser would crash the app. A search
 * needs no backtracking stack, unlike a match of the whole path.
 */
const BAD_COMMAND_PATTERN = new RegExp(
  `[Mml](?!${FIRST_PAIR}[mlqcz"])|q(?!${FIRST_PAIR}${NEXT_PAIR}[mlqcz"])|` +
    `c(?!${FIRST_PAIR}${NEXT_PAIR}${NEXT_PAIR}[mlqcz"])|z(?![m"])`,
);

/** Parses the subset of SVG that docs/package-format.md specifies. Throws InvalidPackageError. */
export function parseTileSvg(text: string): TileElement[] {
  const lines = text.trimEnd().split('\n');
  if (!lines[0].startsWith('<svg ') || lines.at(-1) !== '</svg>') {
    throw new InvalidPackageError('tile is not a complete SVG document');
  }
  return lines.slice(1, -1).map(parseElement);
}

function parseElement(line: string, index: number): TileElement {
  const attributes = ATTRIBUTES_PATTERN.exec(line);
  const start = line.indexOf(' d="M') + ' d="'.length;
  const quotedData = line.slice(start, line.indexOf('"', start) + 1);
  if (!attributes || !quotedData.startsWith('M') || BAD_COMMAND_PATTERN.test(quotedData)) {
    throw new InvalidPackageError(`tile element ${index} is malformed`);
  }
  const [, layerIndex, paint, weight = '0', color, opacity = '1'] = attributes;
  return {
    layerIndex: Number(layerIndex),
    paint: paint as Paint,
    color,
    opacity: Number(opacity),
    weight: Number(weight),
    pathData: quotedData.slice(0, -1),
  };
}
