/**
 * Converts a DWG file to DXF with LibreDWG.
 *
 * Usage: dwg.js INPUT_DWG OUTPUT_DXF OUTPUT_JSON
 *
 * OUTPUT_JSON holds what LibreDWG reads but its DXF writer loses: which layers are off, and the entities of custom
 * classes with their stored graphics. Neither output is written if the file cannot be read.
 */
import { Dwg_File_Type, Dwg_Object_Type, LibreDwg } from '@mlightcad/libredwg-web';
import { readFileSync, writeFileSync } from 'node:fs';

const ENTITY_SUPERTYPE = 0;
/** Type numbers from here on belong to proxies and to the classes that the file itself declares. */
const FIRST_CUSTOM_TYPE = 498;

const [inputPath, dxfPath, jsonPath] = process.argv.slice(2);
const library = await LibreDwg.create();

function formatHandle(handle: number | bigint): string {
  return handle.toString(16).toUpperCase();
}

function getHandle(object: number): string {
  return formatHandle(library.dwg_object_get_handle_object(object).value);
}

function isLayerOff(object: number): boolean {
  return (
    library.dwg_object_get_fixedtype(object) === Dwg_Object_Type.DWG_TYPE_LAYER &&
    Boolean(library.dwg_dynapi_entity_data<number>(library.dwg_object_to_object_tio(object), 'off'))
  );
}

function isCustomEntity(object: number): boolean {
  return (
    library.dwg_object_get_supertype(object) === ENTITY_SUPERTYPE &&
    library.dwg_object_get_type(object) >= FIRST_CUSTOM_TYPE
  );
}

function describeEntity(object: number) {
  const entity = library.dwg_object_to_entity(object);
  return {
    handle: getHandle(object),
    type: library.dwg_object_get_dxfname(object),
    space: library.dwg_object_entity_get_entmode(entity),
    ownerHandle: formatHandle(library.dwg_object_entity_get_ownerhandle_object(entity).absolute_ref),
    layerHandle: formatHandle(library.dwg_object_entity_get_layer_object_ref(entity).absolute_ref),
    colorIndex: library.dwg_object_entity_get_color_object(entity).index,
    invisible: Boolean(library.dwg_object_entity_get_invisible(entity)),
    graphics: Buffer.from(library.dwg_entity_get_preview(object) ?? []).toString('base64'),
  };
}

const content = new Uint8Array(readFileSync(inputPath)).buffer;
const dxf = library.dwg_write_dxf(content);
const database = dxf && library.dwg_read_data(content, Dwg_File_Type.DWG);
if (database) {
  const objectCount = library.dwg_get_num_objects(database);
  const objects = Array.from({ length: objectCount }, (_, index) => library.dwg_get_object(database, index));
  const offLayerHandles = objects.filter(isLayerOff).map(getHandle);
  const customEntities = objects.filter(isCustomEntity).map(describeEntity);
  writeFileSync(dxfPath, dxf);
  writeFileSync(jsonPath, JSON.stringify({ offLayerHandles, customEntities }));
}
