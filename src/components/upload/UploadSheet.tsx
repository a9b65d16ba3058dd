import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { calculateCreditCost, type UploadRejection } from '@/domain/upload';
import type { UploadFlow } from '@/hooks/useUploadFlow';
import { describeError, UPLOAD_REJECTION_MESSAGES } from '@/services/errorMessages';
import { formatCount } from '@/utils/format';
import { CostSummary } from './CostSummary';
import { FileSummary } from './FileSummary';

const REJECTION_ADVICE: Record<UploadRejection, string> = {
  FORMAT_NOT_SUPPORTED: 'Choose a CAD file, or export this one as STEP, IFC or DXF.',
  FILE_TOO_LARGE: 'Compress it into a ZIP, or split the model into smaller files.',
  FILE_EMPTY: 'Check that it finished saving or downloading.',
};

interface UploadSheetProps {
  flow: UploadFlow;
  onNavigate: (route: 'Credits' | 'Formats') => void;
}

interface SheetContent {
  body: ReactNode;
  actions: ReactNode;
}

export function UploadSheet({ flow, onNavigate }: UploadSheetProps) {
  const { selection, balance } = flow;

  function closeAndNavigate(route: 'Credits' | 'Formats'): void {
    flow.closeSheet();
    onNavigate(route);
  }

  const creditsButton = <Button label="Get credits" icon={Coins} onPress={() => closeAndNavigate('Credits')} />;
  const cancelButton = (
    <Button label="Cancel" variant="secondary" disabled={flow.isConfirming} onPress={flow.closeSheet} />
  );

  function createBlockedContent(message: string): SheetContent {
    return {
      body: <Banner tone="warning" icon={Coins} title="Not enough credits" message={message} />,
      actions: (
        <>
          {creditsButton}
          {cancelButton}
        </>
      ),
    };
  }

  function createContent(): SheetContent {
    if (!selection) {
      return createBlockedContent('You have no credits left. An upload costs 1 credit per 50 MB.');
    }
    const { file, rejection } = selection;
    if (rejection) {
      return {
        body: (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={UPLOAD_REJECTION_MESSAGES[rejection]}
            message={REJECTION_ADVICE[rejection]}
          />
        ),
        actions: (
          <>
            <Button label="Choose another file" loading={flow.isPicking} onPress={flow.chooseFile} />
            <Button label="See supported formats" variant="secondary" onPress={() => closeAndNavigate('Formats')} />
          </>
        ),
      };
    }
    const cost = calculateCreditCost(file.sizeBytes);
    if (balance !== undefined && balance < cost) {
      return createBlockedContent(`This file costs ${formatCount(cost, 'credit')}, and you have ${balance}.`);
    }
    return {
      body: <CostSummary cost={cost} balance={balance} />,
      actions: (
        <>
          <ErrorText message={flow.confirmationError && describeError(flow.confirmationError)} />
          <Button
            label={`Upload for ${formatCount(cost, 'credit')}`}
            icon={Upload}
            loading={flow.isConfirming}
            onPress={flow.confirmUpload}
          />
          {cancelButton}
        </>
      ),
    };
  }

  const { body, actions } = createContent();
  return (
    <Sheet visible={flow.isSheetOpen} title="Upload" onClose={flow.closeSheet} footer={actions}>
      {selection && <FileSummary file={selection.file} />}
      {body}
    </Sheet>
  );
}
