import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { syncNow } from '@/auth/session';
import { toDay } from '@/core/days';
import { planVisit } from '@/features/visits/actions';
import { addFarm } from '@/test/support/adviser';
import { fill, launchApp, phone, tap, world } from './support/app';

const mockListeners = new Set<{ name: string; listener(event?: object): void }>();
const mockSpeech = {
  requestPermissionsAsync: jest.fn(),
  getSupportedLocales: jest.fn(),
  supportsOnDeviceRecognition: () => true,
  androidTriggerOfflineModelDownload: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  addListener(name: string, listener: (event?: object) => void) {
    const entry = { name, listener };
    mockListeners.add(entry);
    return { remove: () => mockListeners.delete(entry) };
  },
};
let mockLinked = true;

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    if (!mockLinked) throw new Error("Cannot find native module 'ExpoSpeechRecognition'");
    return mockSpeech;
  },
}));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const android = Platform.OS === 'android';

const emit = (name: string, event?: object) =>
  act(async () => [...mockListeners].forEach((each) => each.name === name && each.listener(event)));

const hear = (transcript: string) => emit('result', { isFinal: false, results: [{ transcript }] });

/** Waits for the recogniser's nth start, answers it, and gives its options. */
async function started(nth = 1) {
  await waitFor(() => expect(mockSpeech.start).toHaveBeenCalledTimes(nth));
  await emit('start');
  return mockSpeech.start.mock.lastCall[0];
}

function offer(locales: string[], installed = locales) {
  const installedLocales = android ? installed : locales;
  mockSpeech.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

async function openDictate() {
  const { adviser, farm } = await world.pair();
  const { id } = await adviser.act(async (action) => {
    await world.recordVisit(action, { farmId: farm.id, words: 'buy 1 kg mancozeb' });
    return planVisit(action, { farmId: farm.id, scheduledFor: toDay(new Date()) });
  });
  await launchApp(`/dictate/${id}`, adviser);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLinked = true;
  mockSpeech.requestPermissionsAsync.mockResolvedValue({ granted: true });
  offer(['en-GB', 'en-US', 'es-ES', 'es-US']);
});

test('records on the device with hints, felt and with the screen awake, until Stop', async () => {
  await openDictate();
  await tap('Record');
  expect(await started()).toMatchObject({
    lang: 'en-US',
    continuous: true,
    interimResults: true,
    requiresOnDeviceRecognition: true,
    contextualStrings: expect.arrayContaining(['diagnosis', 'remind', 'mancozeb']),
  });
  await hear('buy 2 liters fungicide');
  expect(screen.getByText('On this phone')).toBeVisible();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  await tap('Stop');
  expect(mockSpeech.stop).toHaveBeenCalledTimes(1);
  await emit('error', { error: 'client' });
  await emit('end');
  expect(await screen.findByText('2 liters')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(mockListeners.size).toBe(0);
});

test('borrows an offline locale for Colombian Spanish, and says when the service takes over', async () => {
  phone.locale = { languageCode: 'es', regionCode: 'CO', languageTag: 'es-CO' };
  await openDictate();
  await tap('Grabar');
  expect(await started()).toMatchObject({ lang: 'es-US', requiresOnDeviceRecognition: true });
  await emit('error', { error: 'language-not-supported' });
  const lang = android ? 'es-CO' : 'es-US';
  expect(await started(2)).toMatchObject({ lang, requiresOnDeviceRecognition: false });
  expect(screen.getByText('Servicio de voz en línea')).toBeVisible();
});

test('says "ready" only once offline dictation has been prepared', async () => {
  offer(['en-US'], []);
  mockSpeech.androidTriggerOfflineModelDownload.mockImplementation(async ({ locale }) => {
    offer([locale]);
    return { status: 'download_success' };
  });
  await openDictate();
  await tap('Prepare offline dictation');
  if (!android) {
    await started();
    await emit('error', { error: 'service-not-allowed' });
    await screen.findByText(/turn on Dictation in Settings/);
    await tap('Prepare offline dictation');
    expect(await started(2)).toMatchObject({ requiresOnDeviceRecognition: true });
  }
  expect(await screen.findByText('Dictation is ready to work with no signal.')).toBeVisible();
});

test('records although the locale query hangs', async () => {
  mockSpeech.getSupportedLocales.mockReturnValue(new Promise(() => {}));
  await openDictate();
  await tap('Record');
  expect(await started()).toMatchObject({ lang: 'en-US' });
});

test('lets go of the microphone for a phone call, and offers to continue', async () => {
  await openDictate();
  await tap('Record');
  await started();
  await hear('diagnosis leaf rust');
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(async () => onChange('background'));
  expect(mockSpeech.abort).toHaveBeenCalledTimes(1);
  expect(screen.getByText('diagnosis leaf rust')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue recording' })).toBeVisible();
});

test('explains a denied microphone, and takes the visit typed', async () => {
  mockSpeech.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openDictate();
  await tap('Record');
  await tap('Open phone settings');
  expect(openSettings).toHaveBeenCalled();
  expect(mockSpeech.start).not.toHaveBeenCalled();

  await tap('Type instead');
  await fill('Visit notes', 'remind prune');
  await tap('Save and sort');
  await tap(/No date heard/);
  expect(screen.UNSAFE_getByProps({ mode: 'date' })).toBeTruthy();
});

test('offers typing in a build without the recogniser', async () => {
  mockLinked = false;
  await openDictate();
  await tap('Record');
  expect(await screen.findByText(/no speech recognition here/)).toBeVisible();
});

test('words whose farm is deleted meanwhile stay on Route until they are discarded', async () => {
  const adviser = await world.person('adviser');
  const farm = await adviser.act((action) => addFarm(action, 'El Roble'));
  await launchApp(`/farm/${farm.id}`, adviser);
  await tap('Dictate');
  await tap('Record');
  await started();
  await hear('diagnosis leaf rust');
  await adviser.act((action) => action.remove('farm', farm.id));
  await act(syncNow);
  await screen.findByText(/is no longer here/);
  expect(mockSpeech.abort).toHaveBeenCalledTimes(1);

  await launchApp('/route');
  await tap(/A farm that was removed/);
  expect(await screen.findByText('diagnosis leaf rust')).toBeVisible();
  await tap('Discard these words');
  await tap('Discard');
  await screen.findByRole('heading', { name: 'Route' });
  await waitFor(() => expect(screen.queryByText('Waiting for you')).toBeNull());
});
