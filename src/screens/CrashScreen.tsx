import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Cutaway">
      <ErrorState
        title="Something went wrong"
        message="Cutaway ran into a problem. Your models are safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
