import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useSession } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useModelAction } from '@/hooks/useModelAction';
import type { LibraryModel } from '@/services/library';
import { resumeUpload } from '@/services/upload';

interface UploadControlsProps {
  model: LibraryModel;
  isInterrupted: boolean;
  /** Positions the controls above the row. Nested in it, screen readers could not reach them. */
  style: StyleProp<ViewStyle>;
}

export function UploadControls({ model, isInterrupted, style }: UploadControlsProps) {
  const session = useSession();
  const cancellation = useModelAction(model);
  const onError = useErrorToast();
  return (
    <View style={[styles.controls, style]}>
      {isInterrupted && (
        <IconButton
          icon={RotateCw}
          label="Retry upload"
          variant="compact"
          onPress={() => resumeUpload(session, model.id)}
        />
      )}
      <IconButton
        icon={X}
        label="Cancel upload"
        variant="compact"
        onPress={() => cancellation.mutate({ type: 'delete' }, { onError })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', flexDirection: 'row' },
});
