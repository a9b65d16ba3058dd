import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/services/errorMessages';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
  /** What the query loads, as it reads after "Loading": `your models`. */
  subject: string;
  columnCount?: number;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, subject, columnCount = 1 }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState icon={WifiOff} title="Needs connection" message={`Connect to load ${subject}.`} />;
  }
  if (query.error) {
    return (
      <ErrorState
        title={`Couldn't load ${subject}`}
        message={describeError(query.error)}
        onRetry={() => query.refetch()}
      />
    );
  }
  return <LoadingState label={`Loading ${subject}`} columnCount={columnCount} rowCount={columnCount > 1 ? 2 : 6} />;
}
