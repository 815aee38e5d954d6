import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Speech from 'expo-speech';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import { api, syncNow } from '@/auth/session';
import { plusDays, toDay } from '@/core/days';
import { addTask } from '@/features/tasks/actions';
import { fill, launchApp, phone, setSignal, tap, world } from './support/app';
import { tapNotice } from './support/notifications';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `farmlogbook://${path}`,
}));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig = { extra: {} };
});

const heading = (name: string) => screen.findByRole('heading', { name });

describe('the session', () => {
  test('a locked keychain is no sign-out, and sync goes on once it opens', async () => {
    await launchApp('/', (await world.pair()).owner);
    phone.locked = true;
    await launchApp();
    expect(await heading('This Month')).toBeOnTheScreen();
    await act(syncNow);
    expect(phone.keychain.size).toBe(1);
    expect(screen.queryByText(/^Sign in again/)).toBeNull();
    phone.locked = false;
    await act(syncNow);
    expect(screen.queryByText(/^(Sign in again|Offline)/)).toBeNull();
  });

  test('a reinstall forgets the token that the keychain kept', async () => {
    await launchApp('/', (await world.pair()).owner);
    await act(syncNow);
    await AsyncStorage.clear();
    await launchApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(phone.keychain.size).toBe(0));
  });

  test('deleting the account erases its copy, unsent work and all', async () => {
    await launchApp('/profile', (await world.pair()).owner);
    await fill('Name', 'Half typed');
    await launchApp('/delete-account');
    await fill('Password', 'correct horse');
    await tap('Delete my account');
    await screen.findByText('Your account was deleted');
    expect(readdirSync(phone.disk).filter((name) => name.includes('.db'))).toEqual([]);
  });
});

describe('notices', () => {
  async function start() {
    const { adviser, owner, farm } = await world.pair();
    const dueDate = plusDays(toDay(new Date()), 45);
    const set = (title: string) =>
      adviser.act((action) => addTask(action, { farmId: farm.id, title, dueDate }));
    await set('Prune');
    await launchApp('/', owner);
    await waitFor(() => expect(phone.notices.prompts).toBe(1));
    return { set, dueDate };
  }

  test('a new task is announced, a tap opens it, and Done and sign-out cancel', async () => {
    const { set, dueDate } = await start();
    await waitFor(() => expect(phone.notices.scheduled.size).toBe(1));
    expect(phone.notices.shown).toEqual([]);

    const { id } = await set('Spray');
    await act(syncNow);
    await waitFor(() =>
      expect(phone.notices.shown).toMatchObject([
        { title: 'New task at Hill Farm', body: 'Spray' },
      ]),
    );
    await waitFor(() =>
      expect(phone.notices.scheduled.get(id)).toMatchObject({ date: new Date(`${dueDate}T08:00`) }),
    );

    await act(async () => tapNotice(phone.notices.shown[0]));
    await tap('Done: Spray');
    await waitFor(() => expect(phone.notices.scheduled.has(id)).toBe(false));

    await launchApp('/settings');
    await tap('Sign out');
    await tap('Yes, sign out');
    await waitFor(() => expect(phone.notices.scheduled.size).toBe(0));
    expect(phone.notices).toMatchObject({ shown: [], prompts: 1 });
  });

  test('a tap that starts the app opens its task', async () => {
    await start();
    await waitFor(() => expect(phone.notices.scheduled.size).toBe(1));
    screen.unmount();
    tapNotice([...phone.notices.scheduled.values()][0]);
    await launchApp();
    expect(await screen.findByRole('button', { name: 'Done: Prune' })).toBeOnTheScreen();
  });
});

test('the voice assistant explains a screen, stops on leaving, and follows the account', async () => {
  const { owner } = await world.pair();
  await launchApp('/settings', owner);
  expect(screen.queryByLabelText('Explain this screen')).toBeNull();
  await tap(/Voice assistant/, 'switch');
  await tap('Explain this screen');
  expect(Speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/^Here you can change your name/),
    expect.objectContaining({ language: Platform.OS === 'ios' ? 'en-US' : 'en' }),
  );
  expect(Speech.stop).not.toHaveBeenCalled();
  await tap(/Plans/);
  await waitFor(() => expect(Speech.stop).toHaveBeenCalled());

  await act(syncNow);
  const signedIn = await world.server.signIn(owner);
  await launchApp('/', (await world.pair()).owner);
  expect(screen.queryByLabelText('Explain this screen')).toBeNull();
  await launchApp('/', signedIn);
  expect(await screen.findByLabelText('Explain this screen')).toBeOnTheScreen();
});

describe('crash reports', () => {
  async function failSync() {
    const data = { code: 'serverFault', message: 'Hill Farm' };
    api.http.defaults.adapter = () =>
      Promise.reject({ isAxiosError: true, response: { status: 500, data } });
    await act(syncNow);
  }

  test('without the Firebase files the library is never started', async () => {
    await launchApp('/', (await world.pair()).owner);
    await failSync();
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test('a screen that crashes is reported, and offers another try', async () => {
    Constants.expoConfig!.extra = { hasFirebase: true };
    await launchApp('/my-farm', (await world.pair()).owner);
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const get = () => {
      throw new RangeError('Hill Farm');
    };
    Object.defineProperty(Constants.expoConfig, 'version', { get });
    await tap(/Settings/);
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(jest.mocked(recordError).mock.calls[0][1].message).toBe('screen: RangeError');
    quiet.mockRestore();
  });

  test("faults and uncaught errors are sent without anyone's words, and no signal is no fault", async () => {
    Constants.expoConfig!.extra = { hasFirebase: true };
    const handlers = [jest.fn()];
    Object.assign(ErrorUtils, {
      getGlobalHandler: () => handlers[0],
      setGlobalHandler: (handler: any) => handlers.unshift(handler),
    });
    await launchApp('/', (await world.pair()).owner);
    setSignal(false);
    await act(syncNow);
    expect(recordError).not.toHaveBeenCalled();

    await failSync();
    handlers[0](new TypeError('leaf rust\n    at Hill Farm'), false);
    const sent = jest.mocked(recordError).mock.calls.map(([, error]) => error);
    expect(new Set(sent.map(({ message }) => message))).toEqual(
      new Set(['sync: serverFault', 'uncaught: TypeError']),
    );
    expect(sent.at(-1)!.stack).toMatch(/at .*account\.test/);
    expect(sent.map(({ stack }) => stack).join()).not.toMatch(/rust|Hill/);
  });
});
