import { COMPONENTS_PER_ROW, SELECTED_FLAG } from '../ComponentTextures';
import { ATTRIBUTES } from '../DrawList';
import { COMMON_GLSL } from './common';

/** The values of the selectionFilter uniform. */
export const SELECTION_FILTERS = { unselected: 0, selected: 1, all: 2 } as const;

/** Every pass over the model uses this, so that edges, caps and picking follow an exploded or hidden part. */
export const MODEL_VERTEX_SHADER = /* glsl */ `${COMMON_GLSL}
layout(location = ${ATTRIBUTES.position}) in vec3 position;
layout(location = ${ATTRIBUTES.normal}) in vec3 normal;
layout(location = ${ATTRIBUTES.color}) in vec4 vertexColor;
layout(location = ${ATTRIBUTES.vertexComponent}) in float vertexComponent;
layout(location = ${ATTRIBUTES.translation}) in vec3 translation;
layout(location = ${ATTRIBUTES.rotation}) in vec4 rotation;
layout(location = ${ATTRIBUTES.scale}) in vec3 scale;
layout(location = ${ATTRIBUTES.instanceComponent}) in float instanceComponent;

uniform sampler2D componentTable;
uniform sampler2D componentFlags;
uniform mat4 packageToWorld;
uniform vec3 assemblyCenter;
uniform float explodeFactor;
uniform int selectionFilter;
uniform int capPlaneIndex;

out vec3 viewPosition;
out vec3 viewNormal;
out vec3 planeDistances;
out vec4 color;
out float edgeOpacity;
flat out ivec2 componentAndHatch;
#ifdef SNAP
out vec3 packagePosition;
flat out float closedFlag;
#endif

vec3 rotate(vec3 vector) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

// Touching parts have different hatch indices. Moving each a fraction of a pixel towards the eye by its index
// decides between their coplanar faces, which would otherwise flicker.
vec3 applyDepthBias(vec3 unbiased, float hatchIndex) {
  vec3 toEye = hasPerspective() ? -unbiased : vec3(0.0, 0.0, 1.0);
  return unbiased + toEye * 0.04 * hatchIndex * getUnitsPerPixel(1.0);
}

void main() {
  int componentIndex = int(vertexComponent + instanceComponent);
  int column = componentIndex % ${COMPONENTS_PER_ROW};
  int row = componentIndex / ${COMPONENTS_PER_ROW};
  vec4 centerAndHatch = texelFetch(componentTable, ivec2(2 * column, row), 0);
  vec4 halfExtentsAndClosed = texelFetch(componentTable, ivec2(2 * column + 1, row), 0);
  vec3 halfExtents = halfExtentsAndClosed.xyz;
  int flags = int(round(255.0 * texelFetch(componentFlags, ivec2(column / 4, row), 0)[column % 4]));
  bool isSelected = flags >= ${SELECTED_FLAG};
  bool isDrawn = flags % 2 == 0 && (selectionFilter == ${SELECTION_FILTERS.all} || selectionFilter == int(isSelected));

  mat3 toWorld = mat3(packageToWorld);
  vec3 center = toWorld * centerAndHatch.xyz;
  vec3 displacement = (center - assemblyCenter) * explodeFactor;
  vec3 assembledPosition = rotate(position * scale) + translation;
  vec3 worldPosition = toWorld * assembledPosition + displacement;

#ifdef SNAP
  packagePosition = assembledPosition;
  closedFlag = halfExtentsAndClosed.w;
  gl_PointSize = 1.0;
#endif

#ifdef CAP_COUNT
  vec4 capPlane = clippingPlanes[capPlaneIndex];
  float reach = dot(abs(toWorld * halfExtents), abs(capPlane.xyz));
  isDrawn = isDrawn && abs(getPlaneDistance(capPlane, center + displacement)) <= reach;
#endif

  viewPosition = (worldToView * vec4(worldPosition, 1.0)).xyz;
  viewNormal = mat3(worldToView) * (toWorld * rotate(normalize(normal * (scale.x / scale))));
  planeDistances = getPlaneDistances(worldPosition);
  color = isSelected ? vec4(pow(accentColor, vec3(2.2)), max(vertexColor.a, 0.7)) : vertexColor;
  float radiusInPoints = length(halfExtents) / (getUnitsPerPixel(abs(viewPosition.z)) * pixelsPerPoint);
  edgeOpacity = smoothstep(1.5, 14.0, radiusInPoints);
  componentAndHatch = ivec2(componentIndex, centerAndHatch.w);
  vec4 clipPosition = viewToClip * vec4(applyDepthBias(viewPosition, centerAndHatch.w), 1.0);
  gl_Position = isDrawn ? clipPosition : vec4(2.0, 2.0, 2.0, 1.0);
}
`;

