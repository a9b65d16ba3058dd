import { memo } from 'react';
import { View } from 'react-native';
import { Gradient } from '@/components/common/Gradient';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useDisplayStatus } from '@/hooks/useDisplayStatus';
import { describeFailure } from '@/services/conversionFailure';
import { createThemedStyles, radii, spacing } from '@/theme';
import { ModelActivity } from './ModelActivity';
import type { ModelItemProps } from './ModelRow';
import { createAccessibilityLabel, ModelSummary } from './ModelSummary';
import { ThumbnailImage } from './Thumbnail';
import { UploadControls } from './UploadControls';

export const ModelCard = memo(function ModelCard({ model, onPress }: ModelItemProps) {
  const styles = useStyles();
  const status = useDisplayStatus(model);
  const isDimmed = status === 'needsConnection';

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={createAccessibilityLabel(model, status)}
        onPress={() => onPress(model.id)}
        style={[styles.card, isDimmed && styles.dimmedCard]}
      >
        <View style={[styles.preview, isDimmed && styles.dimmedPreview]}>
          {model.status === 'ready' && <Gradient />}
          <ThumbnailImage model={model} iconSize={40} />
          {status === 'failed' && model.remote && (
            <Text variant="footnote" color="textMuted" align="center">
              {describeFailure(model.remote).title}
            </Text>
          )}
          <ModelActivity model={model} status={status} style={styles.activity} />
        </View>
        <View style={styles.summary}>
          <ModelSummary model={model} status={status} />
        </View>
      </Touchable>
      {model.status === 'uploading' && (
        <UploadControls model={model} isInterrupted={status === 'interrupted'} style={styles.controls} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { flexGrow: 1, marginHorizontal: spacing.sm, marginBottom: spacing.lg },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dimmedCard: { backgroundColor: colors.background },
  preview: {
    aspectRatio: 1.6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  dimmedPreview: { opacity: 0.5 },
  activity: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
  summary: { padding: spacing.lg },
  controls: { top: spacing.xs, right: spacing.xs },
}));
