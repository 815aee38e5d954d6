import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Engine, Listening, Recogniser, SpeechError, SpeechEvent } from '@/device/recogniser';
import { hear, heardSoFar, textOf } from './heard';

/** Why a recording ended without Stop. The words heard until then are kept. */
export type Trouble =
  'denied' | 'absent' | 'language' | 'noSignal' | 'interrupted' | 'silence' | 'full';

export type RecorderState = {
  /** `waiting` is for the microphone, at the start and between the recogniser's sessions. */
  phase: 'idle' | 'waiting' | 'listening' | 'stopping';
  trouble: Trouble | null;
  onDevice: boolean;
  level: number;
};

/** The engines are tried in order. */
export type Means = { engines: Engine[]; hints: string[] };

export type Take = {
  /** What was said earlier, which new words follow. */
  words: string;
  /** The most characters that the words may grow to. */
  room: number;
  prepare(): Promise<Means>;
  onWords(words: string): void;
};

export type Recorder = {
  state: StoreApi<RecorderState>;
  /** Records until Stop or trouble, and gives all the words. It never throws. */
  record(take: Take): Promise<{ words: string; trouble: Trouble | null }>;
  /** Waits briefly for the last words. */
  stop(): void;
  /** Ends at once, as when the app leaves the screen. */
  interrupt(): void;
};

/** The waits before each new try. When they run out, so does the recording. */
const BACKOFF_MS = [200, 400, 800, 1_600, 3_200];
/** How long a recogniser gets to say that it has ended. */
const END_MS = 1_500;
const PAUSE_MS = 1_000;
/** A session that ends sooner, having heard nothing, has failed. */
const HEALTHY_MS = 1_000;
const SILENCE_MS = 5 * 60_000;

const QUIET: (SpeechError | undefined)[] = [undefined, 'no-speech', 'speech-timeout'];

/** Errors that trying the same engine again cannot cure. */
const REFUSALS: Partial<Record<SpeechError, Trouble>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'language',
  'language-not-supported': 'language',
};

const IDLE: RecorderState = { phase: 'idle', trouble: null, onDevice: false, level: 0 };

/** Makes one unbroken recording out of a recogniser's short and unreliable sessions. */
export function createRecorder(recogniser: Recogniser): Recorder {
  const state = createStore(() => IDLE);
  let current: Pick<Recorder, 'stop' | 'interrupt'> | undefined;

  const record: Recorder['record'] = ({ words, room, prepare, onWords }) =>
    new Promise((resolve) => {
      let heard = heardSoFar(words);
      let heardAt = Date.now();
      let failures = 0;
      let means: Means;
      let listening: Listening | undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      let over = false;

      const isStopping = (): boolean => state.getState().phase === 'stopping';

      function after(milliseconds: number, step: () => void): void {
        clearTimeout(timer);
        timer = setTimeout(step, milliseconds);
      }

      function release(): void {
        clearTimeout(timer);
        listening?.close();
        listening = undefined;
        heard = heardSoFar(words);
      }

      function finish(trouble: Trouble | null): void {
        if (over) return;
        over = true;
        release();
        current = undefined;
        state.setState({ ...IDLE, trouble });
        resolve({ words, trouble });
      }

      function takeWords(text: string, final: boolean): void {
        heard = hear(heard, { text, final, afterPause: Date.now() - heardAt >= PAUSE_MS });
        const all = textOf(heard);
        if (all === words) return;
        [heardAt, failures, words] = [Date.now(), 0, all.slice(0, room)];
        onWords(words);
        if (all.length > room) finish('full');
      }

      function carryOn(error: SpeechError | undefined, lasted: number): void {
        if (isStopping()) return finish(null);
        release();
        state.setState({ phase: 'waiting', level: 0 });
        const refusal = error && REFUSALS[error];
        if (refusal === 'denied') return finish(refusal);
        if (QUIET.includes(error) && lasted >= HEALTHY_MS) {
          failures = 0;
          return Date.now() - heardAt > SILENCE_MS ? finish('silence') : listen();
        }
        // Weak signal gets two more tries, since every word spoken meanwhile goes unheard.
        const hopeless = refusal || (error === 'network' && failures >= 2);
        const wait = hopeless ? undefined : BACKOFF_MS[failures++];
        if (wait !== undefined) return after(wait, listen);
        if (means.engines.length === 1 || error === 'interrupted') {
          return finish(refusal ?? (error === 'network' ? 'noSignal' : 'interrupted'));
        }
        failures = 0;
        means = { ...means, engines: means.engines.slice(1) };
        after(BACKOFF_MS[0]!, listen);
      }

      function listen(): void {
        const engine = means.engines[0]!;
        const since = Date.now();
        let answered = false;
        let error: SpeechError | undefined;
        const ended = (): void => carryOn(error, answered ? Date.now() - since : 0);

        function onEvent(event: SpeechEvent): void {
          if (event.type === 'level') return state.setState({ level: event.level });
          // An end that comes before anything else may belong to the session before.
          if (event.type === 'end') return answered ? ended() : after(END_MS, ended);
          answered = true;
          if (event.type === 'error') {
            error = event.error;
            // Not every error is followed by an end.
            return REFUSALS[error] ? ended() : after(END_MS, ended);
          }
          if (!isStopping() && !error) {
            clearTimeout(timer);
            if (state.getState().phase !== 'listening') state.setState({ phase: 'listening' });
          }
          if (event.type === 'words') takeWords(event.text, event.final);
        }

        state.setState({ onDevice: engine.onDevice });
        try {
          listening = recogniser.listen(engine, means.hints, onEvent);
        } catch {
          finish('absent');
        }
      }

      async function begin(): Promise<void> {
        if (words.length >= room) return finish('full');
        const answer = await recogniser.allow();
        if (answer !== 'granted') return finish(answer);
        means = await prepare();
        if (!over) listen();
      }

      current?.interrupt();
      current = {
        stop() {
          if (!listening) return finish(null);
          state.setState({ phase: 'stopping' });
          after(END_MS, () => finish(null));
          listening.stop();
        },
        interrupt: () => finish('interrupted'),
      };
      state.setState({ ...IDLE, phase: 'waiting' });
      begin().catch(() => finish('absent'));
    });

  return { state, record, stop: () => current?.stop(), interrupt: () => current?.interrupt() };
}
