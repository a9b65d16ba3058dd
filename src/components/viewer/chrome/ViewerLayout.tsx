import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { Rectangle, Size } from '@/domain/viewer/camera';
import { useChromePadding } from '@/hooks/viewer/useChromePadding';
import { useViewerLayoutMode } from '@/hooks/viewer/useViewerLayoutMode';
import { spacing } from '@/theme';
import { RAIL_WIDTH } from './ViewerToolbar';

/** The keyboard can leave no room at all, and nothing can be fitted into an empty stage. */
const MIN_STAGE_SIDE = 60;

interface ViewerLayoutProps {
  /** Fills the screen behind everything else. */
  canvas: ReactNode;
  header: ReactNode;
  toolbar: ReactNode;
  /** Lies along the top of the stage: status chips, the axis triad. */
  indicators?: ReactNode;
  /** Lies along the bottom of the stage: the joysticks. */
  controls?: ReactNode;
  /** A ToolCard. */
  card?: ReactNode;
  /** In landscape, lays the card over the stage instead of beside it. */
  cardOverlapsStage?: boolean;
  /** A ViewerPanel. In portrait it takes the place of the toolbar. */
  panel?: ReactNode;
  /** Reports the stage: the part of the screen that no bar, card or panel covers. */
  onLayout?: (screen: Size, stage: Rectangle) => void;
}

/** Arranges a viewer's floating controls for a phone in either orientation, or for a tablet. */
export function ViewerLayout({
  canvas,
  header,
  toolbar,
  indicators,
  controls,
  card,
  cardOverlapsStage,
  panel,
  onLayout,
}: ViewerLayoutProps) {
  const mode = useViewerLayoutMode();
  const padding = useChromePadding();
  const rootRef = useRef<View>(null);
  const stageRef = useRef<View>(null);
  const screenRef = useRef<Size | null>(null);
  const isPortrait = mode === 'portrait';
  const hasSheet = isPortrait && Boolean(panel);

  function measureStage(): void {
    const screen = screenRef.current;
    if (screen && rootRef.current) {
      stageRef.current?.measureLayout(rootRef.current, (x, y, width, height) =>
        onLayout?.(screen, { x, y, width: Math.max(width, MIN_STAGE_SIDE), height: Math.max(height, MIN_STAGE_SIDE) }),
      );
    }
  }

  function handleRootLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    screenRef.current = layout.width > 0 && layout.height > 0 ? { width: layout.width, height: layout.height } : null;
    measureStage();
  }

  return (
    <View ref={rootRef} collapsable={false} style={styles.root} onLayout={handleRootLayout}>
      {canvas}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.row, padding, hasSheet && styles.aboveSheet]}>
          <View style={styles.column}>
            {header}
            <View style={styles.row}>
              {!isPortrait && toolbar}
              <View style={styles.column}>
                <View style={styles.row}>
                  <View ref={stageRef} collapsable={false} style={styles.row} onLayout={measureStage}>
                    <View style={[styles.indicators, mode === 'tablet' && styles.aboveRail]}>{indicators}</View>
                    {mode === 'landscape' && cardOverlapsStage && card}
                  </View>
                  {mode === 'landscape' && !cardOverlapsStage && card}
                  <View style={styles.controls}>{controls}</View>
                </View>
                {mode !== 'landscape' && card}
                {isPortrait && !hasSheet && toolbar}
              </View>
            </View>
          </View>
          {!isPortrait && panel}
        </View>
        {isPortrait && panel}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  row: { flex: 1, flexDirection: 'row', gap: spacing.md, pointerEvents: 'box-none' },
  column: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  aboveSheet: { minHeight: 120, paddingBottom: 0 },
  indicators: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  aboveRail: { marginLeft: -(RAIL_WIDTH + spacing.md) },
  controls: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
