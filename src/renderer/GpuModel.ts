import type { ManifestLevel } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import type { LevelSelection } from '@/domain/viewer/levelOfDetail';
import { ComponentTextures } from './ComponentTextures';
import { DrawList } from './DrawList';
import { openGlb } from './glbReader';
import type { GlSurfaceHandle } from './glContext';

/** Loading lets the interface run, and reports its progress, at this interval. */
const YIELD_INTERVAL_MS = 50;

/** A model's buffers and textures in one GL context. */
export class GpuModel {
  readonly components: ComponentTextures;
  readonly restLevel: DrawList;
  readonly motionLevel: DrawList;

  private readonly drawLists = new Map<ManifestLevel, DrawList>();
  private isDisposed = false;

  constructor(
    private readonly surface: GlSurfaceHandle,
    levels: LevelSelection,
    componentCount: number,
  ) {
    this.components = new ComponentTextures(componentCount);
    this.restLevel = new DrawList(surface.gl);
    this.motionLevel = levels.motion === levels.rest ? this.restLevel : new DrawList(surface.gl);
    this.drawLists.set(levels.rest, this.restLevel).set(levels.motion, this.motionLevel);
  }

  /** Uploads the geometry, stopping early once disposed. Rejects with InvalidPackageError for a corrupt entry. */
  async loadGeometry(source: PackageSource, onProgress: (fraction: number) => void): Promise<void> {
    const totalByteLength = [...this.drawLists.keys()].reduce((sum, level) => sum + level.byteLength, 0);
    let loadedByteLength = 0;
    let lastYieldTime = Date.now();
    for (const [level, drawList] of this.drawLists) {
      const reader = await openGlb(source, level.path);
      this.components.setTable(await reader.readComponentTable());
      for (let chunkIndex = 0; chunkIndex < reader.chunkCount; chunkIndex++) {
        const { batches, byteLength, getBytes } = await reader.readChunk(chunkIndex);
        if (this.isDisposed) {
          return;
        }
        batches.forEach(batch => drawList.addBatch(batch, getBytes));
        // expo-gl keeps a copy of each upload until its command has run.
        this.surface.flushCommands();
        loadedByteLength += byteLength;
        if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
          onProgress(Math.min(1, loadedByteLength / totalByteLength));
          await new Promise<void>(resolve => setTimeout(resolve, 0));
          lastYieldTime = Date.now();
        }
      }
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.components.dispose();
    this.drawLists.forEach(drawList => drawList.dispose());
  }
}
