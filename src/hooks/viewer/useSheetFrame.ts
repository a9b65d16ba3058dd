import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { DrawingSheet } from '@/domain/drawing/sheet';
import { getViewTransform, getVisibleBounds, type SheetCamera } from '@/domain/drawing/sheetCamera';
import type { LoadedTile, TileCache } from '@/domain/drawing/TileCache';
import { selectTiles } from '@/domain/drawing/tileSelection';
import type { Size } from '@/domain/viewer/camera';

/** View transforms are float32, and Android ignores one whose scale is tiny, so the anchor stays this near. */
const MAX_ANCHOR_ZOOM = 32;
const MAX_ANCHOR_DISTANCE_POINTS = 20_000;

/** Everything that one picture of a sheet is drawn from. */
export interface SheetFrame {
  camera: SheetCamera;
  tiles: LoadedTile[];
  /** An earlier camera that many frames share. */
  anchor: SheetCamera;
}

/** Returns the frame for camera once its tiles are loaded, and until then the previous frame or null. */
export function useSheetFrame(cache: TileCache, sheet: DrawingSheet, camera: SheetCamera, screen: Size) {
  const { showBoundary } = useErrorBoundary();
  const [frame, setFrame] = useState<SheetFrame | null>(null);
  const { width, height } = screen;

  useEffect(() => {
    let isCurrent = true;
    const size = { width, height };
    cache.loadTiles(selectTiles(sheet.tiles, getVisibleBounds(camera, size), camera.scale)).then(tiles => {
      if (isCurrent) {
        setFrame(previous => ({ camera, tiles, anchor: chooseAnchor(previous?.anchor ?? camera, camera, size) }));
      }
    }, showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [cache, sheet, camera, width, height, showBoundary]);

  return frame;
}

function chooseAnchor(anchor: SheetCamera, camera: SheetCamera, screen: Size): SheetCamera {
  const [{ translateX }, { translateY }, { scale }] = getViewTransform(anchor, camera, screen);
  const isNear =
    Math.max(scale, 1 / scale) < MAX_ANCHOR_ZOOM && Math.hypot(translateX, translateY) < MAX_ANCHOR_DISTANCE_POINTS;
  return isNear ? anchor : camera;
}
