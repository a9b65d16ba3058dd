import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { DeleteModelButton } from '@/components/modelDetail/DeleteModelButton';
import { FailureCard } from '@/components/modelDetail/FailureCard';
import { ModelActions } from '@/components/modelDetail/ModelActions';
import { ModelFacts } from '@/components/modelDetail/ModelFacts';
import { ModelHeading } from '@/components/modelDetail/ModelHeading';
import { ModelPreview } from '@/components/modelDetail/ModelPreview';
import { ProgressCard } from '@/components/modelDetail/ProgressCard';
import { StatusHistory } from '@/components/modelDetail/StatusHistory';
import { WarningList } from '@/components/modelDetail/WarningList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useJobPolling } from '@/hooks/useJobPolling';
import { useRouteModel } from '@/hooks/useLibrary';
import type { ScreenProps } from '@/navigation/types';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';

const MIN_WIDTH_FOR_TWO_COLUMNS = 800;
const TWO_COLUMN_MAX_WIDTH = 1200;

function ModelDetail({ model, onOpenViewer }: { model: LibraryModel; onOpenViewer: () => void }) {
  const isOnline = useIsOnline();
  const isReady = model.status === 'ready';
  const hasTwoColumns = useSafeAreaFrame().width >= MIN_WIDTH_FOR_TWO_COLUMNS && isReady;
  useJobPolling([model]);

  return (
    <ScrollContent maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : undefined}>
      {!isOnline && !model.offline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Needs connection"
          message={
            isReady
              ? 'Connect to open, download or share this model.'
              : "Its status will update when you're back online."
          }
        />
      )}
      <View style={hasTwoColumns ? styles.twoColumns : styles.column}>
        {isReady && <ModelPreview model={model} style={hasTwoColumns && styles.widePreview} />}
        <View style={[styles.column, hasTwoColumns && styles.sideColumn]}>
          <ModelHeading model={model} />
          {model.remote?.status === 'failed' && <FailureCard model={model} job={model.remote} />}
          <ProgressCard model={model} />
          <ModelActions model={model} onOpenViewer={onOpenViewer} />
          <WarningList warnings={model.warnings} />
          <ModelFacts model={model} />
          <StatusHistory model={model} />
          <DeleteModelButton model={model} />
        </View>
      </View>
    </ScrollContent>
  );
}

export function ModelDetailScreen({ navigation, route }: ScreenProps<'ModelDetail'>) {
  const { modelId } = route.params;
  const model = useRouteModel(modelId);
  return (
    <Screen title="Model Detail" onBack={navigation.goBack}>
      {model && (
        <ModelDetail key={modelId} model={model} onOpenViewer={() => navigation.navigate('Viewer', { modelId })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  twoColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl, padding: spacing.sm },
  widePreview: { flex: 1, aspectRatio: 1.2 },
  sideColumn: { width: 380 },
});
