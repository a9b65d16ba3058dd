import CircleMinus from 'lucide-react-native/icons/circle-minus';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { DeviceModelRow } from '@/components/library/DeviceModelRow';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';
import { RemoveModelsDialog } from './RemoveModelsDialog';

export function OfflineModels({ models }: { models: LibraryModel[] }) {
  const [modelsToRemove, setModelsToRemove] = useState<LibraryModel[] | null>(null);
  return (
    <Section title="Offline models">
      <Card>
        {models.map(model => (
          <Fragment key={model.id}>
            <DeviceModelRow model={model}>
              <IconButton
                icon={CircleMinus}
                label={`Remove ${model.name} from this device`}
                color="textMuted"
                onPress={() => setModelsToRemove([model])}
                style={styles.removeButton}
              />
            </DeviceModelRow>
            <Divider />
          </Fragment>
        ))}
        {models.length > 0 ? (
          <Button label="Free space" icon={HardDrive} variant="secondary" onPress={() => setModelsToRemove(models)} />
        ) : (
          <Text color="textMuted">No models on this device. Open one in the Library and tap Download for offline.</Text>
        )}
      </Card>
      {modelsToRemove && <RemoveModelsDialog models={modelsToRemove} onClose={() => setModelsToRemove(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
