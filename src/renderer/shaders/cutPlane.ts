import { COMMON_GLSL, QUAD_GLSL } from './common';

/** Places a square with corners at -1 and 1 on a cut plane. */
export const PLANE_VERTEX_SHADER = /* glsl */ `${COMMON_GLSL}${QUAD_GLSL}
uniform mat4 planeToWorld;
out vec2 planePosition;
out vec3 worldPosition;

void main() {
  planePosition = getQuadCorner();
  worldPosition = (planeToWorld * vec4(planePosition, 0.0, 1.0)).xyz;
  gl_Position = viewToClip * (worldToView * vec4(worldPosition, 1.0));
}
`;

/** A point of the plane is inside a solid where more back faces than front faces lie behind it. */
export const CAP_FRAGMENT_SHADER = /* glsl */ `${COMMON_GLSL}
uniform sampler2D capCounts;
uniform int capPlaneIndex;
uniform vec3 capColors[4];
uniform float hatchSpacing;
uniform mat4 planeToWorld;
in vec3 worldPosition;
out vec4 outputColor;

const int NO_CAP = -1;

int getHatchIndex(ivec2 offset) {
  ivec2 pixel = clamp(ivec2(gl_FragCoord.xy) + offset, ivec2(0), ivec2(targetSize) - 1);
  ivec4 sums = ivec4(round(255.0 * texelFetch(capCounts, pixel, 0)));
  return sums.r > sums.g ? (sums.b - sums.a) & 7 : NO_CAP;
}

void main() {
  vec2 axes = vec2(dot(worldPosition, normalize(planeToWorld[0].xyz)), dot(worldPosition, normalize(planeToWorld[1].xyz)));
  vec2 phases = vec2(axes.x + axes.y, axes.x - axes.y) / hatchSpacing;
  vec2 phaseWidths = fwidth(phases);

  int hatchIndex = getHatchIndex(ivec2(0));
  vec3 planeDistances = getPlaneDistances(worldPosition);
  planeDistances[capPlaneIndex] = 0.0;
  if (hatchIndex == NO_CAP || isClipped(planeDistances)) discard;

  int direction = (hatchIndex + hatchIndex / 4) % 2;
  float blur = 0.5 * phaseWidths[direction];
  float line = 1.0 - smoothstep(0.08 - blur, 0.08 + blur, abs(fract(phases[direction]) - 0.5));
  // Lines that are too dense to resolve fade to their average.
  line = mix(line, 0.16, smoothstep(0.15, 0.3, blur));

  ivec4 neighbors = ivec4(
    getHatchIndex(ivec2(1, 0)), getHatchIndex(ivec2(-1, 0)), getHatchIndex(ivec2(0, 1)), getHatchIndex(ivec2(0, -1))
  );
  vec3 tint = neighbors == ivec4(hatchIndex) ? mix(vec3(1.0), vec3(0.62, 0.48, 0.38), line) : vec3(0.34, 0.27, 0.22);
  float light = 0.84 + 0.16 * abs(normalize(mat3(worldToView) * planeToWorld[2].xyz).z);
  outputColor = vec4(capColors[hatchIndex % 4] * tint * light, 1.0);
}
`;

export const PLANE_OUTLINE_FRAGMENT_SHADER = /* glsl */ `${COMMON_GLSL}
in vec2 planePosition;
out vec4 outputColor;

void main() {
  vec2 pixelsFromBorder = (1.0 - abs(planePosition)) / fwidth(planePosition);
  float border = clamp(pixelsPerPoint + 0.5 - min(pixelsFromBorder.x, pixelsFromBorder.y), 0.0, 1.0);
  outputColor = vec4(accentColor, 1.0) * mix(0.06, 0.9, border);
}
`;
