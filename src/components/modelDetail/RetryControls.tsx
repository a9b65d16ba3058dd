import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import FileBox from 'lucide-react-native/icons/file-box';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import type { Model } from '@/api/types';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useModelAction } from '@/hooks/useModelAction';
import type { RootNavigation } from '@/navigation/types';
import type { LibraryModel } from '@/services/library';
import { formatCount } from '@/utils/format';
import { RootFileSheet } from './RootFileSheet';

interface RetryControlsProps {
  model: LibraryModel;
  job: Model;
  /** False if a retry is likely to fail in the same way. */
  isRecommended: boolean;
}

export function RetryControls({ model, job, isRecommended }: RetryControlsProps) {
  const navigation = useNavigation<RootNavigation>();
  const balance = useAccount().data?.credits;
  const retry = useModelAction(model);
  const onError = useErrorToast();
  const [isChoosingRoot, setIsChoosingRoot] = useState(false);

  // Choosing the root file of a ZIP uses no attempt.
  const needsRoot = job.errorCode === 'ROOT_FILE_AMBIGUOUS';
  const canRetry = needsRoot || job.attempt < job.maxAttempts;
  const lacksCredits = canRetry && balance !== undefined && balance < job.creditCost;
  const cost = formatCount(job.creditCost, 'credit');
  const attempts = `${job.attempt} of ${job.maxAttempts} attempts used`;

  function submitRetry(rootPath?: string): void {
    setIsChoosingRoot(false);
    // One key per failure: repeating a retry whose response was lost cannot use a second attempt.
    const idempotencyKey = `${job.id}:${job.statusHistory.length}`;
    retry.mutate({ type: 'retry', idempotencyKey, rootPath }, { onError });
  }

  if (model.isRetryQueued) {
    return <Banner tone="info" icon={Clock} title="Retry queued" message="It starts when you're back online." />;
  }
  return (
    <>
      {lacksCredits && (
        <Banner
          tone="warning"
          icon={Coins}
          title="Not enough credits"
          action={{ label: 'Get credits', onPress: () => navigation.navigate('Credits') }}
        />
      )}
      {needsRoot ? (
        <Button
          label="Choose main file"
          icon={FileBox}
          disabled={lacksCredits}
          loading={retry.isPending}
          onPress={() => setIsChoosingRoot(true)}
        />
      ) : (
        <Button
          label="Retry"
          icon={RotateCw}
          variant={isRecommended ? 'primary' : 'secondary'}
          disabled={!canRetry || lacksCredits}
          loading={retry.isPending}
          onPress={() => submitRetry()}
        />
      )}
      <Text variant="footnote" color="textMuted" align="center">
        {needsRoot
          ? `Converting it reserves ${cost}`
          : `${attempts} · ${canRetry ? `Retry reserves ${cost}` : 'No retries left'}`}
      </Text>
      {needsRoot && (
        <RootFileSheet
          visible={isChoosingRoot}
          candidates={job.rootCandidates}
          onChoose={submitRetry}
          onClose={() => setIsChoosingRoot(false)}
        />
      )}
    </>
  );
}
