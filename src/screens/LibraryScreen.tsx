import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { Logo } from '@/components/common/Logo';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { CreditsCounter } from '@/components/library/CreditsCounter';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryToolbar, type LibraryFilter } from '@/components/library/LibraryToolbar';
import { ModelList } from '@/components/library/ModelList';
import { UploadButton } from '@/components/library/UploadButton';
import { UploadSheet } from '@/components/upload/UploadSheet';
import { searchItems, sortModels } from '@/domain/librarySearch';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLibrary } from '@/hooks/useLibrary';
import { useUploadFlow } from '@/hooks/useUploadFlow';
import type { RootNavigation } from '@/navigation/types';
import { usePreferencesStore } from '@/store/preferencesStore';
import { formatSourceFormat } from '@/utils/format';

const NO_FILTER: LibraryFilter = { query: '', status: null };
const MIN_COLUMN_WIDTH = 270;

export function LibraryScreen() {
  const navigation = useNavigation<RootNavigation>();
  const { width } = useSafeAreaFrame();
  const columnCount = useIsTablet() ? Math.floor(width / MIN_COLUMN_WIDTH) : 1;
  const { models, query } = useLibrary();
  const account = useAccount();
  const sortOrder = usePreferencesStore(state => state.sortOrder);
  const [filter, setFilter] = useState(NO_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const [uploadCount, setUploadCount] = useState(0);

  const uploadFlow = useUploadFlow(() => {
    setFilter(NO_FILTER);
    setUploadCount(count => count + 1);
  });

  const sortedModels = useMemo(() => sortModels(models, sortOrder), [models, sortOrder]);
  const matchingModels = useMemo(() => {
    const candidates = sortedModels.filter(model => !appliedFilter.status || model.status === appliedFilter.status);
    return searchItems(
      candidates,
      appliedFilter.query,
      model => `${model.name} ${formatSourceFormat(model.sourceFormat)}`,
    );
  }, [sortedModels, appliedFilter]);

  const openModel = useCallback((modelId: string) => navigation.navigate('ModelDetail', { modelId }), [navigation]);
  const refreshLibrary = () => Promise.all([query.refetch(), account.refetch()]);

  function renderEmptyState(): ReactElement {
    if (models.length > 0) {
      return (
        <EmptyState icon={SearchX} title="No matching models" message="Try another name, format or status.">
          <Button label="Show all models" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      );
    }
    if (query.data) {
      return <EmptyLibrary onBrowseFormats={() => navigation.navigate('Formats')} />;
    }
    return <QueryFallback query={query} subject="your models" columnCount={columnCount} />;
  }

  return (
    <Screen
      title="Library"
      headerLeft={<Logo size={28} />}
      headerRight={<CreditsCounter balance={account.data?.credits} onPress={() => navigation.navigate('Credits')} />}
    >
      <LibraryToolbar
        filter={filter}
        onChange={setFilter}
        banner={
          <ConnectionBanner
            offlineTitle="You're offline. Connect to upload."
            offlineMessage="Downloaded models still open."
            hasRefreshFailed={query.isError && (query.data !== undefined || models.length > 0)}
            onRetry={refreshLibrary}
          />
        }
      />
      <ModelList
        models={matchingModels}
        columnCount={columnCount}
        scrollResetKey={[sortOrder, appliedFilter.status, appliedFilter.query, uploadCount].join()}
        emptyState={renderEmptyState()}
        onOpenModel={openModel}
        onRefresh={refreshLibrary}
      />
      <UploadButton isBusy={uploadFlow.isPicking} onPress={uploadFlow.chooseFile} />
      <UploadSheet flow={uploadFlow} onNavigate={route => navigation.navigate(route)} />
    </Screen>
  );
}
