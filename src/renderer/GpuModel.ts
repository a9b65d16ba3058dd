import type { ManifestLevel } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import type { LevelSelection } from '@/domain/viewer/levelOfDetail';
import { ComponentTextures } from './ComponentTextures';
import { DrawList } from './DrawList';
import { openGlb } from './glbReader';
import type { GlSurfaceHandle } from './glContext';

/** Loading lets gestures and frames run, and reports its progress, at this interval. */
const YIELD_INTERVAL_MS = 16;

/** A model's buffers and textures in one GL context. Loading rejects with InvalidPackageError for a corrupt entry. */
export class GpuModel {
  readonly components: ComponentTextures;

  private readonly motionLevel: DrawList;
  private readonly restLevel: DrawList;
  private hasRestLevel = false;
  private isDisposed = false;

  constructor(
    private readonly surface: GlSurfaceHandle,
    private readonly source: PackageSource,
    private readonly levels: LevelSelection,
    componentCount: number,
  ) {
    this.components = new ComponentTextures(componentCount);
    this.motionLevel = new DrawList(surface.gl);
    this.restLevel = new DrawList(surface.gl);
  }

  getDrawList(isMoving: boolean): DrawList {
    return this.hasRestLevel && !isMoving ? this.restLevel : this.motionLevel;
  }

  /** Uploads what the first frame needs. */
  loadMotionLevel(onProgress?: (fraction: number) => void): Promise<void> {
    return this.loadLevel(this.levels.motion, this.motionLevel, onProgress);
  }

  /** Uploads the finer level of a large model. Until it has finished, the motion level is drawn at rest too. */
  async loadRestLevel(): Promise<void> {
    if (this.levels.rest !== this.levels.motion) {
      await this.loadLevel(this.levels.rest, this.restLevel);
      this.hasRestLevel = true;
    }
  }

  /** Also stops a load in progress. */
  dispose(): void {
    this.isDisposed = true;
    this.components.dispose();
    this.motionLevel.dispose();
    this.restLevel.dispose();
  }

  private async loadLevel(
    level: ManifestLevel,
    drawList: DrawList,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const reader = await openGlb(this.source, level.path);
    this.components.setTable(await reader.readComponentTable());
    let lastYieldTime = Date.now();
    for (let chunkIndex = 0; chunkIndex < reader.chunkCount; chunkIndex++) {
      const { batches, getBytes } = await reader.readChunk(chunkIndex);
      if (this.isDisposed) {
        return;
      }
      batches.forEach(batch => drawList.addBatch(batch, getBytes));
      // expo-gl keeps a copy of each upload until its command has run.
      this.surface.flushCommands();
      if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        onProgress?.((chunkIndex + 1) / reader.chunkCount);
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        lastYieldTime = Date.now();
      }
    }
  }
}
