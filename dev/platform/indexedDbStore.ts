import { del, get, keys, set } from 'idb-keyval';
import type { BlobStore } from './blobStorage';

/** Outlasts a page reload, which stands in for a restart of the app. */
export const indexedDbStore: BlobStore = { get, set, delete: del, keys: () => keys<string>() };
