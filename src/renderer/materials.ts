import {
  ConstantAlphaFactor,
  CustomBlending,
  DoubleSide,
  FrontSide,
  GLSL3,
  GreaterDepth,
  OneFactor,
  OneMinusConstantAlphaFactor,
  OneMinusSrcAlphaFactor,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';
import { CAP_FRAGMENT_SHADER, PLANE_OUTLINE_FRAGMENT_SHADER, PLANE_VERTEX_SHADER } from './shaders/cutPlane';
import {
  CAP_COUNT_FRAGMENT_SHADER,
  EDGE_FRAGMENT_SHADER,
  MODEL_VERTEX_SHADER,
  OCCLUDED_SELECTION_FRAGMENT_SHADER,
  PICK_FRAGMENT_SHADER,
  SURFACE_FRAGMENT_SHADER,
} from './shaders/model';
import { DEPTH_EFFECTS_FRAGMENT_SHADER, PRESENT_FRAGMENT_SHADER, SCREEN_VERTEX_SHADER } from './shaders/screen';
import { SNAP_FRAGMENT_SHADER } from './shaders/snap';
import type { Uniforms } from './uniforms';

const BLENDED = { blending: CustomBlending, blendSrc: OneFactor, blendDst: OneMinusSrcAlphaFactor, depthWrite: false };
/** Surfaces are pushed back by most of a pixel, so that the edges on them pass the depth test. */
const BEHIND_EDGES = { polygonOffset: true, polygonOffsetFactor: 0.7, polygonOffsetUnits: 2 };

export type ModelMaterials = ReturnType<typeof createModelMaterials>;
export type QuadMaterials = ReturnType<typeof createQuadMaterials>;

function createMaterial(uniforms: Uniforms, parameters: ShaderMaterialParameters): RawShaderMaterial {
  return new RawShaderMaterial({ glslVersion: GLSL3, side: DoubleSide, uniforms, ...parameters });
}

/** Returns the materials of the passes over the model. three compiles each on first use. */
export function createModelMaterials(uniforms: Uniforms, isClipped: boolean) {
  const create = (fragmentShader: string, parameters: ShaderMaterialParameters = {}) =>
    createMaterial(uniforms, {
      ...parameters,
      vertexShader: MODEL_VERTEX_SHADER,
      fragmentShader,
      defines: { ...parameters.defines, CLIPPED: isClipped },
    });
  return {
    opaque: create(SURFACE_FRAGMENT_SHADER, BEHIND_EDGES),
    transparent: create(SURFACE_FRAGMENT_SHADER, BLENDED),
    ghost: create(SURFACE_FRAGMENT_SHADER, { ...BLENDED, defines: { GHOST: true } }),
    edge: create(EDGE_FRAGMENT_SHADER, BLENDED),
    occludedSelection: create(OCCLUDED_SELECTION_FRAGMENT_SHADER, {
      ...BLENDED,
      depthFunc: GreaterDepth,
      side: FrontSide,
    }),
    capCount: create(CAP_COUNT_FRAGMENT_SHADER, { ...BLENDED, blendDst: OneFactor, defines: { CAP_COUNT: true } }),
    pick: create(PICK_FRAGMENT_SHADER),
    snap: create(SNAP_FRAGMENT_SHADER, { defines: { SNAP: true } }),
  };
}

/** Returns the materials that draw one square: on a cut plane, or over the whole target. */
export function createQuadMaterials(uniforms: Uniforms) {
  const onPlane = { vertexShader: PLANE_VERTEX_SHADER };
  const onScreen = { vertexShader: SCREEN_VERTEX_SHADER, depthTest: false, depthWrite: false };
  return {
    cap: createMaterial(uniforms, { ...onPlane, fragmentShader: CAP_FRAGMENT_SHADER }),
    planeOutline: createMaterial(uniforms, {
      ...onPlane,
      ...BLENDED,
      ...BEHIND_EDGES,
      fragmentShader: PLANE_OUTLINE_FRAGMENT_SHADER,
    }),
    /** Its blendAlpha is the weight of the new sample in the running average. */
    depthEffects: createMaterial(uniforms, {
      ...onScreen,
      fragmentShader: DEPTH_EFFECTS_FRAGMENT_SHADER,
      blending: CustomBlending,
      blendSrc: ConstantAlphaFactor,
      blendDst: OneMinusConstantAlphaFactor,
    }),
    present: createMaterial(uniforms, { ...onScreen, fragmentShader: PRESENT_FRAGMENT_SHADER }),
  };
}
