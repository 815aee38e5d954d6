import fc from 'fast-check';
import type { Engine, Recogniser, SpeechError, SpeechEvent } from '@/device/recogniser';
import { createRecorder } from './recorder';

const ON_DEVICE = { locale: 'en-US', onDevice: true };
const SERVICE = { locale: 'en-US', onDevice: false };

const start = { type: 'start' } as const;
const end = { type: 'end' } as const;
const partial = (text: string) => ({ type: 'words', text, final: false }) as const;
const final = (text: string) => ({ type: 'words', text, final: true }) as const;
const error = (code: SpeechError) => ({ type: 'error', error: code }) as const;
const PAUSE = 1_200;

/** An event from the recogniser, milliseconds passing, or something the adviser does. */
type Step = SpeechEvent | number | 'stop' | 'leave';

async function replay(
  script: Step[],
  { earlier = '', room = 60_000, engines = [SERVICE], answer = 'granted' } = {},
) {
  const sessions: { engine: Engine; send(event: SpeechEvent): void; open: boolean }[] = [];
  const recogniser = {
    allow: async () => answer,
    listen(engine, _hints, send) {
      const session = { engine, send, open: true };
      sessions.push(session);
      return { stop() {}, close: () => void (session.open = false) };
    },
  } as Recogniser;
  const recorder = createRecorder(recogniser);
  let saved = earlier;
  let ending: { words: string; trouble: string | null } | undefined;
  void recorder
    .record({
      words: earlier,
      room,
      prepare: async () => ({ engines, hints: [] }),
      onWords: (words) => (saved = words),
    })
    .then((result) => (ending = result));

  for (const step of [0, ...script, 0]) {
    if (typeof step === 'number') await jest.advanceTimersByTimeAsync(step);
    else if (step === 'stop') recorder.stop();
    else if (step === 'leave') recorder.interrupt();
    else sessions.find(({ open }) => open)?.send(step);
  }
  const listening = sessions.filter(({ open }) => open).length;
  // Whatever happened: every word was saved as it came, and the microphone is free at the end.
  if (ending) expect({ saved, listening }).toEqual({ saved: ending.words, listening: 0 });
  return { ...ending, saved, listening, engines: sessions.map(({ engine }) => engine) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('nothing is lost or doubled', () => {
  test.each<[string, Step[], string]>([
    [
      'with one final for each segment, as on Android and iOS 18',
      [partial('leaf'), final('leaf rust'), partial(' buy'), final(' buy urea')],
      'leaf rust\nbuy urea',
    ],
    [
      'with one growing text, as on older iOS',
      [partial('leaf rust'), PAUSE, partial('leaf rust buy'), final('Leaf rust, buy urea.')],
      'Leaf rust, buy urea.',
    ],
    ['when the last final is empty', [partial('leaf rust'), final('')], 'leaf rust'],
    ['when the last final comes twice', [final('leaf rust'), final(' leaf rust')], 'leaf rust'],
    [
      'when each final repeats the ones before',
      [final('leaf'), final('leaf rust'), final('leaf rust buy urea')],
      'leaf rust buy urea',
    ],
    [
      'when a pause ends the session',
      [final('diagnosis leaf rust'), PAUSE, end, start, final('buy 2 liters fungicide')],
      'diagnosis leaf rust\nbuy 2 liters fungicide',
    ],
    [
      'when a session ends on a partial',
      [partial('leaf rust'), PAUSE, error('no-speech'), end, start, partial('leaf rust again')],
      'leaf rust\nleaf rust again',
    ],
    [
      'when words after a pause replace earlier ones',
      [partial('leaf'), partial('leaf rust'), PAUSE, partial('buy')],
      'leaf rust\nbuy',
    ],
    ['when they do so at once', [partial('leaf rust'), partial('buy')], 'leaf rust\nbuy'],
    [
      'when the new phrase opens like the old',
      [partial('buy 2 liters fungicide'), PAUSE, partial('buy'), partial('buy lime')],
      'buy 2 liters fungicide\nbuy lime',
    ],
    [
      'when a late final covers both phrases',
      [partial('leaf rust'), PAUSE, partial('buy'), final('leaf rust buy urea')],
      'leaf rust buy urea',
    ],
    [
      'when a guess is revised',
      [partial('by'), partial('buy twenty five'), partial('buy 25'), PAUSE, final('buy 25 kg')],
      'buy 25 kg',
    ],
    ['when a number shrinks to digits', [partial('one hundred twenty'), final('120')], '120'],
    ['when a word is really said twice', [final('no'), partial('no'), final('no')], 'no\nno'],
  ])('%s', async (_, script, words) => {
    expect(await replay([start, ...script, 'stop', end])).toMatchObject({ words, trouble: null });
  });

  test('however phrases are cut up, closed and interrupted', async () => {
    const closings: Step[][] = [
      [],
      [final('')],
      [PAUSE, end, start],
      [error('busy'), end, 200, start],
    ];
    const phrase = fc.record({
      length: fc.integer({ min: 1, max: 6 }),
      isFinal: fc.boolean(),
      closing: fc.constantFrom(...closings),
    });
    const property = fc.asyncProperty(fc.array(phrase, { maxLength: 8 }), async (phrases) => {
      const said = phrases.map(({ length }, at) => Array.from({ length }, (_, n) => `w${at}x${n}`));
      const script = phrases.flatMap(({ isFinal, closing }, at) => [
        ...said[at]!.map((_, n) => partial(said[at]!.slice(0, n + 1).join(' '))),
        ...(isFinal ? [final(said[at]!.join(' '))] : []),
        ...closing,
        PAUSE,
      ]);
      const { words } = await replay([start, ...script, 'stop', end]);
      expect(words).toBe(said.map((each) => each.join(' ')).join('\n'));
    });
    await fc.assert(property, { seed: 3 });
  });
});

describe('Stop', () => {
  test('waits for the last words', async () => {
    const { words } = await replay([start, partial('buy 2'), 'stop', final('buy 2 bags'), end]);
    expect(words).toBe('buy 2 bags');
  });

  test.each<[string, Step[]]>([
    ['Android answers with a client error and no final', [error('client'), end]],
    ['the recogniser never answers', [1_500]],
  ])('keeps the last partial when %s', async (_, after) => {
    const result = await replay([start, partial('leaf rust'), 'stop', ...after]);
    expect(result).toMatchObject({ words: 'leaf rust', trouble: null, engines: [SERVICE] });
  });

  test('between two sessions starts no other', async () => {
    const result = await replay([start, final('rust'), error('busy'), end, 'stop', 10_000]);
    expect(result).toMatchObject({ words: 'rust', trouble: null, engines: [SERVICE] });
  });
});

describe('a session that ends unasked', () => {
  const times = (count: number, steps: Step[]) => Array<Step[]>(count).fill(steps).flat();
  const silence = [start, 5_000, error('speech-timeout'), end];

  test('is restarted through any number of pauses, as Android 12 needs', async () => {
    const result = await replay([...times(30, silence), start, final('rust'), 'stop', end]);
    expect(result).toMatchObject({ words: 'rust', trouble: null });
  });

  test('is not restarted after five minutes of silence', async () => {
    const result = await replay([start, final('rust'), ...times(62, silence)]);
    expect(result).toMatchObject({ words: 'rust', trouble: 'silence' });
  });

  test('is retried ever more slowly during a call, and then given up', async () => {
    const call = [start, partial('rust'), error('interrupted'), end];
    const busy = [error('audio-capture'), end];
    expect((await replay([...call, 200, ...busy, 399])).engines).toHaveLength(2);
    const result = await replay([...call, ...times(9, [3_200, ...busy])]);
    expect(result).toMatchObject({ words: 'rust', trouble: 'interrupted' });
    expect(result.engines).toHaveLength(6);
  });

  test('is restarted after an error that no end follows', async () => {
    const result = await replay([start, partial('rust'), error('unknown'), 2_000]);
    expect(result).toMatchObject({ listening: 1, engines: [SERVICE, SERVICE] });
  });

  test('is told from the late end of the session before', async () => {
    const result = await replay([end, start, 10_000]);
    expect(result).toMatchObject({ listening: 1, engines: [SERVICE] });
  });
});

describe('trouble keeps the words so far', () => {
  const spoken = [start, partial('leaf rust')];

  test('when the language turns out unsupported in the middle of a visit', async () => {
    const result = await replay([...spoken, error('language-not-supported'), end]);
    expect(result).toMatchObject({ words: 'leaf rust', trouble: 'language' });
  });

  test('when the model on the device fails, and the service takes over', async () => {
    const script = [...spoken, error('service-not-allowed'), end, 200, start, final('buy urea')];
    const result = await replay(script, { engines: [ON_DEVICE, SERVICE] });
    expect(result).toMatchObject({ saved: 'leaf rust\nbuy urea', engines: [ON_DEVICE, SERVICE] });
  });

  test('when the service has no signal', async () => {
    const lost = [error('network'), end, 400];
    const result = await replay([...spoken, ...lost, ...lost, ...lost]);
    expect(result).toMatchObject({ words: 'leaf rust', trouble: 'noSignal' });
  });

  test('when the app leaves the screen', async () => {
    const result = await replay([...spoken, 'leave'], { earlier: 'diagnosis' });
    expect(result).toMatchObject({ words: 'diagnosis\nleaf rust', trouble: 'interrupted' });
  });

  test('when the transcript is full', async () => {
    const result = await replay([...spoken, partial('leaf rust on the lower plot')], { room: 12 });
    expect(result).toMatchObject({ words: 'leaf rust on', trouble: 'full' });
  });

  test.each(['denied', 'absent'])('when the microphone is %s', async (answer) => {
    const result = await replay([], { answer, earlier: 'rust' });
    expect(result).toMatchObject({ words: 'rust', trouble: answer, engines: [] });
  });

  test('when a browser refuses only after starting, with no end', async () => {
    const result = await replay([error('not-allowed')], { engines: [ON_DEVICE, SERVICE] });
    expect(result).toMatchObject({ trouble: 'denied', engines: [ON_DEVICE] });
  });
});
