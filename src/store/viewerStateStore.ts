import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Manifest } from '@/domain/manifest';
import { parseViewerState, type ViewerState } from '@/domain/viewer/viewerState';

/** Each model has its own key, since one list of hidden components can hold tens of thousands of IDs. */
function getStorageKey(modelId: string): string {
  return `viewer-state/${modelId}`;
}

/** Returns the default state where none is stored, or where the stored one cannot be read. */
export async function loadViewerState(modelId: string): Promise<ViewerState> {
  try {
    return parseViewerState(JSON.parse((await AsyncStorage.getItem(getStorageKey(modelId))) ?? '{}'));
  } catch {
    return parseViewerState({});
  }
}

export function saveViewerState(modelId: string, state: ViewerState): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(modelId), JSON.stringify(parseViewerState(state)));
}

export function removeViewerState(modelId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(modelId));
}

/** Returns the user's corrections, as the manifest fields that a shared package carries. */
export async function readManifestOverrides(
  modelId: string,
): Promise<Pick<Manifest, 'unitOverride' | 'upAxisOverride'>> {
  const { unitOverride, upAxisOverride } = await loadViewerState(modelId);
  return { ...(unitOverride && { unitOverride }), ...(upAxisOverride && { upAxisOverride }) };
}
