/** The declarations that every shader starts with. createUniforms documents the uniforms. */
export const COMMON_GLSL = /* glsl */ `
precision highp float;
precision highp int;
precision highp sampler2D;

uniform mat4 worldToView;
uniform mat4 viewToClip;
uniform vec4 clippingPlanes[3];
uniform vec3 accentColor;
uniform float pixelsPerPoint;
uniform vec2 targetSize;

float getPlaneDistance(vec4 plane, vec3 position) {
  return dot(plane.xyz, position) + plane.w;
}

vec3 getPlaneDistances(vec3 position) {
  return vec3(
    getPlaneDistance(clippingPlanes[0], position),
    getPlaneDistance(clippingPlanes[1], position),
    getPlaneDistance(clippingPlanes[2], position)
  );
}

bool isClipped(vec3 planeDistances) {
  return any(lessThan(planeDistances, vec3(0.0)));
}

bool hasPerspective() {
  return viewToClip[3][3] == 0.0;
}

float getUnitsPerPixel(float depth) {
  return 2.0 * (hasPerspective() ? depth : 1.0) / (viewToClip[1][1] * targetSize.y);
}
`;

export const QUAD_VERTEX_COUNT = 6;

/** A quad has no attributes, so it does not depend on three's cached vertex array, which a DrawList unbinds. */
export const QUAD_GLSL = /* glsl */ `
vec2 getQuadCorner() {
  int corner = gl_VertexID < 3 ? gl_VertexID : gl_VertexID - 2;
  return 2.0 * vec2(corner % 2, corner / 2) - 1.0;
}
`;
