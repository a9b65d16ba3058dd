import { MAGNIFICATION } from '@/domain/review/magnifier';
import { COMMON_GLSL, QUAD_GLSL } from './common';

export const SCREEN_VERTEX_SHADER = /* glsl */ `${QUAD_GLSL}
out vec2 uv;

void main() {
  uv = 0.5 + 0.5 * getQuadCorner();
  gl_Position = vec4(getQuadCorner(), 0.0, 1.0);
}
`;

/** Darkens silhouettes and creases, using only the depth buffer. */
export const DEPTH_EFFECTS_FRAGMENT_SHADER = /* glsl */ `${COMMON_GLSL}
uniform sampler2D sceneColor;
uniform sampler2D sceneDepth;
uniform mat4 clipToView;
uniform vec2 depthRange;
uniform float silhouetteStrength;
uniform float occlusionStrength;
uniform float noiseSeed;
out vec4 outputColor;

const int OCCLUSION_TAP_COUNT = 8;
const float OCCLUSION_RADIUS_POINTS = 30.0;
const float GOLDEN_ANGLE = 2.39996;

float readDepth(vec2 offset) {
  return texelFetch(sceneDepth, ivec2(clamp(gl_FragCoord.xy + offset, vec2(0.5), targetSize - 0.5)), 0).r;
}

vec3 readPosition(vec2 offset) {
  vec4 position = clipToView * vec4(2.0 * vec3((gl_FragCoord.xy + offset) / targetSize, readDepth(offset)) - 1.0, 1.0);
  return position.xyz / position.w;
}

// Buffer depth is linear across a plane on the screen, so its second difference is large only in front of a gap.
float measureSilhouette(float depth, float viewDepth) {
  float horizontal = readDepth(vec2(1.0, 0.0)) + readDepth(vec2(-1.0, 0.0));
  float vertical = readDepth(vec2(0.0, 1.0)) + readDepth(vec2(0.0, -1.0));
  float roundingError = 4e-7;
  float gap = (max(horizontal, vertical) - 2.0 * depth - roundingError) * (depthRange.y - depthRange.x);
  if (hasPerspective()) gap *= viewDepth * viewDepth / (depthRange.x * depthRange.y);
  return smoothstep(5.0, 14.0, gap / getUnitsPerPixel(viewDepth));
}

// Takes the neighbour that is nearer in depth, since the other may belong to another surface.
vec3 getTangent(vec3 position, vec2 direction) {
  vec3 forward = readPosition(direction) - position;
  vec3 backward = position - readPosition(-direction);
  return normalize(abs(forward.z) < abs(backward.z) ? forward : backward);
}

float measureOcclusion(vec3 position) {
  vec3 normal = normalize(cross(getTangent(position, vec2(1.0, 0.0)), getTangent(position, vec2(0.0, 1.0))));
  float radiusInPixels = OCCLUSION_RADIUS_POINTS * pixelsPerPoint;
  float radius = radiusInPixels * getUnitsPerPixel(-position.z);
  // Interleaved gradient noise.
  float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))) + noiseSeed);
  float occlusion = 0.0;
  for (int tap = 0; tap < OCCLUSION_TAP_COUNT; tap++) {
    float angle = GOLDEN_ANGLE * float(tap) + 6.28319 * noise;
    float reach = 2.0 + radiusInPixels * (float(tap) + noise) / float(OCCLUSION_TAP_COUNT);
    vec3 toOccluder = readPosition(round(reach * vec2(cos(angle), sin(angle)))) - position;
    float elevation = dot(normal, normalize(toOccluder));
    occlusion += max(elevation - 0.15, 0.0) * (1.0 - smoothstep(radius, 3.0 * radius, length(toOccluder)));
  }
  return occlusion / float(OCCLUSION_TAP_COUNT);
}

void main() {
  outputColor = texelFetch(sceneColor, ivec2(gl_FragCoord.xy), 0);
  float depth = readDepth(vec2(0.0));
  if (depth == 1.0) return;
  vec3 position = readPosition(vec2(0.0));
  outputColor.rgb *= 1.0 - silhouetteStrength * measureSilhouette(depth, -position.z);
  if (occlusionStrength > 0.0) {
    outputColor.rgb *= max(1.0 - occlusionStrength * measureOcclusion(position), 0.0);
  }
}
`;

export const PRESENT_FRAGMENT_SHADER = /* glsl */ `${COMMON_GLSL}
uniform sampler2D accumulatedColor;
uniform vec3 canvasTopColor;
uniform vec3 canvasBottomColor;
uniform vec3 magnifierCircle;
uniform vec2 magnifierSource;
in vec2 uv;
out vec4 outputColor;

void main() {
  vec2 fromCenter = uv * targetSize - magnifierCircle.xy;
  vec2 magnifiedUv = (magnifierSource + fromCenter / float(${MAGNIFICATION})) / targetSize;
  vec4 model = texture(accumulatedColor, length(fromCenter) < magnifierCircle.z ? magnifiedUv : uv);
  outputColor = vec4(model.rgb + (1.0 - model.a) * mix(canvasBottomColor, canvasTopColor, uv.y), 1.0);
}
`;
