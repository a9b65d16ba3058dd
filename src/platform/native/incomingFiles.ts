import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import type { EventSource, IncomingFile } from '../types';
import { decodeFileUri, prepareDestination } from './paths';

/** The file that launches the app can arrive both as the initial URL and as a `url` event. */
const DUPLICATE_WINDOW_MS = 2000;
/** On Android, a `file:` URI from another app could name this app's private files. */
const URI_SCHEME = Platform.OS === 'ios' ? 'file:' : 'content:';

function createIncomingFile(uri: string): IncomingFile {
  return {
    async saveTo(destination) {
      const source = decodeFileUri(uri);
      try {
        await copyFile(source, await prepareDestination(destination));
      } finally {
        // LSSupportsOpeningDocumentsInPlace is false, so iOS delivers a copy that the app has to remove.
        if (Platform.OS === 'ios' && source.includes('/Documents/Inbox/')) {
          await unlink(source);
        }
      }
    },
  };
}

export const incomingFiles: EventSource<IncomingFile> = {
  subscribe(listener) {
    let lastDelivery = { uri: '', time: 0 };

    function deliverUri(uri: string | null): void {
      const isDuplicate = uri === lastDelivery.uri && Date.now() - lastDelivery.time < DUPLICATE_WINDOW_MS;
      if (uri?.startsWith(URI_SCHEME) && !isDuplicate) {
        lastDelivery = { uri, time: Date.now() };
        listener(createIncomingFile(uri));
      }
    }

    void Linking.getInitialURL().then(deliverUri);
    const subscription = Linking.addEventListener('url', event => deliverUri(event.url));
    return () => subscription.remove();
  },
};
