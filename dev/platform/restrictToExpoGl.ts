/** The WebGL 2 methods that expo-gl's native source marks as unimplemented. */
const UNIMPLEMENTED_METHODS = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];

/** The getParameter names for which expo-gl throws. */
const UNIMPLEMENTED_PARAMETERS = [
  'COPY_READ_BUFFER_BINDING',
  'COPY_WRITE_BUFFER_BINDING',
  'DRAW_FRAMEBUFFER_BINDING',
  'READ_FRAMEBUFFER_BINDING',
  'RENDERBUFFER_BINDING',
  'SAMPLER_BINDING',
  'TEXTURE_BINDING_2D',
  'TEXTURE_BINDING_2D_ARRAY',
  'TEXTURE_BINDING_3D',
  'TEXTURE_BINDING_CUBE_MAP',
  'TRANSFORM_FEEDBACK_BINDING',
  'TRANSFORM_FEEDBACK_BUFFER_BINDING',
  'UNIFORM_BUFFER_BINDING',
  'VERTEX_ARRAY_BINDING',
] as const;

/** Makes gl throw on the calls that work in a browser but not on a phone, and enable no extension. */
export function restrictToExpoGl(gl: WebGL2RenderingContext): WebGL2RenderingContext {
  function rejectCalls(methodName: string, isRejected: (callArguments: unknown[]) => boolean): void {
    const method = Reflect.get(gl, methodName);
    Reflect.set(gl, methodName, (...callArguments: unknown[]) => {
      if (isRejected(callArguments)) {
        throw new Error(`expo-gl does not implement this call of gl.${methodName}`);
      }
      return Reflect.apply(method, gl, callArguments);
    });
  }

  UNIMPLEMENTED_METHODS.forEach(methodName => rejectCalls(methodName, () => true));
  rejectCalls('getParameter', ([name]) => UNIMPLEMENTED_PARAMETERS.some(parameter => gl[parameter] === name));
  // expo-gl ignores the source range of a buffer update, and the unpack parameters of a partial texture update.
  rejectCalls('bufferSubData', callArguments => callArguments.length > 3);
  const partialUpdateParameters: unknown[] = [gl.UNPACK_ROW_LENGTH, gl.UNPACK_SKIP_PIXELS, gl.UNPACK_SKIP_ROWS];
  rejectCalls('pixelStorei', ([name, value]) => partialUpdateParameters.includes(name) && value !== 0);
  // Like expo-gl, claim the extension that three asks for at startup without enabling it.
  Reflect.set(gl, 'getExtension', (name: string) => (name === 'EXT_color_buffer_float' ? {} : null));
  return gl;
}
