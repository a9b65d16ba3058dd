// Prints a 3DM file in centimetres, without render meshes. The argument is a path from which rhino3dm resolves.
import { createRequire } from 'node:module';

const rhino = await createRequire(process.argv[2])('rhino3dm')();
const file = new rhino.File3dm();
file.settings().modelUnitSystem = rhino.UnitSystem.Centimeters;

function addLayer(name, visible) {
  return file.layers().add(Object.assign(new rhino.Layer(), { name, visible, color: { r: 0, g: 0, b: 255, a: 255 } }));
}

const layerIndex = addLayer('Pièces', true);
const createAttributes = fields => Object.assign(new rhino.ObjectAttributes(), { layerIndex }, fields);
const createCube = side => rhino.Brep.createFromBoundingBox(new rhino.BoundingBox([0, 0, 0], [side, side, side]));

file.objects().add(
  rhino.Brep.createFromSphere(new rhino.Sphere([0, 0, 0], 5)),
  createAttributes({
    name: '球',
    objectColor: { r: 255, g: 0, b: 0, a: 255 },
    colorSource: rhino.ObjectColorSource.ColorFromObject,
  }),
);
file.objects().add(rhino.Extrusion.create(new rhino.Circle(2).toNurbsCurve(), 7, true), createAttributes({ name: 'Pipe' }));

const sheet = new rhino.Mesh();
for (const [x, y] of [[0, 0], [3, 0], [3, 2], [0, 2]]) {
  sheet.vertices().add(x, y, 0);
}
sheet.faces().addQuadFace(0, 1, 2, 3);
file.objects().add(sheet, createAttributes({ name: 'Sheet' }));

const blockIndex = file.instanceDefinitions().add('Peg', '', '', '', [0, 0, 0], [createCube(1)], [createAttributes({})]);
const blockId = file.instanceDefinitions().get(blockIndex).id;
for (const x of [20, 40]) {
  file.objects().add(new rhino.InstanceReference(blockId, rhino.Transform.translationXYZ(x, 0, 0)), createAttributes({}));
}

file.objects().add(createCube(500), createAttributes({ name: 'Stock', layerIndex: addLayer('Hidden', false) }));
process.stdout.write(file.toByteArray());
