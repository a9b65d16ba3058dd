import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'react-native';
import { useActionQueueStore } from '@/store/actionQueueStore';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';
import { useIncomingFileStore } from '@/store/incomingFileStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { useTransferStore } from '@/store/transferStore';
import { App } from '../../../App';
import { createFakePlatform } from './fakePlatform';
import { API_URL, FakeServer, SIGN_IN_CODE } from './FakeServer';

const STORES = [useActionQueueStore, useDeviceIndexStore, useIncomingFileStore, usePreferencesStore, useTransferStore];

/** React commits between steps. */
const TIME_STEP_MS = 100;
/** Longer than the modal animations and the double-tap interval. */
const SETTLE_TIME_MS = 500;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function countThumbnails() {
  return screen.UNSAFE_getAllByType(Image).filter(image => image.props.source.uri).length;
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTime();
  }
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(TIME_STEP_MS);
}

export async function signIn() {
  await enterText('Email', 'ada@example.com');
  await pressButtons('Sign in');
  await enterText('6-digit code', SIGN_IN_CODE);
  await pressButtons('Sign in');
}

/** The whole app on a fake device, with a fake server and a fake clock. */
export class TestApp {
  readonly server = new FakeServer();
  readonly platform = createFakePlatform();

  constructor({ isSignedIn = true } = {}) {
    axios.defaults.adapter = this.server.axiosAdapter;
    this.server.serveTransfers(this.platform);
    if (isSignedIn) {
      const { id, email } = this.server.account;
      this.platform.state.secret = JSON.stringify({ accessToken: 'stored-token', userId: id, email });
    }
  }

  async launch() {
    // A new process has empty stores. Resetting them also overwrites their storage, which is therefore restored.
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    STORES.forEach(store => store.setState(store.getInitialState(), true));
    await AsyncStorage.multiSet(storedEntries);

    render(<App platform={this.platform} apiUrl={API_URL} />);
    await advanceTime(2 * SETTLE_TIME_MS);
  }

  async restart() {
    await advanceTime(2000);
    screen.unmount();
    await this.launch();
  }

  async setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline;
    act(() => this.platform.connectivity.emit(isOnline));
    await advanceTime();
  }

  async setForeground(isForeground: boolean) {
    act(() => this.platform.foreground.emit(isForeground));
    await advanceTime();
  }

  /** Leaves the app and returns, which refetches the data on screen. Waits for one automatic retry. */
  async resume() {
    await this.setForeground(false);
    await this.setForeground(true);
    await advanceTime(1000);
  }

  async pickFile(name: string, sizeBytes: number, buttonName = 'Upload') {
    this.platform.picker.pickFile.mockResolvedValueOnce({ uri: `content://documents/${name}`, name, sizeBytes });
    await pressButtons(buttonName);
  }

  async receiveFile(content: Uint8Array | string) {
    this.platform.incomingFiles.emit({ saveTo: destination => this.platform.files.writeFile(destination, content) });
    await advanceTime();
  }

  /** Lists the stored paths, other than the persisted queries, that contain `substring`. */
  listFiles(substring = '') {
    return [...this.platform.storedFiles.keys()].filter(
      path => path.includes(substring) && !path.endsWith('queries.json'),
    );
  }
}
