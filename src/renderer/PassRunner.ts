import { BufferGeometry, Camera, Mesh, type WebGLRenderer, type WebGLRenderTarget } from 'three';
import type { Scene } from '@/domain/viewer/scene';
import type { DrawGroup, DrawList } from './DrawList';
import type { GpuModel } from './GpuModel';
import { createModelMaterials, createQuadMaterials, type ModelMaterials, type QuadMaterials } from './materials';
import { QUAD_VERTEX_COUNT } from './shaders/common';
import { SELECTION_FILTERS } from './shaders/model';
import { createUniforms, setSceneUniforms } from './uniforms';

/** Runs single render passes. three binds the target, program, uniforms and state; a DrawList issues the draws. */
export class PassRunner {
  readonly uniforms = createUniforms();
  readonly quadMaterials = createQuadMaterials(this.uniforms);

  private readonly unclippedMaterials = createModelMaterials(this.uniforms, false);
  private readonly clippedMaterials = createModelMaterials(this.uniforms, true);
  /** The shaders take their matrices from uniforms, but three's render call needs a camera. */
  private readonly unusedCamera = new Camera();
  private readonly quad = new Mesh(new BufferGeometry());
  /** Has no vertices, so three binds its material and draws nothing before calling onAfterRender. */
  private readonly proxy = new Mesh(new BufferGeometry());
  private modelMaterials = this.unclippedMaterials;
  private drawList: DrawList;

  constructor(
    readonly renderer: WebGLRenderer,
    private readonly model: GpuModel,
  ) {
    this.drawList = model.getDrawList(true);
    this.quad.geometry.setDrawRange(0, QUAD_VERTEX_COUNT);
    this.quad.frustumCulled = false;
    this.proxy.frustumCulled = false;
    this.uniforms.componentTable.value = model.components.table;
    this.uniforms.componentFlags.value = model.components.flags;
  }

  /** Makes the following passes draw scene, at the level of detail for motion or for rest. */
  setScene(scene: Scene, isMoving: boolean): void {
    this.drawList = this.model.getDrawList(isMoving);
    this.modelMaterials = scene.cutPlanes.length > 0 ? this.clippedMaterials : this.unclippedMaterials;
    this.model.components.updateFlags(scene);
    setSceneUniforms(this.uniforms, scene);
  }

  clearTarget(target: WebGLRenderTarget): void {
    this.renderer.setRenderTarget(target);
    this.renderer.clear(true, target.depthBuffer, false);
  }

  drawModel(material: keyof ModelMaterials, group: DrawGroup, filter: keyof typeof SELECTION_FILTERS = 'all'): void {
    if (!this.drawList.isEmpty(group)) {
      this.uniforms.selectionFilter.value = SELECTION_FILTERS[filter];
      this.proxy.material = this.modelMaterials[material];
      this.proxy.onAfterRender = () => this.drawList.drawGroup(group);
      this.renderer.render(this.proxy, this.unusedCamera);
    }
  }

  drawQuad(material: keyof QuadMaterials): void {
    this.quad.material = this.quadMaterials[material];
    this.renderer.render(this.quad, this.unusedCamera);
  }

  dispose(): void {
    for (const materials of [this.quadMaterials, this.unclippedMaterials, this.clippedMaterials]) {
      Object.values(materials).forEach(material => material.dispose());
    }
    this.quad.geometry.dispose();
    this.proxy.geometry.dispose();
  }
}
