import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import type { DisplayStatus } from '@/hooks/useDisplayStatus';
import { useModelProgress } from '@/hooks/useModelProgress';
import type { LibraryModel } from '@/services/library';

interface ModelActivityProps {
  model: LibraryModel;
  status: DisplayStatus;
  style?: StyleProp<ViewStyle>;
}

/** The progress line of a library row or card. Renders nothing for an idle model. */
export function ModelActivity({ model, status, style }: ModelActivityProps) {
  const progress = useModelProgress(model);
  if (status === 'needsConnection' || (!progress && status !== 'uploading')) {
    return null;
  }
  return (
    <View style={style}>
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        <Text variant="caption" font="medium" color="warning">
          Not finished. Tap to continue.
        </Text>
      )}
    </View>
  );
}
