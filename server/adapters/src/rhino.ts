/**
 * Writes the layers, materials, blocks and objects of a Rhino file as JSON lines: the tables first, then one line per
 * object. A surface is written as its saved render mesh, or as NURBS data if it has none.
 *
 * Usage: rhino.js INPUT_3DM OUTPUT_JSONL
 */
import { appendFileSync, openSync, readFileSync } from 'node:fs';

import type { File3dm, File3dmObject } from 'rhino3dm';

import { describeGeometry } from './rhino/geometry.js';
import { findEnumName, listItems, rhino } from './rhino/library.js';

function describeTables(file: File3dm) {
  return {
    unit: findEnumName(rhino.UnitSystem, file.settings().modelUnitSystem),
    tolerance: file.settings().modelAbsoluteTolerance,
    layers: listItems(file.layers()).map(({ id, index, parentLayerId, name, visible, color, renderMaterialIndex }) => ({
      id,
      index,
      parentId: parentLayerId,
      name,
      visible,
      color,
      materialIndex: renderMaterialIndex,
    })),
    materials: listItems(file.materials()).map(({ name, diffuseColor, transparency }) => ({
      name,
      color: diffuseColor,
      transparency,
    })),
    blocks: listItems(file.instanceDefinitions()).map(block => ({
      id: block.id,
      name: block.name,
      objectIds: block.getObjectIds(),
      linkedFile: block.sourceArchive,
    })),
  };
}

function describeObject(object: File3dmObject) {
  const attributes = object.attributes();
  return {
    id: attributes.id,
    name: attributes.name,
    layerIndex: attributes.layerIndex,
    visible: attributes.visible && attributes.activeSpace !== rhino.ActiveSpace.PageSpace,
    color: attributes.objectColor,
    colorSource: findEnumName(rhino.ObjectColorSource, attributes.colorSource),
    materialIndex: attributes.materialIndex,
    materialSource: findEnumName(rhino.ObjectMaterialSource, attributes.materialSource),
    ...describeGeometry(object.geometry()),
  };
}

const [inputPath, outputPath] = process.argv.slice(2);
const output = openSync(outputPath, 'w');
const file: File3dm | null = rhino.File3dm.fromByteArray(readFileSync(inputPath));
// An empty output tells the caller that the file could not be read.
if (file) {
  appendFileSync(output, `${JSON.stringify(describeTables(file))}\n`);
  for (const object of listItems(file.objects())) {
    appendFileSync(output, `${JSON.stringify(describeObject(object))}\n`);
  }
}
