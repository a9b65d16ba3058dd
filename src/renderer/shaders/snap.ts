import { COMMON_GLSL } from './common';

/** What a pixel of the snap target shows. */
export const SNAP_FEATURES = { background: 0, surface: 1, cap: 2, edge: 3, vertex: 4 } as const;

/**
 * Writes the component index and the feature to the first attachment, and the float32 bits of the assembled package
 * position to the other three. Interpolation keeps that position exactly on its edge or triangle.
 */
export const SNAP_FRAGMENT_SHADER = /* glsl */ `${COMMON_GLSL}
uniform vec2 depthRange;
uniform int snapFeature;
in vec3 viewPosition;
in vec3 planeDistances;
in vec3 packagePosition;
flat in ivec2 componentAndHatch;
flat in float closedFlag;
layout(location = 0) out vec4 componentAndFeature;
layout(location = 1) out vec4 xBytes;
layout(location = 2) out vec4 yBytes;
layout(location = 3) out vec4 zBytes;

vec4 encodeBytes(uint value) {
  return vec4(uvec4(value, value >> 8, value >> 16, value >> 24) & 255u) / 255.0;
}

void main() {
  float depth = -viewPosition.z;
  float depthSlope = fwidth(depth);
  float pixelSize = getUnitsPerPixel(depth);
  int feature = snapFeature;
#ifdef CLIPPED
  if (isClipped(planeDistances)) discard;
  if (feature == ${SNAP_FEATURES.surface} && !gl_FrontFacing && closedFlag > 0.5) feature = ${SNAP_FEATURES.cap};
#endif

  // Where they coincide, a vertex wins over an edge, an edge over a cap, and a cap over a touching surface.
  if (feature == ${SNAP_FEATURES.vertex}) depth -= pixelSize;
  if (feature == ${SNAP_FEATURES.cap}) depth += depthSlope + 0.5 * pixelSize;
  if (feature == ${SNAP_FEATURES.surface}) depth += depthSlope + pixelSize;
  gl_FragDepth = (depth - depthRange.x) / (depthRange.y - depthRange.x);

  componentAndFeature = encodeBytes(uint(componentAndHatch.x | feature << 24));
  xBytes = encodeBytes(floatBitsToUint(packagePosition.x));
  yBytes = encodeBytes(floatBitsToUint(packagePosition.y));
  zBytes = encodeBytes(floatBitsToUint(packagePosition.z));
}
`;