/** Fragment shaders write sRGB with premultiplied alpha. */
const FRAGMENT_GLSL = /* glsl */ `${COMMON_GLSL}
in vec3 viewPosition;
in vec3 viewNormal;
in vec3 planeDistances;
in vec4 color;
in float edgeOpacity;
flat in ivec2 componentAndHatch;
out vec4 outputColor;

// A shader that can discard loses early depth testing on phone GPUs, so an uncut model compiles this out.
void discardClipped() {
#ifdef CLIPPED
  if (isClipped(planeDistances)) discard;
#endif
}

vec3 encodeSrgb(vec3 linearColor) {
  return pow(min(linearColor, 1.0), vec3(1.0 / 2.2));
}
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `${FRAGMENT_GLSL}
const vec3 KEY_LIGHT = vec3(-0.42, 0.58, 0.70);
const vec3 FILL_LIGHT = vec3(0.72, -0.10, 0.69);

void main() {
  discardClipped();
  vec3 toEye = hasPerspective() ? normalize(-viewPosition) : vec3(0.0, 0.0, 1.0);
  vec3 normal = normalize(gl_FrontFacing ? viewNormal : -viewNormal);
  float facing = min(abs(dot(normal, toEye)), 1.0);
  float ambient = mix(0.24, 0.36, 0.5 + 0.5 * dot(normal, worldToView[2].xyz)) + 0.08 * facing;
  float diffuse = ambient + 0.6 * max(dot(normal, KEY_LIGHT), 0.0) + 0.14 * max(dot(normal, FILL_LIGHT), 0.0);
  float specular = 0.16 * pow(max(dot(normal, normalize(KEY_LIGHT + toEye)), 0.0), 44.0);
  float fresnel = pow(1.0 - facing, 3.0);
  // Dark parts are lifted, so that they keep their shading and stand out from the dark canvas.
  float darkness = 1.0 - max(color.r, max(color.g, color.b));
  vec3 albedo = 0.95 * color.rgb + 0.01 + vec3(0.085, 0.09, 0.1) * darkness * darkness * darkness;
  vec3 shaded = encodeSrgb(albedo * diffuse + specular + 0.07 * fresnel);
#ifdef GHOST
  float opacity = color.a * (0.07 + 0.3 * fresnel);
#else
  float opacity = mix(max(color.a, 0.1), 1.0, 0.5 * fresnel);
#endif
  outputColor = vec4(shaded, 1.0) * opacity;
}
`;

export const EDGE_FRAGMENT_SHADER = /* glsl */ `${FRAGMENT_GLSL}
uniform vec4 edgeColor;

void main() {
  discardClipped();
  outputColor = vec4(mix(edgeColor.rgb, encodeSrgb(color.rgb), 0.16), 1.0) * edgeColor.a * edgeOpacity;
}
`;

export const OCCLUDED_SELECTION_FRAGMENT_SHADER = /* glsl */ `${FRAGMENT_GLSL}
void main() {
  discardClipped();
  outputColor = vec4(accentColor, 1.0) * 0.22;
}
`;

/** Blended additively: R and G count the back and front faces behind the plane, B and A sum their hatch indices. */
export const CAP_COUNT_FRAGMENT_SHADER = /* glsl */ `${FRAGMENT_GLSL}
uniform int capPlaneIndex;

void main() {
  if (planeDistances[capPlaneIndex] < 0.0) discard;
  vec2 side = gl_FrontFacing ? vec2(0.0, 1.0) : vec2(1.0, 0.0);
  outputColor = vec4(side, side * float(componentAndHatch.y)) / 255.0;
}
`;

/** RGB holds 24 bits: the component index plus 1 in even columns, linear depth in odd ones. A is 1 on a front face. */
export const PICK_FRAGMENT_SHADER = /* glsl */ `${FRAGMENT_GLSL}
uniform vec2 depthRange;

void main() {
  discardClipped();
  float depth = clamp((-viewPosition.z - depthRange.x) / (depthRange.y - depthRange.x), 0.0, 1.0);
  int value = int(gl_FragCoord.x) % 2 == 0 ? componentAndHatch.x + 1 : int(depth * 16777215.0);
  outputColor = vec4(vec3(ivec3(value, value >> 8, value >> 16) & 255) / 255.0, gl_FrontFacing);
  // Behind a cap, the inside of the cut part wins over the outside of a part that touches it.
  gl_FragDepth = gl_FrontFacing ? depth : depth - 1e-4;
}
`;
