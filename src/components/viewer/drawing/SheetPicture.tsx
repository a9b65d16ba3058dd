import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { DrawingSheet } from '@/domain/drawing/sheet';
import { getStrokeWidth, getWeightScale, type SheetPalette } from '@/domain/drawing/sheetStyle';
import type { TileElement } from '@/domain/drawing/tileSvg';
import type { SheetFrame } from '@/hooks/viewer/useSheetFrame';

interface SheetPictureProps {
  sheet: DrawingSheet;
  frame: SheetFrame;
  width: number;
  height: number;
  palette: SheetPalette;
  hiddenLayerIndices: ReadonlySet<number>;
}

/** Draws a frame. Android rasterizes the whole Svg view, so it stays screen-sized and zoom is a group's transform. */
export const SheetPicture = memo(function SheetPicture(props: SheetPictureProps) {
  const { sheet, frame, width, height, palette, hiddenLayerIndices } = props;
  const { offsetX, offsetY, scale } = frame.camera;
  const weightScale = getWeightScale(sheet, scale);
  return (
    <Svg width={width} height={height}>
      {frame.tiles.map(({ tile: { path, origin, step }, elements }) => (
        <G
          key={path}
          transform={[
            { translateX: offsetX + origin[0] * scale },
            { translateY: offsetY - origin[1] * scale },
            { scale: step * scale },
          ]}
        >
          {elements.map(
            (element, index) =>
              !hiddenLayerIndices.has(element.layerIndex) && (
                <ElementPath
                  key={index}
                  element={element}
                  color={palette.getColor(element.paint, element.color)}
                  strokeWidth={
                    element.paint === 'stroke' ? getStrokeWidth(element.weight, weightScale) / (step * scale) : 0
                  }
                />
              ),
          )}
        </G>
      ))}
    </Svg>
  );
});

interface ElementPathProps {
  element: TileElement;
  color: string;
  /** In steps of the tile's grid. */
  strokeWidth: number;
}

const ElementPath = memo(function ElementPath({ element, color, strokeWidth }: ElementPathProps) {
  return element.paint === 'stroke' ? (
    <Path
      d={element.pathData}
      fill="none"
      stroke={color}
      strokeOpacity={element.opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ) : (
    <Path d={element.pathData} fill={color} fillOpacity={element.opacity} />
  );
});
