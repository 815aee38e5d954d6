import type { Page } from '@playwright/test';
import { expect, tap } from './fixtures';

type Scripted = EventTarget & { lang: string; fire(type: string, fields?: object): void };

declare global {
  interface Window {
    /** The session that is listening, if one is. */
    scriptedSpeech?: Scripted;
  }
}

/** For `prepare`: stands in for the browser's speech recognition, and for nothing else. */
export const scriptRecogniser = (page: Page, { denied = false } = {}) =>
  page.addInitScript((refuses) => {
    function ScriptedRecognition() {
      const session = Object.assign(new EventTarget(), {
        lang: '',
        fire(type: string, fields = {}) {
          if (type === 'end' && window.scriptedSpeech === session) delete window.scriptedSpeech;
          session.dispatchEvent(Object.assign(new Event(type), fields));
        },
        start: () =>
          setTimeout(() => {
            if (refuses) return session.fire('error', { error: 'not-allowed' });
            window.scriptedSpeech = session;
            session.fire('start');
          }),
        stop: () => setTimeout(() => session.fire('end')),
        abort: () => setTimeout(() => session.fire('end')),
      });
      return session;
    }
    Object.assign(window, {
      SpeechRecognition: ScriptedRecognition,
      webkitSpeechRecognition: ScriptedRecognition,
    });
  }, denied);

/** For `prepare`: a browser with no speech recognition. */
export const removeRecogniser = (page: Page) =>
  page.addInitScript(() => {
    Object.assign(window, { SpeechRecognition: undefined, webkitSpeechRecognition: undefined });
  });

const listening = (page: Page) => page.waitForFunction(() => !!window.scriptedSpeech);

/** Speaks a phrase word by word, as a recogniser reports it. */
export async function say(page: Page, phrase: string, { final = true } = {}) {
  await listening(page);
  await page.evaluate(
    ([words, closes]) => {
      const report = (transcript: string, isFinal: boolean) => {
        const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
        window.scriptedSpeech?.fire('result', { resultIndex: 0, results: [result] });
      };
      words.forEach((_, last) => report(words.slice(0, last + 1).join(' '), false));
      if (closes) report(words.join(' '), true);
    },
    [phrase.split(' '), final] as const,
  );
}

/** The recogniser ends its session unasked, with or without an error. */
export async function endSession(page: Page, error?: string) {
  await listening(page);
  await page.evaluate((code) => {
    const session = window.scriptedSpeech;
    if (code) session?.fire('error', { error: code });
    session?.fire('end');
  }, error);
}

/** From an English Dictate screen to Visit Review. */
export async function dictate(page: Page, phrase: string) {
  await tap(page, 'Record');
  await say(page, phrase);
  await tap(page, 'Stop');
  await expect(page.getByRole('heading', { name: 'Visit Review' })).toBeVisible();
}
