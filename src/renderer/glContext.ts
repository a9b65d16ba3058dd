/** The WebGL 2 calls that the app makes without three. Application code has no DOM types to take them from. */
export interface GlContext {
  createBuffer(): object;
  deleteBuffer(buffer: object): void;
  bindBuffer(target: number, buffer: object | null): void;
  bufferData(target: number, data: Uint8Array | Float32Array, usage: number): void;
  createVertexArray(): object;
  deleteVertexArray(vertexArray: object): void;
  bindVertexArray(vertexArray: object | null): void;
  enableVertexAttribArray(location: number): void;
  vertexAttribPointer(
    location: number,
    size: number,
    type: number,
    normalized: boolean,
    stride: number,
    offset: number,
  ): void;
  vertexAttribDivisor(location: number, divisor: number): void;
  drawElementsInstanced(mode: number, count: number, type: number, offset: number, instanceCount: number): void;
}

/** A live GL context and the view that shows it. */
export interface GlSurfaceHandle {
  gl: GlContext;
  /** Blocks until the GL thread has executed the queued commands. */
  flushCommands(): void;
  /** Shows the default framebuffer. */
  presentFrame(): void;
  /** Returns the default framebuffer as a PNG data URI. */
  captureFrame(): Promise<string>;
}

export const GL = {
  POINTS: 0x0000,
  LINES: 0x0001,
  TRIANGLES: 0x0004,
  BYTE: 0x1400,
  UNSIGNED_BYTE: 0x1401,
  UNSIGNED_SHORT: 0x1403,
  FLOAT: 0x1406,
  ARRAY_BUFFER: 0x8892,
  ELEMENT_ARRAY_BUFFER: 0x8893,
  STATIC_DRAW: 0x88e4,
} as const;
