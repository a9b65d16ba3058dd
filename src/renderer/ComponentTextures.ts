import { DataTexture, FloatType, RGBAFormat } from 'three';
import { InvalidPackageError } from '@/domain/manifest';
import type { Scene } from '@/domain/viewer/scene';

export const COMPONENTS_PER_ROW = 1024;
export const SELECTED_FLAG = 2;
const TABLE_BYTES_PER_COMPONENT = 32;

/** The per-component data that the vertex shader looks up. */
export class ComponentTextures {
  /** Two RGBA32F texels per component: the package's component table. */
  readonly table: DataTexture;
  /** One byte per component, four to an RGBA8 texel: 1 when hidden, plus SELECTED_FLAG when selected. */
  readonly flags: DataTexture;

  private readonly tableData: Float32Array;
  private readonly flagData: Uint8Array;
  private uploadedScene: Scene | null = null;

  constructor(private readonly componentCount: number) {
    const rowCount = Math.ceil(componentCount / COMPONENTS_PER_ROW);
    this.tableData = new Float32Array(8 * COMPONENTS_PER_ROW * rowCount);
    this.flagData = new Uint8Array(COMPONENTS_PER_ROW * rowCount);
    this.table = new DataTexture(this.tableData, 2 * COMPONENTS_PER_ROW, rowCount, RGBAFormat, FloatType);
    this.flags = new DataTexture(this.flagData, COMPONENTS_PER_ROW / 4, rowCount);
  }

  /** Throws InvalidPackageError where bytes does not match the manifest's components. */
  setTable(bytes: Uint8Array): void {
    if (bytes.length !== this.componentCount * TABLE_BYTES_PER_COMPONENT) {
      throw new InvalidPackageError(`component table has ${bytes.length} bytes for ${this.componentCount} components`);
    }
    new Uint8Array(this.tableData.buffer).set(bytes);
    this.table.needsUpdate = true;
  }

  /** Uploads the flags if they have changed. expo-gl cannot update part of a texture. */
  updateFlags(scene: Scene): void {
    const { visibility, selectedIndex, tree } = scene;
    if (visibility === this.uploadedScene?.visibility && selectedIndex === this.uploadedScene.selectedIndex) {
      return;
    }
    this.uploadedScene = scene;
    this.flagData.set(visibility.hiddenFlags);
    if (selectedIndex !== null) {
      for (let index = selectedIndex; index < tree.subtreeEnds[selectedIndex]; index++) {
        this.flagData[index] |= SELECTED_FLAG;
      }
    }
    this.flags.needsUpdate = true;
  }

  dispose(): void {
    this.table.dispose();
    this.flags.dispose();
  }
}
