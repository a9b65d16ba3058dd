import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ViewerBackdrop } from './chrome/ViewerBackdrop';
import type { ViewerHeaderProps } from './types';

interface ViewerErrorProps extends ViewerHeaderProps {
  heading: string;
  message: string;
  onRetry?: () => void;
}

export function ViewerError({ heading, message, onRetry, ...header }: ViewerErrorProps) {
  return (
    <ViewerBackdrop {...header}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} title={heading} message={message}>
          {onRetry ? (
            <Button label="Try again" icon={RotateCw} variant="secondary" onPress={onRetry} />
          ) : (
            <Button label="Close" variant="secondary" onPress={header.onBack} />
          )}
        </EmptyState>
      </ScrollView>
    </ViewerBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
