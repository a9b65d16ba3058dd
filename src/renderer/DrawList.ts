import type { BatchLayout, ByteRange } from './glbLayout';
import { GL, type GlContext } from './glContext';

/** The vertex shader's attribute locations. */
export const ATTRIBUTES = {
  position: 0,
  normal: 1,
  color: 2,
  vertexComponent: 3,
  translation: 4,
  rotation: 5,
  scale: 6,
  instanceComponent: 7,
} as const;

/** The location and float count of each instance attribute, in the order in which they are stored. */
const INSTANCE_ATTRIBUTES = [
  { location: ATTRIBUTES.translation, size: 3 },
  { location: ATTRIBUTES.rotation, size: 4 },
  { location: ATTRIBUTES.scale, size: 3 },
  { location: ATTRIBUTES.instanceComponent, size: 1 },
];

const DRAW_MODES = {
  surfaces: GL.TRIANGLES,
  opaque: GL.TRIANGLES,
  transparent: GL.TRIANGLES,
  closed: GL.TRIANGLES,
  edges: GL.LINES,
  edgeVertices: GL.POINTS,
};

export type DrawGroup = keyof typeof DRAW_MODES;

interface DrawCommand {
  vertexArray: object;
  indexCount: number;
  indexByteOffset: number;
  instanceCount: number;
}

/**
 * The GPU buffers of one level of detail, drawn with two GL calls per batch. These are the app's only raw GL calls:
 * a three Mesh per batch costs about 40 times the JavaScript per frame.
 */
export class DrawList {
  private readonly buffers: object[] = [];
  private readonly groups: Record<DrawGroup, DrawCommand[]> = {
    surfaces: [],
    opaque: [],
    transparent: [],
    closed: [],
    edges: [],
    edgeVertices: [],
  };

  constructor(private readonly gl: GlContext) {}

  addBatch(batch: BatchLayout, getBytes: (range: ByteRange) => Uint8Array): void {
    const { gl, groups } = this;
    const { instances, instanceCount, indexCount, edgeIndexCount } = batch;
    const vertexArray = gl.createVertexArray();
    gl.bindVertexArray(vertexArray);
    this.uploadBuffer(GL.ARRAY_BUFFER, getBytes(batch.vertices));
    this.describeVertices(batch);
    this.uploadBuffer(GL.ARRAY_BUFFER, instances instanceof Float32Array ? instances : getBytes(instances));
    this.describeInstances(instanceCount);
    this.uploadBuffer(GL.ELEMENT_ARRAY_BUFFER, getBytes(batch.indices));
    gl.bindVertexArray(null);

    const triangles = { vertexArray, indexCount, indexByteOffset: 0, instanceCount };
    groups.surfaces.push(triangles);
    groups[batch.transparent ? 'transparent' : 'opaque'].push(triangles);
    if (batch.closed) {
      groups.closed.push(triangles);
    }
    if (edgeIndexCount > 0) {
      const edges = { vertexArray, indexCount: edgeIndexCount, indexByteOffset: 2 * indexCount, instanceCount };
      groups.edges.push(edges);
      groups.edgeVertices.push(edges);
    }
  }

  isEmpty(group: DrawGroup): boolean {
    return this.groups[group].length === 0;
  }

  /** Draws with the program and state that are currently bound. */
  drawGroup(group: DrawGroup): void {
    const { gl } = this;
    const mode = DRAW_MODES[group];
    for (const command of this.groups[group]) {
      gl.bindVertexArray(command.vertexArray);
      gl.drawElementsInstanced(
        mode,
        command.indexCount,
        GL.UNSIGNED_SHORT,
        command.indexByteOffset,
        command.instanceCount,
      );
    }
    gl.bindVertexArray(null);
  }

  dispose(): void {
    this.groups.surfaces.splice(0).forEach(command => this.gl.deleteVertexArray(command.vertexArray));
    this.buffers.splice(0).forEach(buffer => this.gl.deleteBuffer(buffer));
  }

  private uploadBuffer(target: number, data: Uint8Array | Float32Array): void {
    const buffer = this.gl.createBuffer();
    this.buffers.push(buffer);
    this.gl.bindBuffer(target, buffer);
    this.gl.bufferData(target, data, GL.STATIC_DRAW);
  }

  private describeVertices({ quantized, vertexStride, instances }: BatchLayout): void {
    const normalOffset = quantized ? 8 : 12;
    this.enableAttribute(ATTRIBUTES.position, 3, quantized ? GL.UNSIGNED_SHORT : GL.FLOAT, vertexStride, 0);
    this.enableAttribute(ATTRIBUTES.normal, 3, GL.BYTE, vertexStride, normalOffset);
    this.enableAttribute(ATTRIBUTES.color, 4, GL.UNSIGNED_BYTE, vertexStride, normalOffset + 4);
    // The shader adds both component attributes. In an instanced batch this one is disabled, and reads as 0.
    if (instances instanceof Float32Array) {
      this.enableAttribute(ATTRIBUTES.vertexComponent, 1, GL.FLOAT, vertexStride, normalOffset + 8);
    }
  }

  private describeInstances(instanceCount: number): void {
    let byteOffset = 0;
    for (const { location, size } of INSTANCE_ATTRIBUTES) {
      this.enableAttribute(location, size, GL.FLOAT, 0, byteOffset);
      this.gl.vertexAttribDivisor(location, 1);
      byteOffset += size * Float32Array.BYTES_PER_ELEMENT * instanceCount;
    }
  }

  private enableAttribute(location: number, size: number, type: number, stride: number, byteOffset: number): void {
    const normalized = type === GL.BYTE || type === GL.UNSIGNED_BYTE;
    this.gl.enableVertexAttribArray(location);
    this.gl.vertexAttribPointer(location, size, type, normalized, stride, byteOffset);
  }
}
