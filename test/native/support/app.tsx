import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/dist/test';
import { api, closeSession, enter } from '@/auth/session';
import { setSessionState } from '@/auth/store';
import { hideToast } from '@/components/Toast';
import type { SignedIn } from '@/core/accounts';
import { usePreferences } from '@/stores/preferences';
import type { World } from '@/test/support/world';
import { newPhone, phone } from './phone';

export { phone };

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
setupAllComponents();
configure({ asyncUtilTimeout: 10_000 });

/** The real server, and other people's phones. Each test has its own. */
export let world: World;

beforeEach(async () => {
  // SQLite and the server answer in their own time, outside any `act`, as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Object.assign(phone, newPhone(), { disk: mkdtempSync(join(tmpdir(), 'phone-')) });
  registerCSS(await globalThis.outside.nativeCss(), { inlineRem: 16 });
  await AsyncStorage.clear();
  usePreferences.setState(usePreferences.getInitialState());
  world = await globalThis.outside.startWorld();
  setSignal(true);
});

afterEach(async () => {
  await quitApp();
  await world.stop();
  rmSync(phone.disk, { recursive: true });
});

/** Airplane mode: the app's requests fail as they do with no network. */
export function setSignal(on: boolean) {
  api.http.defaults.baseURL = world.url;
  api.http.defaults.adapter = on ? 'http' : () => Promise.reject(new Error('Network Error'));
}

/** Starts the whole app at a path, signed in if someone is given. A second call is a restart. */
export async function launchApp(path = '/', as?: SignedIn) {
  await quitApp();
  if (as) {
    await (await enter({ token: as.token, user: as.user })).engine.sync();
    await quitApp();
  }
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await screen.findAllByRole('heading');
}

async function quitApp() {
  if (!screen.isDetached) screen.unmount();
  await closeSession();
  setSessionState({ kind: 'starting' });
  hideToast();
}

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
