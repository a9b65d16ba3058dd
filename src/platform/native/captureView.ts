import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { CapturableView, StoragePath } from '../types';
import { decodeFileUri, prepareDestination } from './paths';

export async function captureView(view: CapturableView, destination: StoragePath): Promise<void> {
  // iOS returns a path, and Android a file URI.
  const temporaryFile = await captureRef(view, { format: 'png', result: 'tmpfile' });
  await moveFile(decodeFileUri(temporaryFile), await prepareDestination(destination));
}
