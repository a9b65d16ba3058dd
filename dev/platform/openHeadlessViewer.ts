import { MANIFEST_ENTRY, parseManifest } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import type { Size } from '@/domain/viewer/camera';
import { selectLevels } from '@/domain/viewer/levelOfDetail';
import { parseViewerState } from '@/domain/viewer/viewerState';
import { createThreeRenderer } from '@/renderer/createThreeRenderer';
import type { GlSurfaceHandle } from '@/renderer/glContext';
import { GpuModel } from '@/renderer/GpuModel';
import { ModelRenderer } from '@/renderer/ModelRenderer';
import { ViewerSession } from '@/store/ViewerSession';
import { canvasPalettes } from '@/theme/viewerTokens';

const DEVICE_MEMORY_BYTES = 4 * 1024 ** 3;

/** Opens a package through the same steps as the viewer's components, without React. The caller advances the frames. */
export async function openHeadlessViewer(
  source: PackageSource,
  surface: GlSurfaceHandle,
  screen: Size,
  pixelRatio: number,
): Promise<{ session: ViewerSession; model: GpuModel; renderer: ModelRenderer }> {
  const manifest = parseManifest(await source.readText(MANIFEST_ENTRY));
  const session = new ViewerSession(manifest, parseViewerState({}), canvasPalettes.dark);
  session.viewport.rig.setLayout(screen, { x: 0, y: 0, ...screen });

  const threeRenderer = createThreeRenderer(surface);
  threeRenderer.setDrawingBufferSize(screen.width, screen.height, pixelRatio);
  const model = new GpuModel(surface, source, selectLevels(manifest, DEVICE_MEMORY_BYTES), manifest.components.length);
  const renderer = new ModelRenderer(threeRenderer, surface, model);
  await model.loadMotionLevel();
  session.viewport.attachOutput({ renderer, requestFrame: () => {} });
  return { session, model, renderer };
}
