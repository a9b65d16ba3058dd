import type { GlSurfaceHandle } from '@/renderer/glContext';

const TRIANGLES = 4;

/** The constants whose values three compares with literals. Any other constant gets a unique number. */
const UNIFORM_TYPES: Record<string, number> = {
  int: 0x1404,
  float: 0x1406,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  bool: 0x8b56,
  mat3: 0x8b5b,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
};

interface Variable {
  name: string;
  type: number;
  size: number;
}

interface Shader {
  source: string;
}

interface Program {
  shaders: Shader[];
  uniforms: Variable[];
  attributes: Variable[];
}

/** A WebGL 2 context that draws nothing and counts what it is asked to do. Jest and the benchmark run three on it. */
export class RecordingGl {
  callCount = 0;
  /** Buffer and texture uploads. */
  uploadCount = 0;
  triangleCount = 0;
  frameCount = 0;
  /** Every object that has been created and not deleted. */
  readonly liveObjects = new Set<object>();
  readonly surface: GlSurfaceHandle & { gl: WebGL2RenderingContext };

  constructor() {
    const gl: Record<string, unknown> = {};
    let nextConstant = 0x10000;
    // Members are created on first use and then found on gl itself, so that calls do not pay for the proxy.
    const memberFactory = new Proxy(
      {},
      {
        get: (_target, name) => {
          if (typeof name !== 'string' || name === 'then') {
            return undefined;
          }
          const isConstant = name === name.toUpperCase();
          const value = isConstant ? nextConstant++ : this.createMethod(name);
          Object.defineProperty(gl, name, { value, writable: true });
          return value;
        },
      },
    );
    Object.setPrototypeOf(Object.assign(gl, { TRIANGLES }, createQueries(gl)), memberFactory);
    this.surface = {
      gl: gl as unknown as WebGL2RenderingContext,
      flushCommands: () => {},
      presentFrame: () => void this.frameCount++,
      captureFrame: async () => 'data:image/png;base64,',
    };
  }

  resetCounts(): void {
    this.callCount = this.uploadCount = this.triangleCount = this.frameCount = 0;
  }

  private createMethod(name: string): (...callArguments: never[]) => unknown {
    if (name.startsWith('create')) {
      return () => {
        const object = { name, shaders: [] };
        this.liveObjects.add(object);
        return object;
      };
    }
    if (name.startsWith('delete')) {
      return (object: object) => this.liveObjects.delete(object);
    }
    if (name.startsWith('drawElements')) {
      return (mode: number, indexCount: number, _type: number, _offset: number, instanceCount: number = 1) => {
        this.callCount++;
        this.triangleCount += mode === TRIANGLES ? (indexCount / 3) * instanceCount : 0;
      };
    }
    if (/^(buffer(Sub)?Data|tex(Sub)?Image)/.test(name)) {
      return () => {
        this.callCount++;
        this.uploadCount++;
      };
    }
    return () => void this.callCount++;
  }
}

/** Returns the methods whose results three depends on. */
function createQueries(gl: Record<string, unknown>) {
  return {
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getParameter(name: unknown) {
      if (name === gl.VERSION) {
        return 'WebGL 2.0';
      }
      return name === gl.VIEWPORT || name === gl.SCISSOR_BOX ? [0, 0, 1, 1] : 4096;
    },
    shaderSource: (shader: Shader, source: string) => void (shader.source = source),
    attachShader: (program: Program, shader: Shader) => void program.shaders.push(shader),
    linkProgram(program: Program) {
      const [vertexSource, fragmentSource] = program.shaders.map(shader => shader.source);
      program.uniforms = listVariables(vertexSource + fragmentSource, 'uniform');
      program.attributes = listVariables(vertexSource, 'attribute');
    },
    getProgramParameter(program: Program, name: unknown) {
      if (name === gl.ACTIVE_UNIFORMS) {
        return program.uniforms.length;
      }
      return name === gl.ACTIVE_ATTRIBUTES ? program.attributes.length : true;
    },
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getActiveUniform: (program: Program, index: number) => program.uniforms[index],
    getActiveAttrib: (program: Program, index: number) => program.attributes[index],
    getUniformLocation: () => ({}),
    getAttribLocation: (program: Program, name: string) => program.attributes.findIndex(item => item.name === name),
  };
}

/** Lists the variables that source declares with qualifier. It does not evaluate the preprocessor. */
function listVariables(source: string, qualifier: string): Variable[] {
  const variables = new Map<string, Variable>();
  for (const [, type, name, size] of source.matchAll(
    new RegExp(`\\n${qualifier} (\\w+) (\\w+)(?:\\[(\\d+)\\])?;`, 'g'),
  )) {
    variables.set(name, { name: size ? `${name}[0]` : name, type: UNIFORM_TYPES[type], size: Number(size ?? 1) });
  }
  return [...variables.values()];
}
