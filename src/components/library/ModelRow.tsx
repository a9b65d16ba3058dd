import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { useDisplayStatus } from '@/hooks/useDisplayStatus';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { LibraryModel } from '@/services/library';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { ModelActivity } from './ModelActivity';
import { createAccessibilityLabel, ModelSummary } from './ModelSummary';
import { Thumbnail } from './Thumbnail';
import { UploadControls } from './UploadControls';

export interface ModelItemProps {
  model: LibraryModel;
  onPress: (modelId: string) => void;
}

export const ModelRow = memo(function ModelRow({ model, onPress }: ModelItemProps) {
  const styles = useStyles();
  const status = useDisplayStatus(model);
  const isNarrow = useIsNarrow();
  const isDimmed = status === 'needsConnection';
  const hasControls = model.status === 'uploading';
  const controlsWidth = (status === 'interrupted' ? 2 : 1) * MIN_TOUCH_SIZE - spacing.lg;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={createAccessibilityLabel(model, status)}
        onPress={() => onPress(model.id)}
        style={[styles.row, isDimmed && styles.dimmedRow]}
      >
        <View style={isDimmed && styles.dimmedThumbnail}>
          <Thumbnail model={model} size={isNarrow ? 44 : 60} />
        </View>
        <View style={styles.content}>
          <ModelSummary
            model={model}
            status={status}
            accessory={hasControls ? <View style={{ width: controlsWidth }} /> : undefined}
          />
          <ModelActivity
            model={model}
            status={status}
            style={[styles.activity, hasControls && { marginRight: controlsWidth + spacing.sm }]}
          />
        </View>
      </Touchable>
      {hasControls && <UploadControls model={model} isInterrupted={status === 'interrupted'} style={styles.controls} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 76,
    paddingVertical: 7,
    paddingLeft: 7,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dimmedRow: { backgroundColor: colors.background },
  dimmedThumbnail: { opacity: 0.5 },
  content: { flex: 1 },
  activity: { marginTop: 2, marginBottom: -2 },
  controls: { right: spacing.xs, bottom: 0 },
}));
