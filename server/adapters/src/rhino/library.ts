import { createRequire } from 'node:module';

import type { Mesh, SubD } from 'rhino3dm';

// These overloads exist at run time, but rhino3dm's generated declarations lack them.
declare module 'rhino3dm' {
  interface SubD {
    subdivide(levelCount: number): boolean;
  }
}

type Library = Omit<typeof import('rhino3dm'), 'default'> & {
  Mesh: { createFromSubDControlNet(subd: SubD, hasTextureCoordinates: boolean): Mesh };
};

const loadLibrary: () => Promise<Library> = createRequire(import.meta.url)('rhino3dm');

export const rhino = await loadLibrary();

export function listItems<Item>(list: { count: number; get(index: number): Item }): Item[] {
  return Array.from({ length: list.count }, (_, index) => list.get(index));
}

export function findEnumName(enumeration: object, value: unknown): string | undefined {
  return Object.entries(enumeration).find(([, member]) => member === value)?.[0];
}
