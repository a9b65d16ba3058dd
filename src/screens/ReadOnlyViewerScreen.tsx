import { StoredPackageViewer } from '@/components/library/StoredPackageViewer';
import type { ScreenProps } from '@/navigation/types';
import { convertDeviceModel } from '@/services/library';
import { getPackageDirectory } from '@/services/storage';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';

/** Opens a model stored on the device while nobody is signed in. */
export function ReadOnlyViewerScreen({ navigation, route }: ScreenProps<'ReadOnlyViewer'>) {
  const model = useDeviceIndexStore(state => state.models.find(({ id }) => id === route.params.modelId));
  if (!model) {
    return null;
  }
  return (
    <StoredPackageViewer
      model={convertDeviceModel(model)}
      directory={getPackageDirectory('documents', model)}
      onBack={navigation.goBack}
    />
  );
}
