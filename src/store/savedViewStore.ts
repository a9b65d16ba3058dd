import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseSavedViews, type SavedView, serializeSavedViews } from '@/domain/review/savedViews';
import { createKeyedMutex } from '@/utils/mutex';

/** Android's AsyncStorage writes a value above 2 MB, and then cannot read it. */
const MAX_TEXT_LENGTH = 1_000_000;

const withModelLock = createKeyedMutex();

function getStorageKey(modelId: string): string {
  return `saved-views/${modelId}`;
}

export async function loadSavedViews(modelId: string): Promise<SavedView[]> {
  const text = await AsyncStorage.getItem(getStorageKey(modelId));
  return text === null ? [] : parseSavedViews(text);
}

/** Stores and returns the result of update. A failure leaves the stored views unchanged. */
export function updateSavedViews(modelId: string, update: (views: SavedView[]) => SavedView[]): Promise<SavedView[]> {
  return withModelLock(modelId, async () => {
    const views = update(await loadSavedViews(modelId));
    const text = serializeSavedViews(views);
    if (text.length > MAX_TEXT_LENGTH) {
      throw new RangeError(`length ${text.length} of the saved views exceeds ${MAX_TEXT_LENGTH}`);
    }
    await AsyncStorage.setItem(getStorageKey(modelId), text);
    return views;
  });
}

export function removeSavedViews(modelId: string): Promise<void> {
  return withModelLock(modelId, () => AsyncStorage.removeItem(getStorageKey(modelId)));
}
